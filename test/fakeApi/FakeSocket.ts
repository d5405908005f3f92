import type { Socket } from '../../services/Services';

import type { AccountRegistry } from './AccountRegistry';

const ABNORMAL_CLOSE_CODE = 1006;
const INVALID_TOKEN_CLOSE_CODE = 1008;

/** The phone's end of `WS /sync/live`. Like a real socket, it fires its events asynchronously. */
export class FakeSocket implements Socket {
  onopen: ((event: Event) => void) | null = null;
  onmessage: ((event: MessageEvent) => void) | null = null;
  onclose: ((event: CloseEvent) => void) | null = null;
  isClosed = false;

  private unsubscribeFromAccount?: () => void;

  constructor(
    readonly url: string,
    private readonly accounts: AccountRegistry,
  ) {
    this.dispatchWhileOpen(() => this.onopen?.({} as Event));
  }

  send(data: unknown): void {
    const { token } = JSON.parse(String(data));
    const account = this.accounts.findByToken(token);
    this.unsubscribeFromAccount = account?.subscribeToChanges(() => this.sendPullMessage(token));
    this.sendPullMessage(token);
  }

  close(code = ABNORMAL_CLOSE_CODE): void {
    if (this.isClosed) return;

    this.isClosed = true;
    this.unsubscribeFromAccount?.();
    void Promise.resolve().then(() => this.onclose?.({ code } as CloseEvent));
  }

  private sendPullMessage(token: string): void {
    if (!this.accounts.findByToken(token)) return this.close(INVALID_TOKEN_CLOSE_CODE);

    this.dispatchWhileOpen(() => this.onmessage?.({ data: '{"type":"pull"}' } as MessageEvent));
  }

  private dispatchWhileOpen(dispatchEvent: () => void): void {
    void Promise.resolve().then(() => {
      if (!this.isClosed) dispatchEvent();
    });
  }
}
