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

  /** Saves first: once a refresh token is used, its predecessor is void. */
  async replaceTokens(session: SessionResponse): Promise<void> {
    await this.options.saveSession(session);
    this.tokens = session;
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

  private async refreshTokens(): Promise<void> {
    const { refreshToken } = this.tokens;
    try {
      const response = await this.options.publicApi.post<SessionResponse>(
        '/auth/refresh',
        { refreshToken },
      );
      await this.replaceTokens(response.data);
    } catch (error) {
      // A password change may have replaced the token during the request.
      if (hasStatus(error, 401) && this.tokens.refreshToken === refreshToken) {
        this.options.onRefreshRefused();
      }
      throw error;
    }
  }
}
