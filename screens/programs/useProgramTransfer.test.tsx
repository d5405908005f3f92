import { act, screen } from '@testing-library/react-native';
import { range } from 'd3-array';

import { BACKUP_DURATION_MS, FAILURE_TIMEOUT_MS } from '../../test/actions/planActions';
import { editStep, renderProgramEditor, renderPrograms } from '../../test/actions/programActions';
import { buildProgram, buildStep } from '../../test/builders/recordBuilders';
import { setOnline } from '../../test/createTestServices';
import { advanceTime, pressButton } from '../../test/renderApp';

it('confirms a program that the meter has stored', async () => {
  await renderProgramEditor();

  await pressButton('Send to meter');

  expect(await screen.findByText('Sent to your meter')).toBeOnTheScreen();
  expect(screen.getByText('Sent · Today, 12:00')).toBeOnTheScreen();
});

it('saves and sends the edited version without a network', async () => {
  const { meter, services } = await renderProgramEditor();
  await act(async () => setOnline(services, false));
  await editStep('400 m freestyle', 'Distance', '800');

  await pressButton('Send to meter');

  expect(meter.state.programs[0].steps[0].value).toBe(800);
});

it('keeps another phone’s edit when an offline phone sends the previous version', async () => {
  const { services, serverAccount } = await renderProgramEditor();
  await act(async () => setOnline(services, false));
  const renamedProgram = buildProgram({ name: 'Monday', updatedAt: '2026-09-11T11:00:00.000Z' });
  serverAccount.writeRecords('programs', [renamedProgram]);
  await pressButton('Send to meter');

  await act(async () => setOnline(services, true));
  await advanceTime(BACKUP_DURATION_MS);

  expect(serverAccount.getRecord('programs', 'program-1').name).toBe('Monday');
  expect(screen.getByText(/^Changes not sent/)).toBeOnTheScreen();
});

it('sends 50 steps in yards with a Japanese name intact from the list', async () => {
  const name = '朝練🏊スピード持久力メニュー';
  const steps = range(1, 51).map((repeats) => buildStep({ repeats, value: 25, paceS100: 95.3 }));
  const { meter } = await renderPrograms({
    programs: [buildProgram({ name, distanceUnit: 'yd', steps })],
  });

  await pressButton(`Options for ${name}`);
  await pressButton('Send to meter');

  expect(meter.state.programs).toEqual([{ id: 'program-1', name, distanceUnit: 'yd', steps }]);
});

it.each([
  ['Your meter is full', { forcedError: 'FULL' }],
  ['Your meter isn’t answering', { isSilent: true }],
  ['Can’t find your meter', { isInRange: false }],
] as const)('reports "%s"', async (expectedTitle, meterState) => {
  const { meter } = await renderProgramEditor();
  await act(async () => meter.setState(meterState));

  await pressButton('Send to meter');
  await advanceTime(FAILURE_TIMEOUT_MS);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('sends on Retry once the meter answers again', async () => {
  const { meter } = await renderProgramEditor();
  meter.setState({ isSilent: true });
  await pressButton('Send to meter');
  await advanceTime(FAILURE_TIMEOUT_MS);
  meter.setState({ isSilent: false });

  await pressButton('Retry');

  expect(await screen.findByText('Sent to your meter')).toBeOnTheScreen();
});

it('offers pairing when there is no meter', async () => {
  await renderProgramEditor({ meters: [] });

  await pressButton('Send to meter');

  expect(screen.getByRole('button', { name: 'Find my meter' })).toBeOnTheScreen();
});
