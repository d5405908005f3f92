import { fitRegion } from './region';

const EXACT_FIT = { scale: 1, minSpanM: 0 };

describe('fitRegion', () => {
  it('returns null for no coordinates', () => {
    expect(fitRegion([], EXACT_FIT)).toBeNull();
  });

  it('scales the bounding box about its centre', () => {
    const region = fitRegion(
      [
        { lat: 45, lon: 10 },
        { lat: 46, lon: 7 },
      ],
      { scale: 2, minSpanM: 0 },
    );

    expect(region).toEqual({ center: { lat: 45.5, lon: 8.5 }, latSpan: 2, lonSpan: 6 });
  });

  it.each([
    [179, -177],
    [-177, 179],
  ])('spans the antimeridian from longitude %d to %d', (firstLon, secondLon) => {
    const region = fitRegion(
      [
        { lat: 0, lon: firstLon },
        { lat: 0, lon: secondLon },
      ],
      EXACT_FIT,
    );

    expect(region).toMatchObject({ center: { lon: -179 }, lonSpan: 4 });
  });

  it('gives a single coordinate the minimum span in both directions', () => {
    const region = fitRegion([{ lat: 60, lon: 7 }], { scale: 1, minSpanM: 111_195 });

    expect(region).toMatchObject({ latSpan: expect.closeTo(1), lonSpan: expect.closeTo(2) });
  });
});
