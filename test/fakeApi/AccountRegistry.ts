import type { Settings } from '../../domain/entities';
import { SETTINGS_ID } from '../../domain/records';
import type { Credentials, SessionResponse } from '../../services/api/authApi';

import { FakeAccount } from './FakeAccount';

const CREATED_AT = '2026-01-05T09:00:00.000Z';

/** The fake server's users and their bearer tokens. */
export class AccountRegistry {
  private readonly accountsByEmail = new Map<string, FakeAccount>();
  private readonly accountsByToken = new Map<string, FakeAccount>();
  private readonly deletedAccountTokens = new Set<string>();
  private accountCount = 0;
  private tokenCount = 0;

  createAccount({ email, password }: Credentials, settings: Settings): FakeAccount {
    this.accountCount += 1;
    const user = {
      id: `user-${this.accountCount}`,
      email: email.toLowerCase(),
      createdAt: CREATED_AT,
    };
    const account = new FakeAccount(user, password, settings);
    this.accountsByEmail.set(user.email, account);
    return account;
  }

  deleteAccount(account: FakeAccount): void {
    for (const [token, owner] of this.accountsByToken) {
      if (owner === account) this.deletedAccountTokens.add(token);
    }
    this.revokeTokens(account);
    this.accountsByEmail.delete(account.user.email);
  }

  findByEmail(email: string): FakeAccount | undefined {
    return this.accountsByEmail.get(email.toLowerCase());
  }

  findByToken(token: string): FakeAccount | undefined {
    return this.accountsByToken.get(token);
  }

  isAccountDeleted(token: string): boolean {
    return this.deletedAccountTokens.has(token);
  }

  createSession(account: FakeAccount): SessionResponse {
    this.tokenCount += 1;
    const token = `token-${this.tokenCount}`;
    this.accountsByToken.set(token, account);
    const settings = account.getRecord('settings', SETTINGS_ID) as Settings;
    return { token, user: account.user, settings };
  }

  revokeToken(token: string): void {
    const account = this.findByToken(token);
    this.accountsByToken.delete(token);
    account?.notifyListeners();
  }

  revokeTokens(account: FakeAccount, keptToken?: string): void {
    for (const [token, owner] of this.accountsByToken) {
      if (owner === account && token !== keptToken) this.revokeToken(token);
    }
  }
}
