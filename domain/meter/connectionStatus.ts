export type ConnectionStatus =
  | 'disconnected'
  | 'connecting'
  /** Scanning for a meter whose device ID this phone does not know, or no longer knows. */
  | 'searching'
  | 'connected'
  | 'unreachable';

export type ConnectionEvent = 'connect' | 'search' | 'succeed' | 'fail' | 'drop' | 'release';

const TRANSITIONS: Record<ConnectionStatus, Partial<Record<ConnectionEvent, ConnectionStatus>>> = {
  disconnected: { connect: 'connecting' },
  connecting: {
    search: 'searching',
    succeed: 'connected',
    fail: 'unreachable',
    release: 'disconnected',
  },
  searching: { succeed: 'connected', fail: 'unreachable', release: 'disconnected' },
  connected: { drop: 'unreachable', release: 'disconnected' },
  unreachable: { connect: 'connecting', release: 'disconnected' },
};

/** An `event` that has no transition from `status` leaves it unchanged. */
export function getNextStatus(status: ConnectionStatus, event: ConnectionEvent): ConnectionStatus {
  return TRANSITIONS[status][event] ?? status;
}

/** True if there is neither a connection nor an attempt at one. */
export function isLinkDown(status: ConnectionStatus): boolean {
  return status === 'disconnected' || status === 'unreachable';
}
