import type { ReactElement } from 'react';
import {
  ForgotPasswordScreen,
  ResetPasswordScreen,
  SignInScreen,
  SignUpScreen,
} from '../../features/auth';
import { getStackOptions, NavigationRoot, Stack } from './stack';

export function SignedOutNavigator(): ReactElement {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={getStackOptions}>
        <Stack.Screen
          name="SignIn"
          component={SignInScreen}
          options={{ title: 'Sign in', headerShown: false }}
        />
        <Stack.Screen
          name="SignUp"
          component={SignUpScreen}
          options={{ title: 'Create an account' }}
        />
        <Stack.Screen
          name="ForgotPassword"
          component={ForgotPasswordScreen}
          options={{ title: 'Forgot password' }}
        />
        <Stack.Screen
          name="ResetPassword"
          component={ResetPasswordScreen}
          options={{ title: 'Check your email' }}
        />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
