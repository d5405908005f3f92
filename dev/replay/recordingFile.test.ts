import { parseRecordingFile } from './recordingFile';

function parseStartTs(startAt: string) {
  return parseRecordingFile(JSON.stringify({ mode: 'open_water', startAt, track: [] })).startTs;
}

it('applies the UTC offset of startAt', () => {
  expect(parseStartTs('1970-01-02T00:00:00+09:00')).toBe(54_000);
});

it.each(['2026-02-31T10:00:00Z', '2026-01-01T10:00:00+01', '2026-01-01T10:00:00'])(
  'rejects the startAt %s',
  (startAt) => {
    expect(() => parseStartTs(startAt)).toThrow('startAt');
  },
);
