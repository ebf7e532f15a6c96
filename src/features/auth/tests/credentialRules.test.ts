import { emailRule, newPasswordRule } from '../domain/credentialRules';

test('an email loses its surrounding spaces', () => {
  expect(emailRule.validateSync(' owner@example.com ')).toBe(
    'owner@example.com',
  );
});

test.each([
  ['', 'Enter your email.'],
  ['owner@example', 'Enter an email like you@example.com.'],
])('the email %p is refused with %p', (email, message) => {
  expect(() => emailRule.validateSync(email)).toThrow(message);
});

test('a password keeps its spaces', () => {
  expect(newPasswordRule.validateSync(' two words ')).toBe(' two words ');
});

test.each([
  [7, 'Use at least 8 characters.'],
  [257, 'Use at most 256 characters.'],
])('a new password of %p characters is refused with %p', (length, message) => {
  expect(() => newPasswordRule.validateSync('a'.repeat(length))).toThrow(
    message,
  );
});
