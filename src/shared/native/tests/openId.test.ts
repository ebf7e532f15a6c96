import { authorize } from 'react-native-app-auth';
import { requestIdToken } from '../openId';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));

const authorizeMock = authorize as jest.Mock;
const REQUEST = {
  issuer: 'https://id.example.com',
  clientId: 'lintel',
  nonce: 'server-nonce',
};

function rejectAuthorization(code: string, message: string) {
  authorizeMock.mockRejectedValue(Object.assign(new Error(message), { code }));
}

beforeEach(() => {
  authorizeMock.mockResolvedValue({
    accessToken: 'access',
    idToken: 'id-token',
  });
});

test('returns the ID token', async () => {
  expect(await requestIdToken(REQUEST)).toBe('id-token');
});

test("sends the server's nonce", async () => {
  await requestIdToken(REQUEST);

  expect(authorizeMock.mock.lastCall[0].additionalParameters).toEqual({
    nonce: 'server-nonce',
  });
});

test.each([
  ['Android', 'authentication_error', 'User cancelled flow'],
  [
    'iOS',
    'authentication_failed',
    'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  ],
  [
    'iOS in German',
    'authentication_failed',
    'Der Vorgang konnte nicht abgeschlossen werden. (org.openid.appauth.general-Fehler -3.)',
  ],
])('returns null when cancelled on %s', async (_platform, code, message) => {
  rejectAuthorization(code, message);

  expect(await requestIdToken(REQUEST)).toBeNull();
});

test('returns null when the user denies consent', async () => {
  rejectAuthorization('access_denied', 'The user denied the request');

  expect(await requestIdToken(REQUEST)).toBeNull();
});

test('rejects when the provider is unreachable', async () => {
  rejectAuthorization('service_configuration_fetch_error', 'Network error');

  await expect(requestIdToken(REQUEST)).rejects.toThrow('Network error');
});
