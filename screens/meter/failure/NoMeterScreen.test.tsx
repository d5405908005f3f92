import { screen } from '@testing-library/react-native';

import { buildMeter } from '../../../test/builders/recordBuilders';
import { renderPairedApp } from '../../../test/meter/renderMeterApp';
import { advanceTime, pressButton } from '../../../test/renderApp';

const FORGOTTEN_METER = buildMeter({ paired: false, updatedAt: '2026-09-11T12:01:00.000Z' });

it.each([
  ['Device info', 'Meter 4F21'],
  ['Configuration', 'Set up your pool'],
])('replaces %s when another phone forgets the meter', async (_, buttonName) => {
  const { serverAccount } = await renderPairedApp();
  await pressButton(buttonName);

  serverAccount.writeRecords('meters', [FORGOTTEN_METER]);
  await advanceTime(1000);

  expect(screen.getByText('Pair a meter first')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Find my meter' })).toBeOnTheScreen();
});
