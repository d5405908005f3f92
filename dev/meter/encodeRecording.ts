import type { Segment, Style } from '../../domain/entities';
import { MS_PER_SECOND } from '../../domain/units';
import type { OpenWaterRecording, PoolRecording, Recording } from '../../domain/workouts/recording';
import { SEGMENT_CODES, STYLES_BY_CODE } from '../../services/meter/recordingSchema';

/** The firmware's reply to `get`, as JSON text. */
export function encodeRecording(recording: Recording): string {
  const fields =
    recording.mode === 'pool' ? encodePoolFields(recording) : encodeOpenWaterFields(recording);
  return JSON.stringify({ ok: true, id: recording.startTs, endTs: recording.endTs, ...fields });
}

function encodePoolFields({ poolLength, poolUnit, programId, segments }: PoolRecording): object {
  return {
    poolLength,
    poolUnit,
    programId: programId ?? undefined,
    segments: segments.map(encodeSegment),
  };
}

function encodeOpenWaterFields(recording: OpenWaterRecording): object {
  const { polyline, timeDeltaRuns } = recording.encodedTrack;
  return {
    durationS: recording.durationS,
    style: encodeStyle(recording.style),
    courseId: recording.courseId ?? undefined,
    pts: polyline,
    dt: timeDeltaRuns.map(([deltaS, count]) => (count === 1 ? deltaS : [deltaS, count])),
  };
}

function encodeSegment(segment: Segment): unknown[] {
  if (segment.kind === 'rest') {
    return [SEGMENT_CODES.rest, segment.programStepIndex, encodeDuration(segment.durationS)];
  }
  const laps = segment.laps.map(({ style, durationS, strokes, lengths }) => [
    encodeStyle(style),
    encodeDuration(durationS),
    strokes,
    ...(lengths === 1 ? [] : [lengths]),
  ]);
  return [SEGMENT_CODES.set, segment.programStepIndex, segment.targetPaceS100, laps];
}

function encodeStyle(style: Style): number {
  return STYLES_BY_CODE.indexOf(style);
}

function encodeDuration(durationS: number): number {
  return Math.round(durationS * MS_PER_SECOND);
}
