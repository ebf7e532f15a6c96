import type { SyncedResource } from '../../src/shared/api/queryKeys';
import type { AccountRows } from '../../src/shared/sync';
import { Accounts } from './Accounts';
import {
  createErrorResponse, HttpError, type HttpRequest, type HttpResponse, matchRoute, type Route, type RouteContext, type RouteHandler,
} from './http';
import { LiveChannels } from './LiveChannels';
import { addDefaultRoutes, OWNER } from './routes';
import { RowStore } from './RowStore';

/** Only with `lostResponse` does the server apply the request. */
export type Fault = HttpResponse | 'lostRequest' | 'lostResponse';

/** The API, in memory. `store`, `rows` and `publishChange` are those of `OWNER`. */
export class FakeServer {
  readonly accounts = new Accounts();
  readonly live = new LiveChannels();
  /** The writes that took effect. A repeated `Idempotency-Key` adds none. */
  readonly appliedWrites: Route[] = [];
  /** How far the server's clock is ahead of the phone's. */
  clockOffsetMs = 0;

  private readonly requests: HttpRequest[] = [];
  private readonly stores = new Map<string, RowStore>();
  private readonly handlers = new Map<Route, (context: RouteContext<never>) => unknown>();
  private readonly responsesByKey = new Map<string, HttpResponse>();
  private readonly faults = new Map<Route, { fault: Fault; count: number }>();
  private readonly responseDelays = new Map<Route, Promise<void>>();

  constructor(rows: Partial<AccountRows>) {
    Object.assign(this.rows, rows);
    addDefaultRoutes(this);
  }

  get store(): RowStore {
    return this.getStore(OWNER.id);
  }

  get rows(): AccountRows {
    return this.store.rows;
  }

  getStore(userId: string): RowStore {
    const store = this.stores.get(userId) ?? new RowStore(() => Date.now() + this.clockOffsetMs);
    this.stores.set(userId, store);
    return store;
  }

  setRoute<Name extends Route>(route: Name, handler: RouteHandler<Name>): void {
    this.handlers.set(route, handler);
  }

  /** Applies `fault` to the next `count` requests for `route`. */
  injectFault(route: Route, fault: Fault, count = 1): void {
    this.faults.set(route, { fault, count });
  }

  clearFaults(): void {
    this.faults.clear();
  }

  /** Applies the next request for `route` at once. Returns `sendResponse`. */
  delayResponse(route: Route): () => void {
    let sendResponse = (): void => undefined;
    this.responseDelays.set(route, new Promise(resolve => { sendResponse = resolve; }));
    return sendResponse;
  }

  publishChange(...resources: SyncedResource[]): void {
    this.live.publishChange(OWNER.id, resources, null);
  }

  listRequests(route: Route): HttpRequest[] {
    return this.requests.filter(request => matchRoute(route, request));
  }

  listRequestBodies(route: Route): unknown[] {
    return this.listRequests(route).map(request => request.body);
  }

  /** Resolves to null when the client gets no response. */
  async receiveRequest(request: HttpRequest): Promise<HttpResponse | null> {
    this.requests.push(request);
    const route = [...this.handlers.keys(), ...this.faults.keys()].find(name => matchRoute(name, request));
    if (!route) {
      // The app would turn an exception into a message. This fails the test.
      console.error(`FakeServer has no route for ${request.method} ${request.path}`);
      return null;
    }
    const fault = this.takeFault(route);
    if (fault && fault !== 'lostResponse') {
      return fault === 'lostRequest' ? null : fault;
    }

    const response = this.createResponse(route, request);
    const delay = this.responseDelays.get(route);
    this.responseDelays.delete(route);
    await delay;
    return fault ? null : response;
  }

  private takeFault(route: Route): Fault | undefined {
    const entry = this.faults.get(route);
    if (!entry || entry.count === 0) {
      return undefined;
    }
    entry.count -= 1;
    return entry.fault;
  }

  private createResponse(route: Route, request: HttpRequest): HttpResponse {
    const user = this.accounts.findUser(request.accessToken);
    if (!user && !request.path.startsWith('/auth/')) {
      return createErrorResponse(401, 'unauthorized');
    }
    try {
      return (
        this.responsesByKey.get(request.idempotencyKey ?? '') ??
        this.runHandler(route, request, user?.id ?? '')
      );
    } catch (error) {
      if (error instanceof HttpError) {
        return createErrorResponse(error.status, error.code);
      }
      throw error;
    }
  }

  private runHandler(route: Route, request: HttpRequest, userId: string): HttpResponse {
    const result = this.handlers.get(route)?.({
      id: matchRoute(route, request)?.id ?? '',
      userId,
      clientId: request.clientId,
      body: request.body as never,
    });
    const response =
      result === undefined ? { status: 204, text: '' } : { status: 200, text: JSON.stringify(result) };
    if (request.method !== 'GET' && userId !== '') {
      this.appliedWrites.push(route);
    }
    if (request.idempotencyKey) {
      this.responsesByKey.set(request.idempotencyKey, response);
    }
    return response;
  }
}
