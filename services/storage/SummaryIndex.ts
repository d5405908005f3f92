import { descending, group } from 'd3-array';

import { getShardKey, SHARD_KEY_PREFIX } from './layout';
import type { UserStorage } from './UserStorage';
import type { Workout } from '../../domain/entities';
import { summarizeWorkout, type WorkoutSummary } from '../../domain/workouts/summary';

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

  indexWorkouts(workouts: Workout[]): void {
    for (const [key, shardWorkouts] of group(workouts, ({ startAt }) => getShardKey(startAt))) {
      const shard = updateShard(this.shardsByKey.get(key) ?? EMPTY_SHARD, shardWorkouts);
      this.shardsByKey.set(key, shard);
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

function updateShard(shard: Shard, workouts: Workout[]): Shard {
  const changedIds = new Set(workouts.map(({ id }) => id));
  const summaries = [
    ...shard.summaries.filter(({ id }) => !changedIds.has(id)),
    ...workouts.filter(({ deleted }) => !deleted).map(summarizeWorkout),
  ];
  const deletedIds = workouts.filter(({ deleted }) => deleted).map(({ id }) => id);

  return {
    summaries: summaries.sort(
      (left, right) => descending(left.startAt, right.startAt) || descending(left.id, right.id),
    ),
    deletedIds: [...new Set([...shard.deletedIds, ...deletedIds])],
  };
}
