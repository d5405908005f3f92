import { screen } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import { buildProgram } from '../../test/builders/recordBuilders';
import { advanceTime, renderSignedInApp } from '../../test/renderApp';

/** Long enough for several retries. */
const OUTAGE_MS = 60_000;
const showToast = jest.spyOn(Toast, 'show');

beforeEach(() => showToast.mockClear());

describe('useBackupFailureToast', () => {
  it('shows one toast however often the backup times out', async () => {
    const { services } = await renderSignedInApp();
    services.server.delayMs = OUTAGE_MS;

    services.deviceEvents.emitNetwork(true);
    await advanceTime(OUTAGE_MS);
    await advanceTime(OUTAGE_MS);

    expect(screen.getByText(/^The connection is too slow/)).toBeOnTheScreen();
    expect(showToast).toHaveBeenCalledTimes(1);
  });

  it('reports a failed write', async () => {
    const { services, serverAccount } = await renderSignedInApp();
    services.keyValueStore.isFull = true;

    serverAccount.writeRecords('programs', [buildProgram()]);
    await advanceTime();

    expect(await screen.findByText(/^This phone couldn’t save/)).toBeOnTheScreen();
  });

  it('shows no toast for a missing network', async () => {
    const { services } = await renderSignedInApp();
    services.server.setOffline(true);

    services.deviceEvents.emitNetwork(true);
    await advanceTime();
    await advanceTime(OUTAGE_MS);

    expect(showToast).not.toHaveBeenCalled();
  });
});
