import { listLaps, sumLaps } from '../../domain/laps/lapFigures';
import { detectTurnErrors, type TurnError } from '../../domain/laps/turnErrors';
import { calculatePace } from '../../domain/pace';
import type { Recording } from '../../domain/workouts/recording';
import { createGetRequest } from '../../services/meter/requests';
import { createFakeClient } from '../meter/createFakeClient';
import { FakeMeter } from '../meter/FakeMeter';
import { FakeMeterLink } from '../meter/FakeMeterLink';

/** None of these affects a figure in the result. */
const IMPORT_CONTEXT = { serial: 'LC-REPLAY', utcOffsetMin: 0, weightKg: null };

interface ReplayResult {
  distanceM: number;
  durationS: number;
  elapsedDurationS: number;
  paceS100: number | null;
  lengthCount: number;
  strokeCount: number;
  /** The frames of the reply to `get`. */
  frameCount: number;
  turnErrors: Pick<TurnError, 'kind' | 'lapIndex'>[];
}

/** Downloads `recording` from a fake meter through the app's frame codec and import code. */
export async function replayRecording(recording: Recording): Promise<ReplayResult> {
  const meter = new FakeMeter({ serial: IMPORT_CONTEXT.serial });
  meter.recordSwim(recording);
  const link = new FakeMeterLink([meter]);

  const request = createGetRequest(recording.startTs, IMPORT_CONTEXT);
  const workout = await createFakeClient(link, meter).sendRequest(request);

  const { distanceM, durationS, elapsedDurationS, segments } = workout;
  const { lengths, strokes } = sumLaps(listLaps(segments));
  return {
    distanceM,
    durationS,
    elapsedDurationS,
    paceS100: calculatePace(durationS, distanceM, 'm'),
    lengthCount: lengths,
    strokeCount: strokes,
    frameCount: link.replyFrameCount,
    turnErrors: detectTurnErrors(segments).map(({ kind, lapIndex }) => ({ kind, lapIndex })),
  };
}
