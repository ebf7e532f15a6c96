import { expect } from '../support/fixtures';
import { test } from './capture';

test.beforeEach(async ({ phone, page }) => {
  await page.goto('/');
  await expect(phone.getButton(/^Continue with/)).toBeVisible();
});

test('sign-in', async ({ phone, captureLoaded, captureRequest }) => {
  await captureLoaded('sign-in');
  await phone.fillFields({
    Email: 'you@example.com',
    Password: 'a long password',
  });
  await captureRequest('sign-in', '**/auth/login', () =>
    phone.pressButtons('Sign in'),
  );
});

test('sign-up', async ({ phone, capture, captureLoaded }) => {
  await phone.pressButtons('Create an account');
  await captureLoaded('sign-up');
  await phone.pressButtons('Create account');
  await capture('sign-up-invalid');
});

test('password reset', async ({ phone, capture }) => {
  await phone.pressButtons('Forgot password?');
  await phone.fillFields({ Email: 'you@example.com' });
  await capture('password-forgot');
  await phone.pressButtons('Send code');
  await expect(phone.getField('Code')).toBeVisible();
  await capture('password-reset');
});
