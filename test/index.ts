export * from './clock';
export * from './device/FakeDevice';
export { pressBack, setAppState } from './device/systemEvents';
export * from './factories';
export type { FakeServer, Fault } from './server/FakeServer';
export { createErrorResponse, INTERNAL_ERROR, type Route } from './server/http';
export { UNAUTHORIZED_CLOSE_CODE } from './server/LiveChannels';
export { OTHER_USER, OWNER, PASSWORD } from './server/routes';
