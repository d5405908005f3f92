import type { EncodedTrack, Segment, Style } from '../../domain/entities';
import { MS_PER_SECOND } from '../../domain/units';
import type { Recording } from '../../domain/workouts/recording';
import { SEGMENT_CODES, STYLES_BY_CODE } from '../../services/meter/recordingSchema';

/** The firmware's reply to `get`, as JSON text. */
export function encodeRecording(recording: Recording): string {
  const { startTs, ...fields } = recording;
  const encodedFields =
    recording.mode === 'pool'
      ? { segments: recording.segments.map(encodeSegment) }
      : { style: encodeStyle(recording.style), encodedTrack: compactTrack(recording.encodedTrack) };
  return JSON.stringify({ ok: true, id: startTs, ...fields, ...encodedFields });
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

function compactTrack({ polyline, timeDeltaRuns }: EncodedTrack): object {
  const runs = timeDeltaRuns.map(([deltaS, count]) => (count === 1 ? deltaS : [deltaS, count]));
  return { polyline, timeDeltaRuns: runs };
}

function encodeStyle(style: Style): number {
  return STYLES_BY_CODE.indexOf(style);
}

function encodeDuration(durationS: number): number {
  return Math.round(durationS * MS_PER_SECOND);
}
