import { createProjection } from './projection';

const SIZE = { width: 400, height: 200 };

function buildProjection(lat: number, lon: number) {
  return createProjection({ center: { lat, lon }, latSpan: 2, lonSpan: 2 }, SIZE);
}

describe('createProjection', () => {
  it('fits the region to the shorter side, with north up', () => {
    expect(buildProjection(0, 0).convertToPoint({ lat: 1, lon: 1 })).toEqual({ x: 300, y: 0 });
  });

  it('halves a degree of longitude at latitude 60', () => {
    expect(buildProjection(60, 0).convertToPoint({ lat: 60, lon: 1 }).x).toBeCloseTo(250);
  });

  it('projects a coordinate beyond the antimeridian next to the centre', () => {
    expect(buildProjection(0, 179.5).convertToPoint({ lat: 0, lon: -179.5 })).toEqual({
      x: 300,
      y: 100,
    });
  });

  it('wraps the longitude of a point beyond the antimeridian', () => {
    expect(buildProjection(0, 179.5).convertToCoordinate({ x: 300, y: 0 })).toEqual({
      lat: 1,
      lon: -179.5,
    });
  });
});
