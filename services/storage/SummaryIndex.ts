import { descending, group, permute } from 'd3-array';

import type { Workout } from '../../domain/entities';
import { aggregateByMonth } from '../../domain/statistics/aggregates';
import { findPersonalBestWorkoutIds } from '../../domain/statistics/personalBests';
import type { SummaryLists } from '../../domain/statistics/summaryLists';
import {
  summarizeWorkout,
  type WorkoutAggregate,
  type WorkoutSummary,
} from '../../domain/workouts/summary';

import { getShardKey, SHARD_KEY_PREFIX } from './layout';
import type { UserStorage } from './UserStorage';

/** The optional fields are derived. Where one is absent, `summaries` give the same figures. */
interface Shard {
  /** Newest first. */
  summaries: WorkoutSummary[];
  /** The `summaries` that hold a best within this shard. */
  bestIndexes?: number[];
  aggregates?: WorkoutAggregate[];
  deletedIds: string[];
}

const EMPTY_SHARD: Shard = { summaries: [], deletedIds: [] };

/** The summaries of all workouts, sharded so that one edit rewrites one small value. */
export class SummaryIndex {
  /** The keys of the shards that are newer in memory than in storage. */
  private readonly dirtyKeys = new Set<string>();

  private constructor(
    private readonly storage: UserStorage,
    private readonly shardsByKey: Map<string, Shard>,
  ) {}

  static async load(storage: UserStorage, storedKeys: string[]): Promise<SummaryIndex> {
    const shardKeys = storedKeys.filter((key) => key.startsWith(SHARD_KEY_PREFIX));
    return new SummaryIndex(storage, await storage.readValues<Shard>(shardKeys));
  }

  getSummaryLists(): SummaryLists {
    const shards = [...this.shardsByKey]
      .sort(([leftKey], [rightKey]) => descending(leftKey, rightKey))
      .map(([, shard]) => shard);
    return {
      summaries: concatLists(shards.map(({ summaries }) => summaries)),
      bestCandidates: concatLists(shards.map(listBestCandidates)),
      monthlyAggregates: concatLists(shards.map((shard) => shard.aggregates ?? shard.summaries)),
    };
  }

  /** Includes the IDs of deleted workouts. */
  getKnownIds(): Set<string> {
    const shards = [...this.shardsByKey.values()];
    return new Set(
      shards.flatMap((shard) => [...shard.summaries.map(({ id }) => id), ...shard.deletedIds]),
    );
  }

  /** The workouts of the shards that were stored without derived fields. */
  listOutdatedIds(): string[] {
    const shards = [...this.shardsByKey.values()].filter(({ aggregates }) => !aggregates);
    return shards.flatMap(({ summaries }) => summaries.map(({ id }) => id));
  }

  indexWorkouts(workouts: Workout[]): void {
    for (const [key, shardWorkouts] of group(workouts, ({ startAt }) => getShardKey(startAt))) {
      const shard = this.shardsByKey.get(key) ?? EMPTY_SHARD;
      this.shardsByKey.set(key, updateShard(shard, shardWorkouts));
      this.dirtyKeys.add(key);
    }
  }

  async flushShards(): Promise<void> {
    for (const key of this.dirtyKeys) {
      await this.storage.writeValue(key, this.shardsByKey.get(key));
      this.dirtyKeys.delete(key);
    }
  }
}

/** This runs after every write, and `concat` copies much faster than `flat`. */
function concatLists<Item>(lists: Item[][]): Item[] {
  return new Array<Item>().concat(...lists);
}

function listBestCandidates({ summaries, bestIndexes }: Shard): WorkoutSummary[] {
  return bestIndexes ? permute(summaries, bestIndexes) : summaries;
}

function updateShard(shard: Shard, workouts: Workout[]): Shard {
  const changedIds = new Set(workouts.map(({ id }) => id));
  const summaries = shard.summaries.filter(({ id }) => !changedIds.has(id));
  const deletedIds = shard.deletedIds.filter((id) => !changedIds.has(id));
  for (const workout of workouts) {
    if (workout.deleted) deletedIds.push(workout.id);
    else summaries.push(summarizeWorkout(workout));
  }
  summaries.sort(compareNewestFirst);

  const bestIds = findPersonalBestWorkoutIds(summaries);
  const bestIndexes = summaries.flatMap(({ id }, index) => (bestIds.has(id) ? index : []));
  return { summaries, bestIndexes, aggregates: aggregateByMonth(summaries), deletedIds };
}

function compareNewestFirst(left: WorkoutSummary, right: WorkoutSummary): number {
  return descending(left.startAt, right.startAt) || descending(left.id, right.id);
}
