import { act, screen } from '@testing-library/react-native';

import type { Program } from '../../../domain/entities';
import { BACKUP_DURATION_MS, saveAndBackUp } from '../../../test/actions/planActions';
import { editStep, getStepTitles, renderProgramEditor } from '../../../test/actions/programActions';
import { buildThresholdProgram } from '../../../test/builders/programBuilders';
import { buildStep } from '../../../test/builders/recordBuilders';
import { setOnline } from '../../../test/createTestServices';
import type { FakeAccount } from '../../../test/fakeApi/FakeAccount';
import { advanceTime, fillField, pressButton } from '../../../test/renderApp';

const REMOTE_STEPS = [buildStep({ value: 50, style: 'fly' })];

const extendWarmUp = () => editStep('400 m freestyle', 'Distance', '800');

async function editOnOtherPhone(serverAccount: FakeAccount, changes: Partial<Program>) {
  const program = buildThresholdProgram({ ...changes, updatedAt: '2026-09-11T11:00:00.000Z' });
  serverAccount.writeRecords('programs', [program]);
  await advanceTime(BACKUP_DURATION_MS);
}

describe('unsaved changes', () => {
  it('cause a prompt on leaving', async () => {
    await renderProgramEditor();
    await extendWarmUp();

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('cause a prompt on closing the step sheet', async () => {
    await renderProgramEditor();
    await pressButton('400 m freestyle');
    await fillField('Distance', '800');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('make no new version once they are reverted', async () => {
    const { serverAccount } = await renderProgramEditor();
    await extendWarmUp();
    await editStep('800 m freestyle', 'Distance', '400');

    await saveAndBackUp();

    expect(serverAccount.listRecords('programs')[0].updatedAt).toBe('2026-09-01T12:00:00.000Z');
  });

  it('cause no conflict when Undo follows a save', async () => {
    await renderProgramEditor();
    await pressButton('400 m freestyle');
    await pressButton('Delete step');
    await pressButton('Save');

    await pressButton('Undo');

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.queryByText('Changed on another device')).not.toBeOnTheScreen();
  });

  it('are kept when storage is full', async () => {
    const { services } = await renderProgramEditor();
    await extendWarmUp();
    services.keyValueStore.isFull = true;

    await pressButton('Save');

    expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
    expect(screen.getByText('800 m freestyle')).toBeOnTheScreen();
  });
});

describe('an edit saved offline', () => {
  async function saveOffline() {
    const context = await renderProgramEditor();
    await act(async () => setOnline(context.services, false));
    await extendWarmUp();
    await saveAndBackUp();
    return context;
  }

  it('is marked in the list as not backed up', async () => {
    await saveOffline();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Not backed up yet' })).toHaveTextContent(/2,000/);
  });

  it('reaches the server when the connection returns', async () => {
    const { services, serverAccount } = await saveOffline();

    await act(async () => setOnline(services, true));
    await advanceTime(BACKUP_DURATION_MS);

    expect(serverAccount.listRecords('programs')[0].steps[0].value).toBe(800);
  });
});

describe('a change on another phone', () => {
  it('appears in an editor without unsaved changes', async () => {
    const { serverAccount } = await renderProgramEditor();

    await editOnOtherPhone(serverAccount, { steps: REMOTE_STEPS });

    expect(getStepTitles()).toEqual(['50 m butterfly']);
  });

  it('appears after an edit was reverted', async () => {
    const { serverAccount } = await renderProgramEditor();
    await extendWarmUp();
    await editStep('800 m freestyle', 'Distance', '400');

    await editOnOtherPhone(serverAccount, { steps: REMOTE_STEPS });

    expect(getStepTitles()).toEqual(['50 m butterfly']);
  });

  it('replaces a step that was submitted unchanged beside another edit', async () => {
    const { serverAccount } = await renderProgramEditor();
    await pressButton('Options for Threshold 100s');
    await pressButton('Use yards');
    await pressButton('400 yd freestyle');
    await pressButton('Done');

    await editOnOtherPhone(serverAccount, { steps: REMOTE_STEPS });

    expect(getStepTitles()).toEqual(['50 yd butterfly']);
  });

  it('is announced, and keeps unsaved changes', async () => {
    const { serverAccount } = await renderProgramEditor();
    await extendWarmUp();

    await editOnOtherPhone(serverAccount, { steps: REMOTE_STEPS });

    expect(screen.getByText('Changed on another device')).toBeOnTheScreen();
    expect(screen.getByText('800 m freestyle')).toBeOnTheScreen();
  });

  it('replaces unsaved changes on request', async () => {
    const { serverAccount } = await renderProgramEditor();
    await extendWarmUp();
    await editOnOtherPhone(serverAccount, { steps: REMOTE_STEPS });

    await pressButton('Discard mine');

    expect(getStepTitles()).toEqual(['50 m butterfly']);
  });

  it('is kept by a save of another field', async () => {
    const { serverAccount } = await renderProgramEditor();
    await extendWarmUp();
    await editOnOtherPhone(serverAccount, { name: 'Monday' });

    await saveAndBackUp();

    expect(serverAccount.listRecords('programs')).toMatchObject([
      { name: 'Monday', steps: [{ value: 800 }, {}, {}] },
    ]);
  });

  it('is not overwritten by the step that was open', async () => {
    const { serverAccount } = await renderProgramEditor();
    await pressButton('400 m freestyle');
    await fillField('Distance', '800');
    await editOnOtherPhone(serverAccount, { steps: REMOTE_STEPS });

    await pressButton('Add to program');

    expect(getStepTitles()).toEqual(['50 m butterfly', '800 m freestyle']);
  });
});

describe('a deletion on another phone', () => {
  it('is announced in the editor', async () => {
    const { serverAccount } = await renderProgramEditor();

    await editOnOtherPhone(serverAccount, { deleted: true });

    expect(screen.getByText('Deleted on another device')).toBeOnTheScreen();
  });

  it('makes Save create a new program with the unsaved changes', async () => {
    const { serverAccount } = await renderProgramEditor();
    await extendWarmUp();
    await editOnOtherPhone(serverAccount, { deleted: true });

    await saveAndBackUp();

    expect(serverAccount.listRecords('programs')).toMatchObject([
      { id: 'program-1', deleted: true },
      { name: 'Threshold 100s', deleted: false, steps: [{ value: 800 }, {}, {}] },
    ]);
  });
});
