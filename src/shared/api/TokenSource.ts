import type { AxiosInstance } from 'axios';
import { hasStatus } from './errors';
import type { SessionResponse } from './types';

export interface Tokens {
  /** Kept in memory only, so it is absent after a cold start. */
  accessToken?: string;
  refreshToken: string;
}

interface TokenSourceOptions {
  publicApi: AxiosInstance;
  saveSession(session: SessionResponse): Promise<void>;
  onRefreshRefused(): void;
}

/** Supplies access tokens, and refreshes once for any number of 401s. */
export class TokenSource {
  private pendingRefresh?: Promise<void>;
  private isReplacing = false;

  constructor(
    private tokens: Tokens,
    private readonly options: TokenSourceOptions,
  ) {}

  async getAccessToken(): Promise<string> {
    while (this.tokens.accessToken === undefined) {
      this.pendingRefresh ??= this.refreshTokens().finally(() => {
        this.pendingRefresh = undefined;
      });
      await this.pendingRefresh;
    }
    return this.tokens.accessToken;
  }

  /** Does nothing when `accessToken` has been replaced already. */
  discardAccessToken(accessToken: string): void {
    if (this.tokens.accessToken === accessToken) {
      this.tokens = { refreshToken: this.tokens.refreshToken };
    }
  }

  /**
   * Runs a request that revokes the current tokens and returns new ones, such as
   * a password change. Until it ends, a refused refresh does not end the session.
   */
  async replaceTokens(
    requestSession: () => Promise<{ data: SessionResponse }>,
  ): Promise<void> {
    this.isReplacing = true;
    try {
      const response = await requestSession();
      await this.storeTokens(response.data);
    } finally {
      this.isReplacing = false;
    }
  }

  /** Calls `sendRequest`, and once more with a new token after a 401. */
  async sendAuthorized<Result>(
    sendRequest: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const accessToken = await this.getAccessToken();
    try {
      return await sendRequest(accessToken);
    } catch (error) {
      if (!hasStatus(error, 401)) {
        throw error;
      }
      this.discardAccessToken(accessToken);
      return sendRequest(await this.getAccessToken());
    }
  }

  async revokeRefreshToken(): Promise<void> {
    const { refreshToken } = this.tokens;
    await this.options.publicApi.post('/auth/logout', { refreshToken });
  }

  /** Saves first: once a refresh token is used, its predecessor is void. */
  private async storeTokens(session: SessionResponse): Promise<void> {
    await this.options.saveSession(session);
    this.tokens = session;
  }

  private async refreshTokens(): Promise<void> {
    const { refreshToken } = this.tokens;
    // A password change may replace the tokens during the request.
    const isTokenCurrent = (): boolean =>
      this.tokens.refreshToken === refreshToken;
    try {
      const response = await this.options.publicApi.post<SessionResponse>(
        '/auth/refresh',
        { refreshToken },
      );
      if (isTokenCurrent()) {
        await this.storeTokens(response.data);
      }
    } catch (error) {
      if (hasStatus(error, 401) && isTokenCurrent() && !this.isReplacing) {
        this.options.onRefreshRefused();
      }
      throw error;
    }
  }
}
