import { screen } from '@testing-library/react-native';

import { renderPairedApp } from '../meter/renderMeterApp';
import { pressButton } from '../renderApp';

const EXPECTED_IDS = ['LC-004F21-1000', 'LC-004F21-2000', 'LC-004F21-3000'];

function getHistoryRows() {
  return screen.getAllByRole('button', { name: /1970 · (Pool|Open water)/ });
}

describe('syncing a meter with three new workouts', () => {
  it('lists all three in History', async () => {
    await renderPairedApp();
    await pressButton('Sync');

    await pressButton('See History');

    expect(getHistoryRows()).toHaveLength(3);
  });

  it('backs up all three', async () => {
    const { serverAccount } = await renderPairedApp();

    await pressButton('Sync');

    expect(serverAccount.listRecords('workouts').map(({ id }) => id)).toEqual(EXPECTED_IDS);
  });
});

describe('resuming after the link drops with one of three workouts saved', () => {
  async function interruptSync() {
    const app = await renderPairedApp();
    app.link.injectFault({ kind: 'drop_after_workouts', workoutCount: 1 });
    await pressButton('Sync');
    await screen.findByText('1 of 3 saved');
    return app;
  }

  it('lists three workouts in History', async () => {
    await interruptSync();
    await pressButton('Resume');

    await pressButton('See History');

    expect(getHistoryRows()).toHaveLength(3);
  });

  it('backs up each workout once', async () => {
    const { serverAccount } = await interruptSync();

    await pressButton('Resume');

    expect(serverAccount.listRecords('workouts').map(({ id }) => id)).toEqual(EXPECTED_IDS);
  });
});
