import { generateWorkouts } from '../../dev/demo/benchmarkHistory';
import { findPersonalBestWorkoutIds } from '../../domain/statistics/personalBests';
import { calculateTotals } from '../../domain/statistics/totals';
import { summarizeWorkout } from '../../domain/workouts/summary';
import { createWorkoutTombstone } from '../../domain/workouts/tombstone';
import { buildLaps } from '../../test/builders/recordBuilders';
import { buildDatedWorkout, parseDay } from '../../test/builders/statisticsBuilders';
import { MemoryKeyValueStore } from '../../test/MemoryKeyValueStore';

import { SummaryIndex } from './SummaryIndex';
import { UserStorage } from './UserStorage';

const FASTER_WORKOUT = buildDatedWorkout('2026-09-07', buildLaps(4, { durationS: 25 }));
const SLOWER_WORKOUT = buildDatedWorkout('2026-09-09', buildLaps(4, { durationS: 30 }));

async function loadIndex(shardsByKey = {}) {
  const storage = new UserStorage(new MemoryKeyValueStore(), 'user-1');
  await storage.writeValues(Object.entries(shardsByKey));
  return SummaryIndex.load(storage, Object.keys(shardsByKey));
}

function listCandidateIds(index) {
  return index.getSummaryLists().bestCandidates.map(({ id }) => id);
}

describe('bestCandidates', () => {
  it('omits a workout that holds no best in its month', async () => {
    const index = await loadIndex();

    index.indexWorkouts([FASTER_WORKOUT, SLOWER_WORKOUT]);

    expect(listCandidateIds(index)).toEqual([FASTER_WORKOUT.id]);
  });

  it('includes the next best workout after a deletion', async () => {
    const index = await loadIndex();
    index.indexWorkouts([FASTER_WORKOUT, SLOWER_WORKOUT]);

    index.indexWorkouts([createWorkoutTombstone(FASTER_WORKOUT)]);

    expect(listCandidateIds(index)).toEqual([SLOWER_WORKOUT.id]);
  });

  it('includes every workout of a shard that was stored without bestIndexes', async () => {
    const summaries = [SLOWER_WORKOUT, FASTER_WORKOUT].map(summarizeWorkout);

    const index = await loadIndex({ 'summaries/2026-09': { summaries, deletedIds: [] } });

    expect(listCandidateIds(index)).toEqual([SLOWER_WORKOUT.id, FASTER_WORKOUT.id]);
  });

  it('leaves a tie between two shards with the earlier workout', async () => {
    const earlierWorkout = buildDatedWorkout('2026-08-31');
    const index = await loadIndex();
    index.indexWorkouts([earlierWorkout, buildDatedWorkout('2026-09-01')]);

    const bestIds = findPersonalBestWorkoutIds(index.getSummaryLists().bestCandidates);

    expect(bestIds).toEqual(new Set([earlierWorkout.id]));
  });

  it('gives the same personal bests as the whole history', async () => {
    const index = await loadIndex();
    index.indexWorkouts(generateWorkouts({ seed: 5, count: 150 }));

    const { bestCandidates, summaries } = index.getSummaryLists();

    expect(findPersonalBestWorkoutIds(bestCandidates)).toEqual(
      findPersonalBestWorkoutIds(summaries),
    );
  });
});

describe('monthlyAggregates', () => {
  it('leaves out a deleted workout', async () => {
    const index = await loadIndex();
    index.indexWorkouts([FASTER_WORKOUT, SLOWER_WORKOUT]);

    index.indexWorkouts([createWorkoutTombstone(FASTER_WORKOUT)]);

    expect(index.getSummaryLists().monthlyAggregates).toMatchObject([{ durationS: 120 }]);
  });

  it('separates the local months within one UTC month', async () => {
    const augustWorkout = { ...buildDatedWorkout('2026-09-01'), utcOffsetMin: -480 };
    const index = await loadIndex();

    index.indexWorkouts([augustWorkout, FASTER_WORKOUT]);

    expect(index.getSummaryLists().monthlyAggregates).toMatchObject([
      { localDay: parseDay('2026-09-07'), distanceM: 100 },
      { localDay: parseDay('2026-08-31'), distanceM: 500 },
    ]);
  });

  it('covers a shard that was stored without aggregates', async () => {
    const summaries = [SLOWER_WORKOUT, FASTER_WORKOUT].map(summarizeWorkout);

    const index = await loadIndex({ 'summaries/2026-09': { summaries, deletedIds: [] } });

    expect(calculateTotals(index.getSummaryLists().monthlyAggregates)).toMatchObject({
      swimCount: 2,
      durationS: 220,
    });
  });
});
