import { screen } from '@testing-library/react-native';
import {
  createErrorResponse,
  createServer,
  FakeDevice,
  OWNER,
  PASSWORD,
  runOperation,
} from '../../../../test';
import {
  fillField,
  getAlert,
  getButton,
  launchApp,
  pressButton,
  renderApp,
} from '../../../../test/app';

const HOME_SWITCHER = 'Main house, switch or edit home';

async function launchSignedOut(server = createServer()) {
  const device = new FakeDevice(server);
  await launchApp(device);
  return { server, device };
}

async function submitCredentials(password: string, buttonLabel = 'Sign in') {
  await fillField('Email', 'owner@example.com');
  await fillField('Password', password);
  await pressButton(buttonLabel);
}

describe('sign-in', () => {
  test('leads to Home', async () => {
    await launchSignedOut();

    await submitCredentials(PASSWORD);

    expect(getButton(HOME_SWITCHER)).toBeVisible();
  });

  test('with a wrong password gives the cause and keeps the email', async () => {
    await launchSignedOut();

    await submitCredentials('wrong');

    expect(getAlert("That email and password don't match.")).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      'owner@example.com',
    );
  });

  test('says how long a rate limit lasts', async () => {
    const { server } = await launchSignedOut();
    server.injectFault(
      'POST /auth/login',
      createErrorResponse(429, 'rate_limited', { 'retry-after': '300' }),
    );

    await submitCredentials(PASSWORD);

    expect(
      getAlert('Too many attempts. Try again in 5 minutes.'),
    ).toBeVisible();
  });

  test('needs a connection', async () => {
    const { device } = await launchSignedOut();

    await device.goOffline();

    expect(screen.getByText('Needs a connection')).toBeVisible();
  });

  test('returns, with the reason, when the session is revoked', async () => {
    const { server } = await renderApp();

    server.accounts.revokeAllTokens();
    await runOperation(() => server.publishChange('homes'));

    expect(getAlert('Your session has ended. Sign in again.')).toBeVisible();
  });
});

test('a new account leads to Create Home', async () => {
  await launchSignedOut();
  await pressButton('Create an account');

  await submitCredentials(PASSWORD, 'Create account');

  expect(screen.getByLabelText('Nickname')).toBeVisible();
});

test('a password reset sends the code and signs in', async () => {
  const { server } = await launchSignedOut();
  server.setRoute('POST /auth/password-reset', () => undefined);
  server.setRoute('POST /auth/password-reset/confirm', () =>
    server.accounts.createSession(OWNER),
  );
  await fillField('Email', 'owner@example.com');
  await pressButton('Forgot password?');
  await pressButton('Send code');

  await fillField('Code', '12345678');
  await fillField('New password', 'a new password');
  await pressButton('Set password');

  expect(server.listRequestBodies('POST /auth/password-reset/confirm')).toEqual(
    [
      {
        email: 'owner@example.com',
        code: '12345678',
        password: 'a new password',
      },
    ],
  );
  expect(getButton(HOME_SWITCHER)).toBeVisible();
});

describe('social sign-in', () => {
  function launchWithProvider() {
    const server = createServer();
    server.setRoute('GET /auth/openid', () => ({
      name: 'Example ID',
      issuer: 'https://id.example.com',
      clientId: 'lintel',
    }));
    server.setRoute('POST /auth/openid/nonce', () => ({ nonce: 'nonce-1' }));
    server.setRoute('POST /auth/openid/login', () =>
      server.accounts.createSession(OWNER),
    );
    return launchSignedOut(server);
  }

  test('is not offered without a provider', async () => {
    await launchSignedOut();

    expect(screen.queryByRole('button', { name: /Continue with/ })).toBeNull();
  });

  test("exchanges the ID token and the server's nonce for a session", async () => {
    const { server, device } = await launchWithProvider();
    device.requestIdToken.mockResolvedValue('id-token');

    await pressButton('Continue with Example ID');

    expect(server.listRequestBodies('POST /auth/openid/login')).toEqual([
      { idToken: 'id-token', nonce: 'nonce-1' },
    ]);
    expect(getButton(HOME_SWITCHER)).toBeVisible();
  });

  test('shows no error when it is cancelled', async () => {
    const { device } = await launchWithProvider();
    device.requestIdToken.mockResolvedValue(null);

    await pressButton('Continue with Example ID');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(getButton('Continue with Example ID')).toBeEnabled();
  });
});
