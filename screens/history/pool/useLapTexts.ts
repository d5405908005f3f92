import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../context/FormatterContext';
import type { DistanceUnit } from '../../../domain/entities';
import type { AnalyzedLap } from '../../../domain/laps/poolAnalysis';
import { MISSING_VALUE } from '../../../utils/QuantityFormatter';

type LapField = 'number' | 'style' | 'distance' | 'time' | 'pace' | 'strokes' | 'swolf';

/** A lap's figures as text, under the names that the translations interpolate. */
export function useLapTexts(lap: AnalyzedLap, unit: DistanceUnit): Record<LapField, string> {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  return {
    number: String(lap.lapIndex + 1),
    style: t(`common.styles.${lap.style}`),
    distance: quantities.formatDistance(lap.distanceM, unit),
    time: quantities.formatLapTime(lap.durationS),
    pace: quantities.formatPace(lap.paceS100),
    strokes: quantities.formatNumber(lap.strokes),
    swolf: lap.swolf === null ? MISSING_VALUE : quantities.formatNumber(lap.swolf),
  };
}
