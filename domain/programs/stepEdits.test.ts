import { buildStep } from '../../test/builders/recordBuilders';

import { applyStepEdit, createStepEntries } from './stepEdits';

const buildEntry = (key: string, value: number) => ({ key, step: buildStep({ value }) });

const ENTRIES = [buildEntry('a', 100), buildEntry('b', 200), buildEntry('c', 300)];

it.each([
  [
    'inserts a new key',
    { kind: 'upsert', entry: buildEntry('d', 50), index: 1 },
    [100, 50, 200, 300],
  ],
  [
    'replaces a known key',
    { kind: 'upsert', entry: buildEntry('a', 50), index: 3 },
    [50, 200, 300],
  ],
  ['moves a step down', { kind: 'move', fromIndex: 0, toIndex: 2 }, [200, 300, 100]],
  ['moves a step up', { kind: 'move', fromIndex: 2, toIndex: 1 }, [100, 300, 200]],
  ['deletes a step', { kind: 'delete', key: 'b' }, [100, 300]],
] as const)('%s', (_name, edit, expectedValues) => {
  const entries = applyStepEdit(ENTRIES, edit);

  expect(entries.map(({ step }) => step.value)).toEqual(expectedValues);
});

it('inserts no step beyond the 100th', () => {
  const entries = createStepEntries(Array(100).fill(buildStep()));

  const edited = applyStepEdit(entries, { kind: 'upsert', entry: buildEntry('d', 50), index: 0 });

  expect(edited).toHaveLength(100);
});

it('gives equal steps different keys', () => {
  const [first, second] = createStepEntries([buildStep(), buildStep()]);

  expect(first.key).not.toBe(second.key);
});
