import { useEffect, useState } from 'react';
import type { Schemas } from '../../../shared/api/types';
import { useServices } from '../../../shared/services';
import { useCanConnect } from '../../../shared/sync';
import { type Action, useAction } from '../../../shared/ui';
import { useAuthenticator } from './authenticator';

type Provider = Schemas['OpenIdProviderRead'];

/** Returns null unless the server has an OpenID provider. */
export function useOpenIdProvider(): Provider | null {
  const { publicApi } = useAuthenticator();
  const canConnect = useCanConnect();
  const [provider, setProvider] = useState<Provider | null>(null);

  useEffect(() => {
    if (canConnect) {
      publicApi.get<Provider | null>('/auth/openid').then(
        response => setProvider(response.data),
        // The password form reports an unreachable server.
        () => undefined,
      );
    }
  }, [canConnect, publicApi]);

  return provider;
}

export function useSocialSignIn({ issuer, clientId }: Provider): Action {
  const authenticator = useAuthenticator();
  const services = useServices();

  return useAction(async () => {
    const response =
      await authenticator.publicApi.post<Schemas['NonceRead']>(
        '/auth/openid/nonce',
      );
    const { nonce } = response.data;
    const idToken = await services.requestIdToken({ issuer, clientId, nonce });
    if (idToken !== null) {
      await authenticator.signIn('/auth/openid/login', { idToken, nonce });
    }
  });
}
