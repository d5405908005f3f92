import { screen } from '@testing-library/react-native';

import { buildThresholdProgram } from '../builders/programBuilders';
import { fillField, pressButton } from '../renderApp';

import { type AccountRecords, renderPlanTab } from './planActions';

/** By default the account has "Threshold 100s". */
export function renderPrograms(records?: AccountRecords) {
  return renderPlanTab('Programs', { programs: [buildThresholdProgram()], ...records });
}

/** Opens "Threshold 100s" in the editor. */
export async function renderProgramEditor(records?: AccountRecords) {
  const app = await renderPrograms(records);
  await pressButton('Threshold 100s');
  return app;
}

/** Types `text` into one field of the step with the title `stepTitle`, and submits the sheet. */
export async function editStep(stepTitle: string, fieldLabel: string, text: string) {
  await pressButton(stepTitle);
  await fillField(fieldLabel, text);
  await pressButton('Done');
}

export function getStepTitles() {
  return screen.getAllByText(/ (m|yd) [a-z]+$/).map(({ props }) => props.children);
}
