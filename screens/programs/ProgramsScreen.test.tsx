import { screen } from '@testing-library/react-native';

import { BACKUP_DURATION_MS } from '../../test/actions/planActions';
import { renderPrograms } from '../../test/actions/programActions';
import { buildPlanTransfer } from '../../test/builders/planBuilders';
import { buildThresholdProgram } from '../../test/builders/programBuilders';
import { buildConfig, buildProgram } from '../../test/builders/recordBuilders';
import { advanceTime, pressButton } from '../../test/renderApp';

const PROGRAM = buildThresholdProgram();
const EARLIER = '2026-08-01T12:00:00.000Z';

describe('the list', () => {
  it('opens a new program from the empty state', async () => {
    await renderPrograms({ programs: [] });

    await pressButton('New program');

    expect(screen.getByText('Program 1')).toBeOnTheScreen();
  });

  it('shows the distance, estimated time and step count', async () => {
    await renderPrograms();

    expect(screen.getByText('1,600 m · 32 min · 3 steps')).toBeOnTheScreen();
  });

  it.each([
    ['Not sent', []],
    ['Sent', [buildPlanTransfer(PROGRAM)]],
    ['Changed since sent', [buildPlanTransfer(PROGRAM, { recordUpdatedAt: EARLIER })]],
  ])('shows the status "%s"', async (expectedStatus, transfers) => {
    await renderPrograms({ transfers });

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  it('duplicates a program under a new name', async () => {
    await renderPrograms();

    await pressButton('Options for Threshold 100s');
    await pressButton('Duplicate');

    expect(screen.getByRole('button', { name: 'Threshold 100s (2)' })).toHaveTextContent(/1,600/);
  });

  it('deletes a program after a confirmation', async () => {
    await renderPrograms();

    await pressButton('Options for Threshold 100s');
    await pressButton('Delete program');
    await pressButton('Delete');

    expect(screen.getByText('Plan your next swim')).toBeOnTheScreen();
  });
});

describe('the active program', () => {
  const sprints = buildProgram({ id: 'program-2', name: 'Sprints' });
  const transfers = [buildPlanTransfer(PROGRAM, { sentAt: EARLIER }), buildPlanTransfer(sprints)];

  it('is the one sent last', async () => {
    await renderPrograms({ programs: [PROGRAM, sprints], transfers });

    expect(screen.getByRole('button', { name: 'Active on your meter' })).toHaveTextContent(
      /Sprints/,
    );
  });

  it('is not an earlier one when the one sent last is deleted', async () => {
    await renderPrograms({ programs: [PROGRAM, { ...sprints, deleted: true }], transfers });

    expect(screen.queryByText('Active on your meter')).not.toBeOnTheScreen();
  });
});

describe('a template', () => {
  async function copyTemplate() {
    await pressButton('Start from a template');
    await pressButton('First lengths');
    await pressButton('Add to my programs');
  }

  it('is copied in the unit of the configured pool', async () => {
    const configs = [buildConfig({ poolUnit: 'yd' })];
    const { serverAccount } = await renderPrograms({ programs: [], configs });

    await copyTemplate();
    await advanceTime(BACKUP_DURATION_MS);

    expect(serverAccount.listRecords('programs')).toMatchObject([
      { name: 'First lengths', distanceUnit: 'yd' },
    ]);
  });

  it('opens in an editor that leads back to the list', async () => {
    await renderPrograms({ programs: [] });
    await copyTemplate();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'First lengths' })).toHaveTextContent(/Not sent/);
  });
});
