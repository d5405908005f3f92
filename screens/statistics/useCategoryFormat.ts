import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/FormatterContext';
import type { Category, Venue } from '../../domain/statistics/categories';

interface CategoryFormat {
  /** "25 m" or "Open water" */
  formatVenue: (venue: Venue) => string;
  /** "Free · 25 m" */
  formatCategory: (category: Category) => string;
}

export function useCategoryFormat(): CategoryFormat {
  const { t } = useTranslation();
  const { quantities } = useFormatters();

  function formatVenue(venue: Venue): string {
    if (venue === 'open_water') return t('common.modes.open_water');
    return quantities.formatPoolLength(venue.poolLength, venue.poolUnit);
  }

  return {
    formatVenue,
    formatCategory: ({ style, venue }) =>
      `${t(`common.stylesShort.${style}`)} · ${formatVenue(venue)}`,
  };
}
