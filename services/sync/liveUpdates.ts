import { getServerUrl } from '../api/httpClient';
import { combineSubscriptions } from '../combineSubscriptions';
import type { Services, Socket, Unsubscribe } from '../Services';

import { calculateBackoffMs } from './backoff';

const INVALID_TOKEN_CLOSE_CODE = 1008;

/** Keeps a WebSocket open while the app is in the foreground, until stopped. */
export function startLiveUpdates(
  { server, deviceEvents }: Pick<Services, 'server' | 'deviceEvents'>,
  token: string,
  requestPull: () => void,
): Unsubscribe {
  const url = getServerUrl(server, '/sync/live').replace(/^http/, 'ws');
  let socket: Socket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isForeground = true;

  function openSocket(): void {
    socket = server.openSocket(url);
    // The token is a message because URLs end up in access logs.
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      if (JSON.parse(data).type === 'pull') requestPull();
    };
    socket.onclose = ({ code }) => {
      // The pull's 401 then ends the session.
      if (code === INVALID_TOKEN_CLOSE_CODE) requestPull();
      failureCount += 1;
      reconnectTimer = setTimeout(resetSocket, calculateBackoffMs(failureCount));
    };
  }

  function closeSocket(): void {
    clearTimeout(reconnectTimer);
    if (!socket) return;

    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    socket = null;
  }

  function resetSocket(): void {
    closeSocket();
    if (isForeground) openSocket();
  }

  resetSocket();
  return combineSubscriptions([
    deviceEvents.subscribeToForeground((isForegroundNow) => {
      isForeground = isForegroundNow;
      resetSocket();
    }),
    // A socket of the previous network can stay open without ever receiving again.
    deviceEvents.subscribeToNetwork((isOnline) => {
      if (isOnline) resetSocket();
    }),
    closeSocket,
  ]);
}
