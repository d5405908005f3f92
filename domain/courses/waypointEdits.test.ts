import { buildWaypoints } from '../../test/builders/courseBuilders';

import { applyWaypointEdit, canCloseLoop, findCurrentIndex } from './waypointEdits';

const [FIRST, SECOND, THIRD] = buildWaypoints(3);

describe('applyWaypointEdit', () => {
  it.each([
    { edit: { kind: 'add', coordinate: THIRD }, expected: [FIRST, SECOND, THIRD] },
    { edit: { kind: 'move', index: 1, coordinate: THIRD }, expected: [FIRST, THIRD] },
    { edit: { kind: 'delete', index: 0 }, expected: [SECOND] },
    { edit: { kind: 'reverse' }, expected: [SECOND, FIRST] },
    { edit: { kind: 'close_loop' }, expected: [FIRST, SECOND, FIRST] },
  ])('applies $edit.kind to a copy', ({ edit, expected }) => {
    expect(applyWaypointEdit(Object.freeze([FIRST, SECOND]), edit)).toEqual(expected);
  });

  it.each([
    [0, [THIRD, SECOND, THIRD]],
    [1, [FIRST, THIRD, FIRST]],
    [2, [THIRD, SECOND, THIRD]],
  ])('keeps a loop closed when index %d moves', (index, expected) => {
    const loop = [FIRST, SECOND, FIRST];

    expect(applyWaypointEdit(loop, { kind: 'move', index, coordinate: THIRD })).toEqual(expected);
  });

  it.each([19, 20])('has 20 waypoints after adding to %d', (waypointCount) => {
    const waypoints = applyWaypointEdit(buildWaypoints(waypointCount), {
      kind: 'add',
      coordinate: FIRST,
    });

    expect(waypoints).toHaveLength(20);
  });

  it('rounds a coordinate to six decimals', () => {
    const coordinate = { lat: 45.12345678, lon: 7.0000004 };

    expect(applyWaypointEdit([], { kind: 'add', coordinate })).toEqual([
      { lat: 45.123457, lon: 7 },
    ]);
  });

  it('wraps a longitude beyond the antimeridian', () => {
    const coordinate = { lat: 0, lon: 180.25 };

    expect(applyWaypointEdit([], { kind: 'add', coordinate })).toEqual([{ lat: 0, lon: -179.75 }]);
  });
});

describe('findCurrentIndex', () => {
  it.each([
    ['an earlier waypoint is deleted', [SECOND, THIRD], 0],
    ['the waypoint is deleted', [FIRST, THIRD], -1],
  ])('maps index 1 after %s', (_description, waypoints, expectedIndex) => {
    expect(findCurrentIndex(waypoints, [FIRST, SECOND, THIRD], 1)).toBe(expectedIndex);
  });

  it('distinguishes the finish of a loop from its start', () => {
    const loop = [FIRST, SECOND, FIRST];

    expect(findCurrentIndex(loop, loop, 2)).toBe(2);
  });
});

describe('canCloseLoop', () => {
  it.each([
    ['no waypoints', []],
    ['one waypoint', [FIRST]],
    ['a loop', [FIRST, SECOND, { ...FIRST }]],
    ['20 waypoints', buildWaypoints(20)],
  ])('is false for %s', (_description, waypoints) => {
    expect(canCloseLoop(waypoints)).toBe(false);
  });
});
