import type { AxiosInstance } from 'axios';
import { createStore } from 'zustand/vanilla';
import { createApiClient } from '../../../shared/api/client';
import { type Tokens, TokenSource } from '../../../shared/api/TokenSource';
import type { Schemas, SessionResponse, User } from '../../../shared/api/types';
import type { PlatformServices } from '../../../shared/services';
import {
  hasUnsentData,
  removeUserData,
  type Session,
  startSession,
} from '../../../shared/sync';

const SESSION_KEY = 'session.v1';

export type AuthState =
  | { status: 'restoring' }
  | { status: 'signedOut'; hasExpired: boolean }
  | { status: 'signedIn'; session: Session };

interface Credentials extends Tokens {
  user: User;
}

interface SignInRequests {
  '/auth/login': Schemas['SessionCreate'];
  '/auth/signup': Schemas['UserCreate'];
  '/auth/openid/login': Schemas['OpenIdSessionCreate'];
  '/auth/password-reset/confirm': Schemas['PasswordResetConfirm'];
}

/** Starts and ends the one session of this app. */
export class Authenticator {
  readonly store = createStore<AuthState>(() => ({ status: 'restoring' }));
  readonly publicApi: AxiosInstance;
  private activeTokens?: TokenSource;

  constructor(private readonly services: PlatformServices) {
    this.publicApi = createApiClient({ baseURL: services.apiUrl });
  }

  /** Opens the stored session, with or without a network. */
  async restoreSession(): Promise<void> {
    // An unreadable keychain entry, as after a device restore, needs a sign-in.
    const storedSession = await this.readSession().catch(() => null);
    if (storedSession === null) {
      this.store.setState({ status: 'signedOut', hasExpired: false }, true);
    } else {
      await this.openSession(storedSession);
    }
  }

  async signIn<Url extends keyof SignInRequests>(
    url: Url,
    body: SignInRequests[Url],
  ): Promise<void> {
    const response = await this.publicApi.post<SessionResponse>(url, body);
    await this.saveSession(response.data);
    await this.openSession(response.data);
  }

  /** Unsent edits and imports wait for the same user's next sign-in. */
  async signOut(session: Session): Promise<void> {
    // Offline, the token is only deleted locally, and expires on the server.
    session.tokens.revokeRefreshToken().catch(() => undefined);
    await this.closeSession({ hasExpired: false });
    if (!(await hasUnsentData(this.services, session.user.id))) {
      await removeUserData(this.services, session.user.id);
    }
  }

  async deleteAccount(session: Session): Promise<void> {
    await session.api.delete('/account');
    await this.closeSession({ hasExpired: false });
    await removeUserData(this.services, session.user.id);
  }

  /** Stops all background work, and leaves the stored session as it is. */
  async stopSession(): Promise<void> {
    this.activeTokens = undefined;
    const state = this.store.getState();
    if (state.status === 'signedIn') {
      await state.session.stop();
    }
  }

  private async readSession(): Promise<Credentials | null> {
    const text = await this.services.secureStorage.getItem(SESSION_KEY);
    return text === null ? null : JSON.parse(text);
  }

  private saveSession({ user, refreshToken }: SessionResponse): Promise<void> {
    return this.services.secureStorage.setItem(
      SESSION_KEY,
      JSON.stringify({ user, refreshToken }),
    );
  }

  private async openSession({
    user,
    ...initialTokens
  }: Credentials): Promise<void> {
    // A refresh that finishes after sign-out must not affect the next user.
    const tokens: TokenSource = new TokenSource(initialTokens, {
      publicApi: this.publicApi,
      saveSession: async response => {
        if (this.activeTokens === tokens) {
          await this.saveSession(response);
        }
      },
      onRefreshRefused: () => {
        if (this.activeTokens === tokens) {
          void this.closeSession({ hasExpired: true });
        }
      },
    });
    this.activeTokens = tokens;
    const session = await startSession(this.services, user, tokens);
    if (this.activeTokens === tokens) {
      this.store.setState({ status: 'signedIn', session }, true);
    } else {
      // Stopped or replaced while it was starting.
      await session.stop();
    }
  }

  private async closeSession({
    hasExpired,
  }: {
    hasExpired: boolean;
  }): Promise<void> {
    await this.stopSession();
    // The session has stopped, so a keychain failure must not leave it on screen.
    await this.services.secureStorage
      .removeItem(SESSION_KEY)
      .catch(() => undefined);
    this.store.setState({ status: 'signedOut', hasExpired }, true);
  }
}
