import type { Mode } from '../../domain/entities';
import { encodeFrames, MAX_FRAME_COUNT } from '../../services/meter/frameCodec';

/** The ways in which one stored workout can be unreadable. */
export type WorkoutDefect = 'corrupt' | 'oversized' | 'endless' | 'silent';

export interface StoredWorkout {
  startTs: number;
  mode: Mode;
  /** The reply to `get`, as JSON text. */
  reply: string;
  defect?: WorkoutDefect;
}

export function getWorkoutFrames({ reply, defect }: StoredWorkout): Iterable<string> {
  switch (defect) {
    case undefined:
      return encodeFrames(reply);
    case 'corrupt':
      return encodeFrames(reply.slice(0, reply.length / 2));
    case 'oversized':
      return generateFrames(() => MAX_FRAME_COUNT + 1);
    case 'endless':
      return generateFrames((seq) => seq + 2);
    case 'silent':
      return [];
  }
}

function* generateFrames(getTotal: (seq: number) => number): Iterable<string> {
  for (let seq = 0; seq < getTotal(seq); seq += 1) {
    yield JSON.stringify({ seq, total: getTotal(seq), data: '0' });
  }
}
