import { type AppAuthError, authorize } from 'react-native-app-auth';
import type { OpenIdRequest } from '../services';

// Info.plist and android/app/build.gradle register this scheme.
const REDIRECT_URL = 'app.lintel:/oauth2redirect';

// Closing the browser has no error code of its own. iOS translates its message,
// except for AppAuth's error domain and code.
const CANCELLATION_MESSAGE =
  /User cancelled flow|org\.openid\.appauth\.general\D*-3\b/;

function isCancellation({ code, message }: AppAuthError): boolean {
  return code === 'access_denied' || CANCELLATION_MESSAGE.test(message);
}

export async function requestIdToken({
  issuer,
  clientId,
  nonce,
}: OpenIdRequest): Promise<string | null> {
  try {
    const { idToken } = await authorize({
      issuer,
      clientId,
      redirectUrl: REDIRECT_URL,
      scopes: ['openid', 'email'],
      additionalParameters: { nonce },
      dangerouslyAllowInsecureHttpRequests: __DEV__,
    });
    return idToken;
  } catch (error) {
    if (isCancellation(error as AppAuthError)) {
      return null;
    }
    throw error;
  }
}
