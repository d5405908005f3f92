import { buildProgram } from '../../test/builders/recordBuilders';
import { createTestServices, setOnline } from '../../test/createTestServices';

import { startLiveUpdates } from './liveUpdates';

beforeEach(() => {
  jest.useFakeTimers();
  // The backoff is then 1 s, 2 s, 4 s and so on.
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => jest.restoreAllMocks());

async function connectPhone() {
  const services = createTestServices();
  const { apiServer, sockets } = services.server;
  const serverAccount = apiServer.createAccount();
  const { token } = apiServer.accounts.createSession(serverAccount);
  const requestPull = jest.fn();
  const stopLiveUpdates = startLiveUpdates(services, token, requestPull);
  await jest.advanceTimersByTimeAsync(0);
  requestPull.mockClear();
  return { services, sockets, serverAccount, requestPull, stopLiveUpdates };
}

describe('startLiveUpdates', () => {
  it('connects without the token in the URL', async () => {
    const { sockets } = await connectPhone();

    expect(sockets.map(({ url }) => url)).toEqual(['wss://api.example.com/sync/live']);
  });

  it('reports a change on the server', async () => {
    const { serverAccount, requestPull } = await connectPhone();

    serverAccount.writeRecords('programs', [buildProgram()]);
    await jest.advanceTimersByTimeAsync(0);

    expect(requestPull).toHaveBeenCalledTimes(1);
  });

  it('requests a pull when the server revokes the token', async () => {
    const { services, serverAccount, requestPull } = await connectPhone();

    services.server.apiServer.accounts.revokeTokens(serverAccount);
    await jest.advanceTimersByTimeAsync(0);

    expect(requestPull).toHaveBeenCalledTimes(1);
  });

  it('doubles the delay after each failed connection', async () => {
    const { services, sockets } = await connectPhone();

    services.server.setOffline(true);
    await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);

    expect(sockets).toHaveLength(4);
  });

  it('resets the delay after a successful connection', async () => {
    const { services, sockets } = await connectPhone();
    services.server.closeSockets();
    await jest.advanceTimersByTimeAsync(1000);

    services.server.closeSockets();
    await jest.advanceTimersByTimeAsync(1000);

    expect(sockets).toHaveLength(3);
  });

  it('reconnects at once when the network returns', async () => {
    const { services, requestPull } = await connectPhone();
    setOnline(services, false);
    await jest.advanceTimersByTimeAsync(60_000);

    setOnline(services, true);
    await jest.advanceTimersByTimeAsync(0);

    expect(requestPull).toHaveBeenCalledTimes(1);
  });

  it('stays closed in the background, even when the network changes', async () => {
    const { services, sockets } = await connectPhone();
    services.deviceEvents.emitForeground(false);

    setOnline(services, true);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
  });

  it('reconnects on returning to the foreground', async () => {
    const { services, sockets } = await connectPhone();
    services.deviceEvents.emitForeground(false);

    services.deviceEvents.emitForeground(true);

    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  });

  it('does not reconnect once stopped', async () => {
    const { sockets, stopLiveUpdates } = await connectPhone();

    stopLiveUpdates();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
  });
});
