import { formatCount } from '../format/text';
import { ERROR_MESSAGES, type ErrorCode } from './errorMessages';

interface ResponseDetails {
  status?: number;
  retryAfterSeconds?: number;
}

/** A failure with a cause that can be put in the user's words. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly status?: number;
  readonly retryAfterSeconds?: number;

  constructor(
    code: ErrorCode,
    { status, retryAfterSeconds }: ResponseDetails = {},
  ) {
    super(`code=${code} status=${status}`);
    this.code = code;
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** For the responses of a reverse proxy, which carry no `code`. */
const CODES_BY_STATUS: Record<number, ErrorCode> = {
  413: 'request_too_large',
  429: 'rate_limited',
  502: 'service_unavailable',
  503: 'service_unavailable',
  504: 'timeout',
};

function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && value in ERROR_MESSAGES;
}

export function createResponseError(
  status: number,
  code: unknown,
  retryAfterSeconds?: number,
): AppError {
  const knownCode = isErrorCode(code) ? code : CODES_BY_STATUS[status];
  return new AppError(knownCode ?? 'unexpected', { status, retryAfterSeconds });
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof Error && 'status' in error && error.status === status;
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}

export function getCodeMessage(code: string | null): string {
  return ERROR_MESSAGES[isErrorCode(code) ? code : 'unexpected'];
}

export function getErrorMessage(error: unknown): string {
  if (
    error instanceof AppError &&
    error.code === 'rate_limited' &&
    error.retryAfterSeconds
  ) {
    const minuteCount = Math.ceil(error.retryAfterSeconds / 60);
    return `Too many attempts. Try again in ${formatCount(minuteCount, 'minute')}.`;
  }
  return getCodeMessage(getErrorCode(error));
}
