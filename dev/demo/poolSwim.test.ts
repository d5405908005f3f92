import { detectTurnErrors } from '../../domain/laps/turnErrors';
import { START_TS } from '../../test/builders/recordBuilders';

import { generatePoolSwim } from './poolSwim';

describe('generatePoolSwim', () => {
  it('records no turn error by default', () => {
    const { segments } = generatePoolSwim({ seed: 1, startTs: START_TS });

    expect(detectTurnErrors(segments)).toEqual([]);
  });

  it.each(['missed_turn', 'false_turn'])('records one detectable %s on request', (turnError) => {
    const { segments } = generatePoolSwim({ seed: 1, startTs: START_TS, turnError });

    expect(detectTurnErrors(segments)).toMatchObject([{ kind: turnError }]);
  });

  it.each([
    ['length', 1],
    ['lap', 2],
    ['100', 4],
  ])('closes a lap at each %s, after %i lengths', (announceEvery, expected) => {
    const { segments } = generatePoolSwim({ seed: 1, startTs: START_TS, announceEvery });

    expect(segments[0].laps[0].lengths).toBe(expected);
  });
});
