import { act, screen } from '@testing-library/react-native';

import { renderCourseEditor, renderCourses } from '../../test/actions/courseActions';
import { FAILURE_TIMEOUT_MS } from '../../test/actions/planActions';
import { renderProgramEditor, renderPrograms } from '../../test/actions/programActions';
import { buildConfigTransfer, buildPlanTransfer } from '../../test/builders/planBuilders';
import { buildConfig, buildCourse, buildProgram } from '../../test/builders/recordBuilders';
import { advanceTime, pressButton } from '../../test/renderApp';

describe('for a program', () => {
  const config = buildConfig({ mode: 'open_water', poolLength: 50 });
  const inOpenWaterMode = { configs: [config], transfers: [buildConfigTransfer(config)] };
  const withSentProgram = {
    configs: [config],
    transfers: [buildConfigTransfer(config), buildPlanTransfer(buildProgram())],
  };

  it('appears in the editor once the program is sent', async () => {
    await renderProgramEditor(inOpenWaterMode);

    await pressButton('Send to meter');

    expect(screen.getByText('Pool mode needed')).toBeOnTheScreen();
  });

  it('names the configured pool', async () => {
    await renderPrograms(withSentProgram);

    expect(screen.getByText(/your 50 m pool/)).toBeOnTheScreen();
  });

  it('sends pool mode with the configured pool', async () => {
    const { meter } = await renderPrograms(withSentProgram);

    await pressButton('Switch');

    expect(meter.state.config).toMatchObject({ mode: 'pool', poolLength: 50 });
  });
});

describe('for a program, after an unsent change of volume', () => {
  const config = buildConfig({ voiceVolume: 2, updatedAt: '2026-09-03T12:00:00.000Z' });
  const records = {
    configs: [config],
    transfers: [buildConfigTransfer(buildConfig()), buildPlanTransfer(buildProgram())],
  };

  it('does not report a wrong mode', async () => {
    await renderPrograms(records);

    expect(screen.queryByText('Pool mode needed')).not.toBeOnTheScreen();
  });

  it('sends the configuration without editing it', async () => {
    const { meter, serverAccount } = await renderPrograms(records);

    await pressButton('Send to meter');

    expect(meter.state.config.voiceVolume).toBe(2);
    expect(serverAccount.listRecords('configs')).toEqual([config]);
  });
});

describe('for a course', () => {
  const withPublishedCourse = { transfers: [buildPlanTransfer(buildCourse())] };

  it('appears in the editor once the course is published', async () => {
    await renderCourseEditor();

    await pressButton('Publish to meter');

    expect(screen.getByText('Open water mode needed')).toBeOnTheScreen();
  });

  it('is removed once the meter has open water mode', async () => {
    const { meter } = await renderCourses(withPublishedCourse);

    await pressButton('Switch');

    expect(meter.state.config.mode).toBe('open_water');
    expect(screen.queryByText('Open water mode needed')).not.toBeOnTheScreen();
  });

  it('reports a meter that is out of range', async () => {
    const { meter } = await renderCourses(withPublishedCourse);
    await act(async () => meter.setState({ isInRange: false }));

    await pressButton('Switch');
    await advanceTime(FAILURE_TIMEOUT_MS);

    expect(screen.getByRole('heading', { name: 'Can’t find your meter' })).toBeOnTheScreen();
  });
});
