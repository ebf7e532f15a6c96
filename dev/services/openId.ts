import { UserManager } from 'oidc-client-ts';
import type { OpenIdRequest } from '../../src/shared/services';

export const OPENID_REDIRECT_PATH = '/openid-redirect';

const EMAIL_KEY = 'preview.openIdEmail';

function createUserManager(issuer: string, clientId: string): UserManager {
  return new UserManager({
    authority: issuer,
    client_id: clientId,
    redirect_uri: location.origin + OPENID_REDIRECT_PATH,
    scope: 'openid email',
    automaticSilentRenew: false,
  });
}

/** Signs in as the address in localStorage under `EMAIL_KEY`, if it has one. */
export async function requestIdToken({
  issuer,
  clientId,
  nonce,
}: OpenIdRequest): Promise<string | null> {
  const email = localStorage.getItem(EMAIL_KEY);
  try {
    const user = await createUserManager(issuer, clientId).signinPopup({
      nonce,
      extraTokenParams: email ? { email } : {},
      popupAbortOnClose: true,
    });
    return user.id_token ?? null;
  } catch (error) {
    if (error instanceof Error && error.message === 'Popup closed by user') {
      return null;
    }
    throw error;
  }
}

/** Runs in the popup, which only forwards its URL and so needs no settings. */
export function completeOpenIdPopup(): Promise<void> {
  return createUserManager('', '').signinPopupCallback();
}
