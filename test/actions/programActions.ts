import { screen } from '@testing-library/react-native';

import { FakeMeter } from '../../dev/meter/FakeMeter';
import { FakeMeterLink } from '../../dev/meter/FakeMeterLink';
import { buildThresholdProgram } from '../builders/programBuilders';
import { buildMeter, SERIAL } from '../builders/recordBuilders';
import { createTestServices } from '../createTestServices';
import { fillField, openTab, pressButton, renderSignedInApp } from '../renderApp';

type Records = Omit<Parameters<typeof renderSignedInApp>[0], 'services'>;

/** Opens the Programs tab. By default the account has one program, and a meter in range. */
export async function renderPrograms(records: Records = {}) {
  const meter = new FakeMeter({ serial: SERIAL });
  const { services, serverAccount } = await renderSignedInApp({
    services: createTestServices({ meterLink: new FakeMeterLink([meter]) }),
    meters: [buildMeter()],
    programs: [buildThresholdProgram()],
    ...records,
  });
  await openTab('Programs');
  return { services, serverAccount, meter };
}

export async function renderProgramEditor(records: Records = {}) {
  const context = await renderPrograms(records);
  await pressButton('Threshold 100s');
  return context;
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
