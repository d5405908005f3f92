import { DEFAULT_PACES, estimateProgram } from './estimates';
import { createTemplateSteps, TEMPLATE_GROUPS } from './templates';

const TEMPLATE_IDS = TEMPLATE_GROUPS.flatMap(({ templateIds }) => templateIds);

it('has two templates for each level, and longer ones at each higher level', () => {
  const distances = TEMPLATE_GROUPS.map(({ templateIds }) =>
    templateIds.map((templateId) => {
      const steps = createTemplateSteps(templateId, 'm');
      return estimateProgram({ steps, distanceUnit: 'm' }, DEFAULT_PACES).distance;
    }),
  );

  expect(distances).toEqual([
    [600, 1000],
    [1800, 2000],
    [3000, 2500],
  ]);
});

it.each(TEMPLATE_IDS)('%s runs from a warm-up to a cooldown', (templateId) => {
  const steps = createTemplateSteps(templateId, 'm');

  expect([steps[0].kind, steps.at(-1).kind]).toEqual(['warmup', 'cooldown']);
});

it('converts a pace to yards and keeps the distance', () => {
  expect(createTemplateSteps('threshold', 'yd')[4]).toMatchObject({ value: 100, paceS100: 82 });
});
