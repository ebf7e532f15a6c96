import { resolveApiUrl } from '../apiUrl';

test('a debug build defaults to the dev server', () => {
  expect(resolveApiUrl(undefined, { isDebug: true })).toBe(
    'http://127.0.0.1:8000',
  );
});

test('a debug build accepts a cleartext URL', () => {
  expect(resolveApiUrl('http://laptop.local:8000', { isDebug: true })).toBe(
    'http://laptop.local:8000',
  );
});

test('a trailing slash is removed', () => {
  expect(resolveApiUrl('https://example.com/api/', { isDebug: false })).toBe(
    'https://example.com/api',
  );
});

test.each([undefined, '', 'http://example.com'])(
  'a release build refuses %p',
  url => {
    expect(() => resolveApiUrl(url, { isDebug: false })).toThrow(
      'LINTEL_API_URL must be an https URL',
    );
  },
);
