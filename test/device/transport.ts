import { type AxiosAdapter, AxiosError, type AxiosResponse } from 'axios';
import type { LiveConnections } from '../../src/shared/services';
import type { FakeServer } from '../server/FakeServer';
import type { HttpRequest, HttpResponse } from '../server/http';

export const API_URL = 'https://api.example.com';

/** Resolves to null when no response arrives. */
export type SendRequest = (
  request: HttpRequest,
) => Promise<HttpResponse | null>;

type Headers = Record<string, string | undefined>;

function parseAccessToken(headers: Headers): string | undefined {
  return headers.Authorization?.replace('Bearer ', '');
}

function parseBody(data: unknown): unknown {
  if (data instanceof FormData) {
    return Object.fromEntries(data as unknown as Iterable<[string, string]>);
  }
  return typeof data === 'string' ? JSON.parse(data) : undefined;
}

export function createRequest(
  method: string,
  url: string,
  headers: Headers,
  data: unknown,
): HttpRequest {
  return {
    method: method.toUpperCase(),
    path: new URL(url, API_URL).pathname,
    body: parseBody(data),
    accessToken: parseAccessToken(headers),
    idempotencyKey: headers['Idempotency-Key'],
    clientId: headers['X-Client-Id'],
  };
}

export function createAxiosAdapter(sendRequest: SendRequest): AxiosAdapter {
  return async config => {
    const { method = '', url = '', headers, data } = config;
    const result = await sendRequest(createRequest(method, url, headers, data));
    if (!result) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response: AxiosResponse = {
      status: result.status,
      statusText: '',
      data: result.text,
      headers: result.headers ?? {},
      config,
    };
    if (response.status >= 400) {
      throw new AxiosError(
        `status=${response.status}`,
        undefined,
        config,
        null,
        response,
      );
    }
    return response;
  };
}

export function createLiveConnections({
  accounts,
  live,
}: FakeServer): LiveConnections {
  return {
    openSocket: (url, firstMessage, handlers) =>
      live.openConnection({
        ...handlers,
        path: url.replace('wss://api.example.com', ''),
        userId: accounts.findUser(JSON.parse(firstMessage).accessToken)?.id,
      }),
    openEventStream: (url, headers, handlers) =>
      live.openConnection({
        ...handlers,
        path: url.replace(API_URL, ''),
        userId: accounts.findUser(parseAccessToken(headers))?.id,
      }),
  };
}
