import { buildGpx } from './gpx';

const START_AT = '2026-09-11T07:05:00.000Z';
const POINT = { ts: '2026-09-11T07:05:10.000Z', lat: 45.9015, lon: 6.149, distanceM: 0 };

it('writes the track as GPX 1.1', () => {
  expect(buildGpx({ startAt: START_AT, track: [POINT] }, 'North buoys')).toBe(
    `<?xml version="1.0" encoding="UTF-8"?>
<gpx xmlns="http://www.topografix.com/GPX/1/1" version="1.1" creator="Lanecall">
  <metadata>
    <time>2026-09-11T07:05:00.000Z</time>
  </metadata>
  <trk>
    <name>North buoys</name>
    <type>swimming</type>
    <trkseg>
      <trkpt lat="45.901500" lon="6.149000">
        <time>2026-09-11T07:05:10.000Z</time>
      </trkpt>
    </trkseg>
  </trk>
</gpx>`,
  );
});

it('writes an empty segment for a swim without a fix', () => {
  expect(buildGpx({ startAt: START_AT, track: [] }, 'North buoys')).toContain('<trkseg/>');
});

it.each([
  [180, '-180.000000'],
  [179.9999996, '-180.000000'],
  [-180, '-180.000000'],
  [1e-7, '0.000000'],
])('writes the longitude %d as %s', (lon, expectedText) => {
  const gpx = buildGpx({ startAt: START_AT, track: [{ ...POINT, lon }] }, 'North buoys');

  expect(gpx).toContain(`lon="${expectedText}"`);
});

it.each([
  ['Out & back <2 km>', 'Out &amp; back &lt;2 km&gt;'],
  ['&amp;', '&amp;amp;'],
  ['North\u0007 buoys\uFFFF', 'North buoys'],
  ['琵琶湖 🏊', '琵琶湖 🏊'],
])('writes the name %j as text', (name, expectedText) => {
  const gpx = buildGpx({ startAt: START_AT, track: [] }, name);

  expect(gpx).toContain(`<name>${expectedText}</name>`);
});
