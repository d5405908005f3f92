import { pairs } from 'd3-array';

import type { Coordinate, DistanceUnit, Language } from '../../domain/entities';
import { calculateDistanceM, RADIANS_PER_DEGREE } from '../../domain/geo';
import { wrapLongitude } from '../../domain/map/longitude';
import { convertFromMetres } from '../../domain/units';
import { createI18n } from '../../utils/i18n';

const FULL_CIRCLE_DEGREES = 360;
const MIN_TURN_DEGREES = 20;

interface Phrases {
  start: string;
  left: string;
  right: string;
  straight: string;
  finish: string;
  formatLeg: (waypointNumber: number, distance: string, bearing: number) => string;
}

/** Only the meter speaks these, so they are not among the app's translations. */
const PHRASES: Record<Language, Phrases> = {
  en: {
    start: 'Start.',
    left: 'Turn left.',
    right: 'Turn right.',
    straight: 'Straight on.',
    finish: 'Course complete.',
    formatLeg: (number, distance, bearing) =>
      `Waypoint ${number} in ${distance}, bearing ${bearing} degrees.`,
  },
  ja: {
    start: 'スタート。',
    left: '左へ。',
    right: '右へ。',
    straight: 'そのまま直進。',
    finish: 'ゴールです。',
    formatLeg: (number, distance, bearing) =>
      `ポイント${number}まで${distance}、方位${bearing}度。`,
  },
  es: {
    start: 'Salida.',
    left: 'Gira a la izquierda.',
    right: 'Gira a la derecha.',
    straight: 'Sigue recto.',
    finish: 'Recorrido completado.',
    formatLeg: (number, distance, bearing) =>
      `Punto ${number} a ${distance}, rumbo ${bearing} grados.`,
  },
};

/** What the meter says at each of `waypoints`. */
export function formatNavigationCues(
  waypoints: Coordinate[],
  language: Language,
  unit: DistanceUnit,
): string[] {
  const { t } = createI18n(language);
  const phrases = PHRASES[language];
  const legs = pairs(waypoints, (from, to) => ({
    bearing: calculateBearing(from, to),
    distance: Math.round(convertFromMetres(calculateDistanceM(from, to), unit)),
  }));

  const legCues = legs.map(({ bearing, distance }, legIndex) => {
    const previousLeg = legs[legIndex - 1];
    const turn = previousLeg ? classifyTurn(previousLeg.bearing, bearing) : 'start';
    const spokenDistance = t(`programs.cues.distance.${unit}`, { distance });
    return `${phrases[turn]} ${phrases.formatLeg(legIndex + 2, spokenDistance, bearing)}`;
  });
  return [...legCues, phrases.finish];
}

/** Whole degrees clockwise from north. A leg is short enough to treat the Earth as flat. */
function calculateBearing(from: Coordinate, to: Coordinate): number {
  const eastDegrees = wrapLongitude(to.lon - from.lon) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  const degrees = Math.round(Math.atan2(eastDegrees, to.lat - from.lat) / RADIANS_PER_DEGREE);
  return (degrees + FULL_CIRCLE_DEGREES) % FULL_CIRCLE_DEGREES;
}

function classifyTurn(fromBearing: number, toBearing: number): 'left' | 'right' | 'straight' {
  const turnDegrees = wrapLongitude(toBearing - fromBearing);
  if (Math.abs(turnDegrees) < MIN_TURN_DEGREES) return 'straight';
  return turnDegrees < 0 ? 'left' : 'right';
}
