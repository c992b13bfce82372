import { refreshSession } from './generated';
import { parseRequestError } from './request-error';

export type SessionEndReason = 'session_revoked' | 'member_disabled';

interface TokenSessionOptions {
  refreshToken: string;
  accessToken?: string;
  saveRefreshToken: (refreshToken: string) => Promise<void>;
  onEnded: (reason: SessionEndReason) => void;
}

/** The tokens of one sign-in. Once closed it calls no callback, so a late response cannot affect the next session. */
export class TokenSession {
  refreshToken: string;
  private accessToken: string | undefined;
  private pendingRefresh: Promise<string> | undefined;
  private isClosed = false;
  private readonly options: TokenSessionOptions;

  constructor(options: TokenSessionOptions) {
    this.options = options;
    this.refreshToken = options.refreshToken;
    this.accessToken = options.accessToken;
  }

  /** Concurrent callers share one refresh request. */
  async getAccessToken(): Promise<string> {
    if (this.accessToken) return this.accessToken;
    this.pendingRefresh ??= this.refreshTokens().finally(() => (this.pendingRefresh = undefined));
    return this.pendingRefresh;
  }

  /** Makes the next `getAccessToken` refresh, unless `expiredToken` has been replaced already. */
  discardAccessToken(expiredToken: string): void {
    if (this.accessToken === expiredToken) this.accessToken = undefined;
  }

  /** Ends the session if `errorCode` says that the server has. No other failure signs the member out. */
  handleErrorCode(errorCode: string): void {
    if (this.isClosed || (errorCode !== 'session_revoked' && errorCode !== 'member_disabled')) return;
    this.close();
    this.options.onEnded(errorCode);
  }

  close(): void {
    this.isClosed = true;
  }

  private async refreshTokens(): Promise<string> {
    try {
      const { data: tokens } = await refreshSession({ body: { refreshToken: this.refreshToken } });
      if (!this.isClosed) await this.options.saveRefreshToken(tokens.refreshToken);
      this.refreshToken = tokens.refreshToken;
      this.accessToken = tokens.accessToken;
      return tokens.accessToken;
    } catch (error) {
      this.handleErrorCode(parseRequestError(error).code);
      throw error;
    }
  }
}

let currentSession: TokenSession | null = null;

export function getTokenSession(): TokenSession | null {
  return currentSession;
}

export function replaceTokenSession(session: TokenSession | null): void {
  currentSession?.close();
  currentSession = session;
}
