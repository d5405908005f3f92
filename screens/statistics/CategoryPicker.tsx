import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { InlineButton } from '../../components/InlineButton';
import { Text } from '../../components/Text';
import {
  type Category,
  filterByVenue,
  findMainStyle,
  isSameVenue,
  listStyles,
  listVenues,
  type Venue,
} from '../../domain/statistics/categories';
import type { WorkoutSummary } from '../../domain/workouts/summary';

import { useCategoryFormat } from './useCategoryFormat';

interface CategoryPickerProps {
  summaries: WorkoutSummary[];
  category: Category;
  onChange: (category: Category) => void;
}

/** Shows the style and pool that a card covers, and opens a sheet that changes them. */
export function CategoryPicker(props: CategoryPickerProps): ReactNode {
  const { formatCategory } = useCategoryFormat();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <InlineButton
        label={formatCategory(props.category)}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CategorySheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function CategorySheet({
  summaries,
  category,
  onChange,
  onClose,
}: CategoryPickerProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatVenue } = useCategoryFormat();

  function selectVenue(venue: Venue): void {
    const hasStyle = listStyles(filterByVenue(summaries, venue)).includes(category.style);
    onChange({ venue, style: hasStyle ? category.style : findMainStyle(summaries, venue) });
  }

  return (
    <BottomSheet
      title={t('statistics.category.title')}
      subtitle={t('statistics.category.subtitle')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Text variant="label" style={styles.label}>
        {t('statistics.category.venue')}
      </Text>
      <ChipGroup label={t('statistics.category.venue')}>
        {listVenues(summaries).map((venue) => (
          <Chip
            key={formatVenue(venue)}
            label={formatVenue(venue)}
            isSelected={isSameVenue(venue, category.venue)}
            onPress={() => selectVenue(venue)}
          />
        ))}
      </ChipGroup>
      <Text variant="label" style={styles.label}>
        {t('common.figures.style')}
      </Text>
      <ChipGroup label={t('common.figures.style')}>
        {listStyles(filterByVenue(summaries, category.venue)).map((style) => (
          <Chip
            key={style}
            label={t(`common.styles.${style}`)}
            isSelected={style === category.style}
            onPress={() => onChange({ ...category, style })}
          />
        ))}
      </ChipGroup>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 4, paddingHorizontal: 4 },
});
