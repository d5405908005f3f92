import { Mutex } from 'async-mutex';
import { HttpStatusCode } from 'axios';

import { ApiError } from '../api/ApiError';
import { postLogout } from '../api/authApi';
import { createHttpClient } from '../api/httpClient';
import type { Services, Unsubscribe } from '../Services';
import { readUnrevokedTokens, writeUnrevokedTokens } from '../storage/sessionStorage';

/** Keeps the token of an ended session in the keychain until the server has revoked it. */
export class TokenRevoker {
  private readonly mutex = new Mutex();
  private unsubscribeFromNetwork: Unsubscribe | null = null;

  constructor(private readonly services: Services) {}

  /**
   * Revokes `newTokens` and those left by earlier calls and launches, and repeats on reconnection
   * while any is left. It never rejects.
   */
  revokeTokens(newTokens: string[] = []): Promise<void> {
    return this.mutex
      .runExclusive(() => this.sendLogouts(newTokens))
      .catch(this.services.crashReporter.recordError);
  }

  private async sendLogouts(newTokens: string[]): Promise<void> {
    const tokens = [...(await readUnrevokedTokens(this.services)), ...newTokens];
    if (tokens.length === 0) return;
    await writeUnrevokedTokens(this.services, tokens);

    const unrevokedTokens: string[] = [];
    for (const token of tokens) {
      if (!(await this.sendLogout(token))) unrevokedTokens.push(token);
    }
    await writeUnrevokedTokens(this.services, unrevokedTokens);

    if (unrevokedTokens.length > 0) this.startRetrying();
    else this.stopRetrying();
  }

  /** Resolves to whether `token` is now invalid. */
  private async sendLogout(token: string): Promise<boolean> {
    try {
      await postLogout(createHttpClient(this.services.server, { token }));
      return true;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return error.status === HttpStatusCode.Unauthorized;
    }
  }

  private startRetrying(): void {
    this.unsubscribeFromNetwork ??= this.services.deviceEvents.subscribeToNetwork((isOnline) => {
      if (isOnline) void this.revokeTokens();
    });
  }

  private stopRetrying(): void {
    this.unsubscribeFromNetwork?.();
    this.unsubscribeFromNetwork = null;
  }
}
