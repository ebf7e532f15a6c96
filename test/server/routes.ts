import type { ListResource } from '../../src/shared/api/queryKeys';
import type { Row } from '../../src/shared/sync';
import {
  createConversation, createDocument, createExpense, createFinding, createHome, createProject, createReport, createUser,
} from '../factories';
import type { FakeServer } from './FakeServer';
import { HttpError, type Route, type RouteContext } from './http';
import type { RowStore } from './RowStore';

export const PASSWORD = 'correct horse';
export const OWNER = createUser();
export const OTHER_USER = createUser({ id: 'user-2', email: 'other@example.com' });

const RESOURCES: [ListResource, idName: string, (fields: object) => Row][] = [
  ['homes', 'home_id', createHome],
  ['projects', 'project_id', createProject],
  ['expenses', 'expense_id', createExpense],
  ['documents', 'document_id', createDocument],
  ['reports', 'report_id', fields => createReport({ ...fields, state: 'queued' })],
  ['findings', 'finding_id', fields => createFinding({ ...fields, evidenceQuote: '' })],
  ['ideas', 'conversation_id', createConversation],
];

function addAuthRoutes(server: FakeServer): void {
  const { accounts } = server;
  server.setRoute('GET /auth/openid', () => null);
  server.setRoute('POST /auth/signup', ({ body }) =>
    accounts.createSession(createUser({ id: 'new-user', email: body.email })),
  );
  server.setRoute('POST /auth/login', ({ body }) => {
    const user = [OWNER, OTHER_USER].find(({ email }) => email === body.email);
    if (!user || body.password !== PASSWORD) {
      throw new HttpError(401, 'invalid_credentials');
    }
    return accounts.createSession(user);
  });
  server.setRoute('POST /auth/refresh', ({ body }) => accounts.refreshSession(body.refreshToken));
  server.setRoute('POST /auth/logout', () => undefined);
}

function addWriteRoute(
  server: FakeServer,
  route: string,
  resource: ListResource,
  writeRow: (store: RowStore, body: object, id: string) => Row | void,
): void {
  server.setRoute(route as Route, ({ id, userId, clientId, body }: RouteContext) => {
    const row = writeRow(server.getStore(userId), body as object, id);
    server.live.publishChange(userId, [resource], clientId ?? null);
    return row;
  });
}

function addResourceRoutes(server: FakeServer): void {
  for (const [resource, idName, createRow] of RESOURCES) {
    const rowPath = `/${resource}/{${idName}}`;
    server.setRoute(`GET /${resource}`, ({ userId }) => server.getStore(userId).rows[resource]);
    server.setRoute(`GET ${rowPath}` as Route, ({ id, userId }: RouteContext) =>
      server.getStore(userId).getRow(resource, id),
    );
    addWriteRoute(server, `POST /${resource}`, resource, (store, body) => store.createRow(resource, createRow(body)));
    addWriteRoute(server, `PATCH ${rowPath}`, resource, (store, body, id) => store.updateRow(resource, id, body));
    addWriteRoute(server, `DELETE ${rowPath}`, resource, (store, _, id) => store.deleteRow(resource, id));
  }
}

/** A route whose result the real server computes is empty until a test sets it. */
export function addDefaultRoutes(server: FakeServer): void {
  addAuthRoutes(server);
  addResourceRoutes(server);
  addWriteRoute(server, 'POST /findings/{finding_id}/project', 'projects', (store, body, findingId) => {
    const { homeId, title } = store.getRow('findings', findingId);
    return store.createRow('projects', createProject({ ...body, homeId, title, findingId }));
  });
  server.setRoute('GET /projects/{project_id}/history', () => []);
  server.setRoute('GET /homes/{home_id}/estimates', () => []);
  server.setRoute('GET /reports/{report_id}/restated-findings', () => []);
  server.setRoute('GET /search', () => []);
  server.setRoute('GET /documents/{document_id}/file', () => 'file');
  server.setRoute('GET /documents/{document_id}/preview', () => 'preview');
}
