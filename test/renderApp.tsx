import { Picker } from '@react-native-picker/picker';
import { act, fireEventAsync, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '../App';
import type { Settings } from '../domain/entities';
import type { RecordKind, RecordTypes } from '../domain/records';

import { createTestServices, type TestServices } from './createTestServices';
import { signInOnce } from './startPhone';

type ServerRecords = { [Kind in Exclude<RecordKind, 'settings'>]?: RecordTypes[Kind][] };

interface SignedInOptions extends ServerRecords {
  services?: TestServices;
  settings?: Partial<Settings>;
}

/** Advances the fake timers, and lets the app finish the work that they start. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the app on whatever `services` have stored: by default, a fresh install. */
export async function renderApp(services = createTestServices()) {
  await renderAsync(<App services={services} />);
  await advanceTime();
  return services;
}

/** Launches the app on Home, signed in to an account that holds the given records. */
export async function renderSignedInApp({
  services = createTestServices(),
  settings,
  ...records
}: SignedInOptions = {}) {
  const serverAccount = services.server.apiServer.createAccount({ settings });
  Object.entries(records).forEach(([kind, list]) => serverAccount.writeRecords(kind, list));
  await signInOnce(services);
  await renderApp(services);
  return { services, serverAccount };
}

export async function pressElement(
  role: 'button' | 'tab' | 'radio' | 'checkbox' | 'switch',
  name: string | RegExp,
) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export const pressButton = (name: string | RegExp) => pressElement('button', name);
export const openTab = (name: string) => pressElement('tab', name);

/** Replaces the text of the field that has `label`. */
export async function fillField(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
  await advanceTime();
}

/** Chooses an option of a `PickerField`, through the native picker's own event. */
export async function pickOption(label: string, optionLabel: string) {
  if (Platform.OS === 'ios') await pressButton(label);
  const picker = screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.prompt === label);
  const options = picker.props.children.map(({ props }) => props);
  const index = options.findIndex((option) => option.label === optionLabel);
  await fireEventAsync(picker, 'valueChange', options[index].value, index);
  if (Platform.OS === 'ios') await pressButton('Done');
  await advanceTime();
}
