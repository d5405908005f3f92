import { renderAsync, screen } from '@testing-library/react-native';
import { TextInput as NativeTextInput, Platform } from 'react-native';

import { TextInput } from './TextInput';

async function renderAutoFocusInput(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  await renderAsync(<TextInput ref={null} aria-label="Name" autoFocus />);
}

it.each([
  ['ios', true],
  ['android', false],
])('sets the native autoFocus on %s to %s', async (platform, expected) => {
  await renderAutoFocusInput(platform);

  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', expected);
});

it('requests the focus after 220 ms on Android', async () => {
  const focus = jest.spyOn(NativeTextInput.prototype, 'focus');
  await renderAutoFocusInput('android');

  jest.advanceTimersByTime(220);

  expect(focus).toHaveBeenCalledTimes(1);
});
