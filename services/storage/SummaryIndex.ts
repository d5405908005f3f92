import { descending } from 'd3-array';

import type { Workout } from '../../domain/entities';
import { summarizeWorkout, type WorkoutSummary } from '../../domain/workouts/summary';

import { getShardKey, SHARD_KEY_PREFIX } from './layout';
import type { UserStorage } from './UserStorage';

interface Shard {
  /** Newest first. */
  summaries: WorkoutSummary[];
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

  /** Newest first. */
  listSummaries(): WorkoutSummary[] {
    return [...this.shardsByKey]
      .sort(([leftKey], [rightKey]) => descending(leftKey, rightKey))
      .flatMap(([, shard]) => shard.summaries);
  }

  /** Includes the IDs of deleted workouts. */
  getKnownIds(): Set<string> {
    const shards = [...this.shardsByKey.values()];
    return new Set(
      shards.flatMap((shard) => [...shard.summaries.map(({ id }) => id), ...shard.deletedIds]),
    );
  }

  indexWorkout(workout: Workout): void {
    const key = getShardKey(workout.startAt);
    this.shardsByKey.set(key, updateShard(this.shardsByKey.get(key) ?? EMPTY_SHARD, workout));
    this.dirtyKeys.add(key);
  }

  async flushShards(): Promise<void> {
    for (const key of this.dirtyKeys) {
      await this.storage.writeValue(key, this.shardsByKey.get(key));
      this.dirtyKeys.delete(key);
    }
  }
}

function updateShard({ summaries, deletedIds }: Shard, workout: Workout): Shard {
  const otherSummaries = summaries.filter(({ id }) => id !== workout.id);
  if (workout.deleted) {
    return { summaries: otherSummaries, deletedIds: [...new Set([...deletedIds, workout.id])] };
  }
  return {
    summaries: [summarizeWorkout(workout), ...otherSummaries].sort(compareNewestFirst),
    deletedIds,
  };
}

function compareNewestFirst(left: WorkoutSummary, right: WorkoutSummary): number {
  return descending(left.startAt, right.startAt) || descending(left.id, right.id);
}
