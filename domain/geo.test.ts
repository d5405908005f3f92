import { calculateDistanceM } from './geo';

it('measures one degree of latitude as 111,195 m', () => {
  expect(calculateDistanceM({ lat: 45, lon: 7 }, { lat: 46, lon: 7 })).toBeCloseTo(111_195, 0);
});

it('measures the shorter arc across the antimeridian', () => {
  const distanceM = calculateDistanceM({ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 });

  expect(distanceM).toBeCloseTo(222.4, 1);
});
