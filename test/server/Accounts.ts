import type { SessionResponse, User } from '../../src/shared/api/types';
import { HttpError } from './http';

interface RefreshToken {
  user: User;
  predecessor?: string;
}

/** Issues tokens. A refresh token is accepted until its successor is used. */
export class Accounts {
  private readonly accessTokens = new Map<string, User>();
  private readonly refreshTokens = new Map<string, RefreshToken>();
  private sessionCount = 0;

  createSession(user: User, predecessor?: string): SessionResponse {
    this.sessionCount += 1;
    const accessToken = `access-${this.sessionCount}`;
    const refreshToken = `refresh-${this.sessionCount}`;
    this.accessTokens.set(accessToken, user);
    this.refreshTokens.set(refreshToken, { user, predecessor });
    return { accessToken, refreshToken, user };
  }

  refreshSession(refreshToken: string): SessionResponse {
    const token = this.refreshTokens.get(refreshToken);
    if (!token) {
      throw new HttpError(401, 'unauthorized');
    }
    this.refreshTokens.delete(token.predecessor ?? '');
    return this.createSession(token.user, refreshToken);
  }

  findUser(accessToken = ''): User | undefined {
    return this.accessTokens.get(accessToken);
  }

  expireAccessTokens(): void {
    this.accessTokens.clear();
  }

  revokeAllTokens(): void {
    this.accessTokens.clear();
    this.refreshTokens.clear();
  }
}
