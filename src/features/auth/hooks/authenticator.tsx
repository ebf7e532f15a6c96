import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createRequiredContext } from '../../../shared/createRequiredContext';
import { useServices } from '../../../shared/services';
import { Authenticator, type AuthState } from '../services/Authenticator';

const [AuthenticatorContext, useAuthenticator] =
  createRequiredContext<Authenticator>('AuthenticatorContext');

export { useAuthenticator };

export function useAuthState(): AuthState {
  return useStore(useAuthenticator().store);
}

export function AuthProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const services = useServices();
  const [authenticator] = useState(() => new Authenticator(services));

  useEffect(() => {
    void authenticator.restoreSession();
    return () => void authenticator.stopSession();
  }, [authenticator]);

  return (
    <AuthenticatorContext value={authenticator}>
      {children}
    </AuthenticatorContext>
  );
}
