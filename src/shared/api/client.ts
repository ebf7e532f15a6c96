import axios, {
  type AxiosAdapter,
  AxiosError,
  type AxiosInstance,
  type CreateAxiosDefaults,
} from 'axios';
import { AppError, createResponseError } from './errors';
import type { TokenSource } from './TokenSource';

const DEFAULT_TIMEOUT_MS = 20_000;
/** Covers two attempts by the server to get an answer from an AI model. */
export const AI_TIMEOUT_MS = 300_000;

function convertError(error: unknown): unknown {
  if (!axios.isAxiosError(error)) {
    return error;
  }
  if (!error.response) {
    return new AppError(
      error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable',
    );
  }
  const { status, data, headers } = error.response;
  return createResponseError(
    status,
    data?.code,
    Number(headers['retry-after']) || undefined,
  );
}

/** Creates a client whose requests reject with an `AppError`. */
export function createApiClient(defaults: CreateAxiosDefaults): AxiosInstance {
  const client = axios.create({
    timeout: DEFAULT_TIMEOUT_MS,
    // A Wi-Fi login page that answers 200 must not pass for a saved edit.
    responseType: 'json',
    transitional: { silentJSONParsing: false, clarifyTimeoutError: true },
    ...defaults,
  });
  client.interceptors.response.use(undefined, error =>
    Promise.reject(convertError(error)),
  );
  return client;
}

export function createBearerHeader(
  accessToken: string,
): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}

export function createAuthorizingAdapter(tokens: TokenSource): AxiosAdapter {
  const sendRequest = axios.getAdapter(axios.defaults.adapter);
  return config =>
    tokens.sendAuthorized(accessToken => {
      config.headers.set(createBearerHeader(accessToken));
      return sendRequest(config);
    });
}
