import { createRestStep } from '../../domain/programs/steps';
import { buildProgram, buildStep } from '../../test/builders/recordBuilders';

import { generateProgramSwim } from './programSwim';

const OPTIONS = { seed: 1, startTs: 0, poolLength: 25, poolUnit: 'm' } as const;

it('marks each segment with its step and target pace', () => {
  const steps = [buildStep({ repeats: 2, paceS100: 90 }), createRestStep(60), buildStep()];

  const { segments } = generateProgramSwim(buildProgram({ steps }), OPTIONS);

  expect(segments).toMatchObject([
    { kind: 'set', programStepIndex: 0, targetPaceS100: 90 },
    { kind: 'set', programStepIndex: 0, targetPaceS100: 90 },
    { kind: 'rest', programStepIndex: 1 },
    { kind: 'set', programStepIndex: 2, targetPaceS100: null },
  ]);
});

it('converts a target pace to the unit of the pool', () => {
  const program = buildProgram({ distanceUnit: 'yd', steps: [buildStep({ paceS100: 90 })] });

  expect(generateProgramSwim(program, OPTIONS).segments).toMatchObject([{ targetPaceS100: 98.4 }]);
});
