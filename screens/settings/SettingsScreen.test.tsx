import { screen } from '@testing-library/react-native';

import { buildMeter, buildPoolWorkout } from '../../test/builders/recordBuilders';
import {
  fillField,
  openTab,
  pickOption,
  pressButton,
  pressElement,
  renderSignedInApp,
} from '../../test/renderApp';

async function renderSettings(settings = {}) {
  const { serverAccount, services } = await renderSignedInApp({ settings });
  await openTab('Settings');
  return { services, getServerSettings: () => serverAccount.listRecords('settings')[0] };
}

async function saveField(rowName, label, text) {
  await pressButton(rowName);
  await fillField(label, text);
  await pressButton('Save');
}

it.each([
  ['Add your name', 'Your name', ' Lane 4 ', { displayName: 'Lane 4' }],
  ['Weight', 'Your weight', '７２，５', { weightKg: 72.5 }],
  ['Weekly goal', 'Distance per week', '8,5', { weeklyGoalM: 8500 }],
])('backs up what is typed under "%s"', async (rowName, label, text, expected) => {
  const { getServerSettings } = await renderSettings();

  await saveField(rowName, label, text);

  expect(getServerSettings()).toMatchObject(expected);
});

it.each([
  ['Units', 'Imperial', { units: 'imperial', weightUnit: 'lb' }],
  ['Week starts on', 'Sunday', { firstWeekday: 0 }],
  ['Appearance', 'Dark', { appearance: 'dark' }],
])('backs up the choice of "%s"', async (label, optionLabel, expected) => {
  const { getServerSettings } = await renderSettings();

  await pickOption(label, optionLabel);

  expect(getServerSettings()).toMatchObject(expected);
});

it('applies the appearance to system views', async () => {
  const { services } = await renderSettings();

  await pickOption('Appearance', 'Dark');

  expect(services.setSystemAppearance).toHaveBeenLastCalledWith('dark');
});

it.each([
  ['Device info', 'Device info'],
  ['Configuration', 'Configuration'],
  ['Pair another meter', 'Pair meter'],
])('navigates from the row "%s" to %s', async (rowName, expectedTitle) => {
  await renderSignedInApp({ meters: [buildMeter()] });
  await openTab('Settings');

  await pressButton(rowName);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
});

it('rewrites no workout when the weight changes', async () => {
  const { serverAccount } = await renderSignedInApp({ workouts: [buildPoolWorkout()] });
  await openTab('Settings');

  await saveField('Weight', 'Your weight', '80');

  expect(serverAccount.listRecords('workouts')).toMatchObject([buildPoolWorkout()]);
});

it('stores a weight typed in pounds as kilograms', async () => {
  const { getServerSettings } = await renderSettings({ weightUnit: 'lb' });

  await saveField('Weight', 'Your weight', '160');

  expect(getServerSettings().weightKg).toBeCloseTo(72.57, 2);
});

it('converts the shown weight when its unit changes', async () => {
  await renderSettings({ weightKg: 70 });
  await pressButton('Weight');

  await pressElement('radio', 'lb');

  expect(screen.getByLabelText('Your weight')).toHaveDisplayValue('154.3');
});

it('removes the weekly goal when its field is emptied', async () => {
  const { getServerSettings } = await renderSettings({ weeklyGoalM: 8000 });

  await saveField('Weekly goal', 'Distance per week', '');

  expect(getServerSettings().weeklyGoalM).toBeNull();
});

it('rejects a weight that is out of range', async () => {
  await renderSettings();

  await saveField('Weight', 'Your weight', '7');

  expect(screen.getByText('It must be from 20 to 300.')).toBeVisible();
});

it('requires confirmation before discarding typed text', async () => {
  await renderSettings();
  await pressButton('Weight');
  await fillField('Your weight', '72');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('reports a failed save and keeps the typed text', async () => {
  const { services } = await renderSettings();
  services.keyValueStore.isFull = true;

  await saveField('Weight', 'Your weight', '72');

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your weight')).toHaveDisplayValue('72');
});
