import type { TFunction } from 'i18next';

import type { DistanceUnit, Language, UnitSystem } from '../domain/entities';
import { THIRD_OF_100 } from '../domain/pool';
import { roundHalfUp } from '../domain/rounding';
import {
  convertFromKilograms,
  convertFromMetres,
  getTotalDistanceUnit,
  type LongDistanceUnit,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
  type WeightUnit,
} from '../domain/units';

/** Shown in place of a figure that does not exist, such as the pace of a lap with no time. */
export const MISSING_VALUE = '–';

const MINUTES_PER_HOUR = 60;

/** A figure apart from its unit, so that a screen can set the unit smaller. */
export interface QuantityPart {
  value: string;
  unit: string;
}

export class QuantityFormatter {
  private readonly numberFormats = new Map<number, Intl.NumberFormat>();
  private readonly decimalSeparator: string;

  constructor(
    private readonly t: TFunction,
    private readonly language: Language,
    private readonly units: UnitSystem,
  ) {
    this.decimalSeparator = this.formatNumber(0, 1).charAt(1);
  }

  /** With grouping and exactly `fractionDigits` decimals: "2,000", "16.0". */
  formatNumber(value: number, fractionDigits = 0): string {
    let numberFormat = this.numberFormats.get(fractionDigits);
    if (!numberFormat) {
      numberFormat = new Intl.NumberFormat(this.language, {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      });
      this.numberFormats.set(fractionDigits, numberFormat);
    }
    return numberFormat.format(roundHalfUp(value, fractionDigits));
  }

  /** Without grouping or trailing zeros, as a text field holds it: "2000", "72.5". */
  formatPlainNumber(value: number, maxFractionDigits = 0): string {
    return String(roundHalfUp(value, maxFractionDigits)).replace('.', this.decimalSeparator);
  }

  formatPercent(fraction: number): string {
    return this.t('common.percent', { value: this.formatNumber(fraction * 100) });
  }

  joinParts(parts: QuantityPart[]): string {
    return parts.map(({ value, unit }) => `${value} ${unit}`).join(' ');
  }

  formatDistanceParts(distanceM: number, unit: DistanceUnit | LongDistanceUnit): QuantityPart[] {
    const fractionDigits = unit === 'km' || unit === 'mi' ? 1 : 0;
    return [{ value: this.formatNumber(convertFromMetres(distanceM, unit), fractionDigits), unit }];
  }

  /** "2,000 m" */
  formatDistance(distanceM: number, unit: DistanceUnit | LongDistanceUnit): string {
    return this.joinParts(this.formatDistanceParts(distanceM, unit));
  }

  formatTotalDistanceParts(distanceM: number): QuantityPart[] {
    return this.formatDistanceParts(distanceM, getTotalDistanceUnit(distanceM, this.units));
  }

  /** A sum of swims in the user's units: "6.4 km", "7,000 yd". */
  formatTotalDistance(distanceM: number): string {
    return this.joinParts(this.formatTotalDistanceParts(distanceM));
  }

  formatPoolLengthValue(poolLength: number): string {
    return poolLength === THIRD_OF_100 ? '33⅓' : this.formatPlainNumber(poolLength, 2);
  }

  /** "25 yd", "33⅓ m". The space is non-breaking, because the text appears in sentences. */
  formatPoolLength(poolLength: number, unit: DistanceUnit): string {
    return `${this.formatPoolLengthValue(poolLength)}\u00a0${unit}`;
  }

  formatWeight(weightKg: number, unit: WeightUnit): string {
    return this.joinParts([
      { value: this.formatPlainNumber(convertFromKilograms(weightKg, unit), 1), unit },
    ]);
  }

  formatCaloriesParts(calories: number): QuantityPart[] {
    return [{ value: this.formatNumber(calories), unit: 'kcal' }];
  }

  formatDurationParts(durationS: number): QuantityPart[] {
    const totalMinutes = roundHalfUp(durationS / SECONDS_PER_MINUTE);
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    const hourPart = { value: this.formatNumber(hours), unit: this.t('common.units.hour') };
    const minutePart = { value: String(minutes), unit: this.t('common.units.minute') };

    if (hours === 0) return [minutePart];
    return minutes === 0 ? [hourPart] : [hourPart, minutePart];
  }

  /** To the minute: "2 h 9 min". */
  formatDuration(durationS: number): string {
    const text = this.joinParts(this.formatDurationParts(durationS));
    // Japanese sets no spaces around its own unit words.
    return this.language === 'ja' ? text.replaceAll(' ', '') : text;
  }

  /** To the second: "0:45", "35:30", "1:04:22". */
  formatClockTime(durationS: number): string {
    const totalS = roundHalfUp(durationS);
    const hours = Math.floor(totalS / SECONDS_PER_HOUR);
    const minutes = Math.floor((totalS % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE);
    const seconds = padToTwoDigits(totalS % SECONDS_PER_MINUTE);
    return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
  }

  /** To 0.1 s, always with minutes: "0:58.0", "1:46.5". */
  formatPace(paceS100: number | null): string {
    if (paceS100 === null) return MISSING_VALUE;
    const tenths = roundHalfUp(paceS100 * 10);
    return `${this.formatClockTime(Math.floor(tenths / 10))}${this.decimalSeparator}${tenths % 10}`;
  }

  /** To 0.1 s, with minutes only from one minute: "47.2", "1:12.0". */
  formatLapTime(durationS: number): string {
    return this.formatPace(durationS).replace(/^0:0?/, '');
  }
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
