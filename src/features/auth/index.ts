export { currentPasswordRule, newPasswordRule } from './domain/credentialRules';
export {
  AuthProvider,
  useAuthenticator,
  useAuthState,
} from './hooks/authenticator';
export { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
export { ResetPasswordScreen } from './screens/ResetPasswordScreen';
export { SignInScreen } from './screens/SignInScreen';
export { SignUpScreen } from './screens/SignUpScreen';
