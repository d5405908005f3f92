import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ServerConnection } from '../../services/Services';
import type { FakeApiServer } from '../FakeApiServer';

import { FakeSocket } from './FakeSocket';
import type { FakeRequest } from './Route';

/** One phone's network path to a `FakeApiServer`. */
export class FakeConnection implements ServerConnection {
  readonly baseUrl = 'https://api.example.com';
  /** The requests that reached the server, in order. */
  readonly requests: FakeRequest[] = [];
  readonly sockets: FakeSocket[] = [];
  /** The time that a response takes to arrive. At the client's timeout, the request times out. */
  delayMs = 0;
  /** Answers every request with this status, such as 401, 429 or 503, without handling it. */
  forcedStatus: number | null = null;
  /** The number of coming requests that the server handles but whose response never arrives. */
  lostResponseCount = 0;
  /** Refuses new WebSockets while HTTP keeps working, as some proxies do. */
  areSocketsBlocked = false;

  private isOffline = false;

  constructor(readonly apiServer: FakeApiServer) {}

  setOffline(isOffline: boolean): void {
    this.isOffline = isOffline;
    if (isOffline) this.closeSockets();
  }

  closeSockets(): void {
    this.sockets.forEach((socket) => socket.close());
  }

  readonly openSocket = (url: string): FakeSocket => {
    const socket = new FakeSocket(url, this.apiServer.accounts);
    this.sockets.push(socket);
    if (this.isOffline || this.areSocketsBlocked) socket.close();
    return socket;
  };

  readonly httpAdapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    if (this.isOffline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const request = convertToRequest(config);
    this.requests.push(request);
    const { status, body } = this.forcedStatus
      ? { status: this.forcedStatus }
      : this.apiServer.handleRequest(request);
    const data = config.responseType === 'arraybuffer' ? body : JSON.stringify(body);
    await this.waitForResponse(config);

    const response = { status, statusText: '', headers: {}, config, data };
    if (config.validateStatus?.(status)) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  private async waitForResponse(config: InternalAxiosRequestConfig): Promise<void> {
    if (this.lostResponseCount > 0) {
      this.lostResponseCount -= 1;
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }

    const { delayMs } = this;
    if (delayMs === 0) return;
    const timeoutMs = config.timeout || Infinity;
    await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, timeoutMs)));
    if (delayMs >= timeoutMs) throw new AxiosError('Timeout', AxiosError.ETIMEDOUT, config);
  }
}

function convertToRequest(config: InternalAxiosRequestConfig): FakeRequest {
  return {
    method: config.method ?? 'get',
    path: config.url ?? '/',
    query: config.params ?? {},
    token: String(config.headers.Authorization ?? '').replace('Bearer ', ''),
    body: config.data ? JSON.parse(config.data) : undefined,
  };
}
