import { screen } from '@testing-library/react-native';

import { saveAndBackUp } from '../actions/planActions';
import { editStep, renderProgramEditor } from '../actions/programActions';

it.each([
  ['95.25', 95.3],
  ['95,25', 95.3],
  ['1:35.25', 95.3],
  ['９５．２５', 95.3],
  ['95.35', 95.4],
])('stores the typed pace %s as %d', async (text, expectedPaceS100) => {
  const { serverAccount } = await renderProgramEditor();

  await editStep('400 m freestyle', 'Target pace', text);
  await saveAndBackUp();

  expect(serverAccount.getRecord('programs', 'program-1').steps[0].paceS100).toBe(expectedPaceS100);
});

it.each(['0', '0.04'])('rejects the pace %s and keeps the typed text', async (text) => {
  await renderProgramEditor();

  await editStep('400 m freestyle', 'Target pace', text);

  expect(screen.getByText('It must be from 0:20.0 to 20:00.0.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Target pace')).toHaveDisplayValue(text);
});
