import type { paths } from '../../src/shared/api/schema';
import type { Schemas } from '../../src/shared/api/types';

type Method = 'get' | 'post' | 'patch' | 'delete';

/** An operation of the OpenAPI file, such as `PATCH /homes/{home_id}`. */
export type Route = {
  [Path in keyof paths]: {
    [Name in Method]: undefined extends paths[Path][Name]
      ? never
      : `${Uppercase<Name>} ${Path}`;
  }[Method];
}[keyof paths];

type Operation<Name extends Route> =
  Name extends `${infer Verb} ${infer Path extends keyof paths}`
    ? paths[Path][Lowercase<Verb> & Method]
    : never;

type JsonContent<Message> = [Message] extends [
  { content: { 'application/json': infer Body } },
]
  ? Body
  : unknown;

type RequestBody<Name extends Route> =
  Operation<Name> extends { requestBody?: infer Message }
    ? JsonContent<NonNullable<Message>>
    : never;

type ResponseBody<Name extends Route> =
  Operation<Name> extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses & (200 | 201)]>
    : never;

export interface HttpRequest {
  method: string;
  path: string;
  body?: unknown;
  accessToken?: string;
  idempotencyKey?: string;
  clientId?: string;
}

export interface HttpResponse {
  status: number;
  text: string;
  headers?: Record<string, string>;
}

export interface RouteContext<Body = unknown> {
  /** The id in the path, or '' when the route has none. */
  id: string;
  /** '' on a public route. */
  userId: string;
  clientId?: string;
  body: Body;
}

export type RouteHandler<Name extends Route> = (
  context: RouteContext<RequestBody<Name>>,
) => ResponseBody<Name>;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas['ErrorCode'],
  ) {
    super(`status=${status} code=${code}`);
  }
}

export function createErrorResponse(
  status: number,
  code: Schemas['ErrorCode'],
  headers?: Record<string, string>,
): HttpResponse {
  const body: Schemas['ErrorResponse'] = { code, detail: code };
  return { status, text: JSON.stringify(body), headers };
}

export const INTERNAL_ERROR = createErrorResponse(500, 'internal_error');

/** Returns null unless `request` is for `route`. */
export function matchRoute(
  route: Route,
  { method, path }: HttpRequest,
): { id: string } | null {
  const pattern = new RegExp(`^${route.replace(/\{\w+\}/, '([^/]+)')}$`);
  const match = pattern.exec(`${method} ${path}`);
  return match && { id: match[1] ?? '' };
}
