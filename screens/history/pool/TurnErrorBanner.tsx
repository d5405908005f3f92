import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import type { PoolAnalysis } from '../../../domain/laps/poolAnalysis';
import type { TurnError } from '../../../domain/laps/turnErrors';

import { describeTurnError } from './describeTurnError';

interface TurnErrorBannerProps {
  analysis: PoolAnalysis;
  onReview: (turnError: TurnError) => void;
}

/** Offers the first suggested fix. The next one appears once it is applied or dismissed. */
export function TurnErrorBanner({ analysis, onReview }: TurnErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  const [turnError, ...laterErrors] = analysis.turnErrors;
  if (!turnError) return null;

  const { title, message } = describeTurnError(turnError, analysis.laps, t);
  const remainder = t('workout.turnErrors.more', { remainingCount: laterErrors.length });
  return (
    <Banner
      icon="sparkles"
      title={title}
      message={laterErrors.length > 0 ? `${message}\n${remainder}` : message}
      action={{ label: t('workout.turnErrors.review'), onPress: () => onReview(turnError) }}
    />
  );
}
