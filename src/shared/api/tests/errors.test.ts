import { AxiosError } from 'axios';
import { createApiClient } from '../client';
import { createResponseError, getErrorMessage } from '../errors';

test.each([
  [413, 'pdf_too_large', 'That PDF is over the 40 MB limit.'],
  [503, undefined, 'Lintel is unavailable right now. Try again soon.'],
  [400, 'code_of_a_newer_server', 'Something went wrong. Try again.'],
])('status %p with code %p reads %p', (status, code, expected) => {
  expect(getErrorMessage(createResponseError(status, code))).toBe(expected);
});

test("a proxy's 413 names the size limit", () => {
  expect(getErrorMessage(createResponseError(413, undefined))).toContain(
    '40 MB',
  );
});

test('a rate limit says how long to wait', () => {
  const error = createResponseError(429, 'rate_limited', 61);

  expect(getErrorMessage(error)).toBe(
    'Too many attempts. Try again in 2 minutes.',
  );
});

test('the text of an unexpected exception is not shown', () => {
  expect(getErrorMessage(new TypeError('row is undefined'))).toBe(
    'Something went wrong. Try again.',
  );
});

test.each([
  [AxiosError.ETIMEDOUT, 'timeout'],
  [AxiosError.ERR_NETWORK, 'unreachable'],
])('the client converts %s to %s', async (axiosCode, code) => {
  const api = createApiClient({
    adapter: () => Promise.reject(new AxiosError('no response', axiosCode)),
  });

  await expect(api.get('/homes')).rejects.toMatchObject({ code });
});
