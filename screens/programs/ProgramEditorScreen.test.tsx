import { fireEventAsync, screen } from '@testing-library/react-native';

import { saveAndBackUp } from '../../test/actions/planActions';
import {
  editStep,
  getStepTitles,
  renderProgramEditor,
  renderPrograms,
} from '../../test/actions/programActions';
import { buildConfig, buildProgram, buildStep } from '../../test/builders/recordBuilders';
import { fillField, pickOption, pressButton, pressElement } from '../../test/renderApp';

const WARM_UP = '400 m freestyle';
const MAIN_SET = '10 × 100 m freestyle';
const COOLDOWN = '200 m breaststroke';

describe('a new program', () => {
  it('cannot be saved without a step', async () => {
    await renderPrograms();

    await pressButton('New program');

    expect(screen.getByText('No steps yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });

  it('stores every field of a step', async () => {
    const { serverAccount } = await renderPrograms({ programs: [] });
    await pressButton('New program');
    await pressButton('Add step');
    await pressElement('radio', 'Swim');
    await pressElement('radio', 'By time');
    await pickOption('Style', 'Butterfly');
    await fillField('Repeats', '4');
    await fillField('Time', '2:30');
    await fillField('Rest after each', '20');
    await pressButton('Add to program');

    await saveAndBackUp();

    expect(serverAccount.listRecords('programs')[0].steps).toEqual([
      {
        kind: 'swim',
        target: 'time',
        value: 150,
        style: 'fly',
        paceS100: null,
        repeats: 4,
        restDurationS: 20,
      },
    ]);
  });
});

describe('steps', () => {
  it('update the summary when edited', async () => {
    await renderProgramEditor();

    await editStep(WARM_UP, 'Distance', '800');

    expect(screen.getByText('2,000 m · about 40 min · 3 steps')).toBeOnTheScreen();
  });

  it.each([
    ['Move up', [MAIN_SET, WARM_UP, COOLDOWN]],
    ['Move down', [WARM_UP, COOLDOWN, MAIN_SET]],
  ])('are reordered by %s', async (buttonName, expectedTitles) => {
    await renderProgramEditor();
    await pressButton(MAIN_SET);

    await pressButton(buttonName);
    await pressButton('Done');

    expect(getStepTitles()).toEqual(expectedTitles);
  });

  it('are duplicated after the original', async () => {
    await renderProgramEditor();
    await pressButton(WARM_UP);

    await pressButton('Duplicate step');

    expect(getStepTitles()).toEqual([WARM_UP, WARM_UP, MAIN_SET, COOLDOWN]);
  });

  it('can be deleted', async () => {
    await renderProgramEditor();
    await pressButton(MAIN_SET);

    await pressButton('Delete step');

    expect(getStepTitles()).toEqual([WARM_UP, COOLDOWN]);
  });

  it('return to their index on Undo', async () => {
    await renderProgramEditor();
    await pressButton(MAIN_SET);
    await pressButton('Delete step');

    await pressButton('Undo');

    expect(getStepTitles()).toEqual([WARM_UP, MAIN_SET, COOLDOWN]);
  });

  it('return beside an equal step on Undo after a save', async () => {
    await renderProgramEditor({ programs: [buildProgram({ steps: [buildStep(), buildStep()] })] });
    await fireEventAsync.press(screen.getAllByText('100 m freestyle')[0]);
    await pressButton('Delete step');
    await pressButton('Save');

    await pressButton('Undo');

    expect(getStepTitles()).toEqual(['100 m freestyle', '100 m freestyle']);
  });

  it('cannot be added beyond the 100th', async () => {
    const steps = Array(100).fill(buildStep());

    await renderProgramEditor({ programs: [buildProgram({ steps })] });

    expect(screen.getByRole('button', { name: 'Add step' })).toBeDisabled();
  });
});

describe('the name', () => {
  it.each([
    [' ', 'Enter a name.'],
    ['泳'.repeat(41), 'Use 40 characters or fewer.'],
  ])('cannot be "%s"', async (name, expectedMessage) => {
    await renderProgramEditor();
    await pressButton('Threshold 100s');

    await fillField('Name', name);
    await pressButton('Done');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('the configured pool', () => {
  it('gives the number of lengths of a typed distance', async () => {
    await renderProgramEditor();
    await pressButton(WARM_UP);

    await fillField('Distance', '275');

    expect(screen.getByText('11 lengths of your 25 m pool')).toBeOnTheScreen();
  });

  it('gives a warning for a distance that is no whole number of lengths', async () => {
    await renderProgramEditor({ configs: [buildConfig({ poolLength: 50 })] });

    await editStep(WARM_UP, 'Distance', '275');

    expect(screen.getByText('Ends mid-length in your 50 m pool. Try 300 m.')).toBeOnTheScreen();
  });

  it('offers its unit to a program in the other one', async () => {
    await renderProgramEditor({ configs: [buildConfig({ poolUnit: 'yd' })] });

    await pressButton('Use yards');

    expect(screen.getByText('400 yd freestyle')).toBeOnTheScreen();
  });
});

it('returns to the list without a prompt when an edited program is deleted', async () => {
  await renderProgramEditor();
  await editStep(WARM_UP, 'Distance', '800');

  await pressButton('Options for Threshold 100s');
  await pressButton('Delete program');
  await pressButton('Delete');

  expect(screen.getByText('Plan your next swim')).toBeOnTheScreen();
});
