import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { RowGroup } from '../../../components/RowGroup';
import type { Stat } from '../../../components/StatGrid';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../context/FormatterContext';
import type { Workout } from '../../../domain/entities';

import { type FigureName, useWorkoutFigures } from './useWorkoutFigures';

interface TotalsPreviewProps {
  before: Workout;
  after: Workout;
  figureNames: FigureName[];
}

export function TotalsPreview({ before, after, figureNames }: TotalsPreviewProps): ReactNode {
  const figuresBefore = useWorkoutFigures(before);
  const figuresAfter = useWorkoutFigures(after);

  return (
    <RowGroup>
      {figureNames.map((name) => (
        <FigureChange key={name} before={figuresBefore[name]} after={figuresAfter[name]} />
      ))}
    </RowGroup>
  );
}

function FigureChange({ before, after }: { before: Stat; after: Stat }): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const { label } = before;
  const [oldValue, newValue] = [before.value, after.value].map((value) =>
    typeof value === 'string' ? value : quantities.joinParts(value),
  );
  const isChanged = oldValue !== newValue;
  const description = isChanged
    ? t('workout.preview.changed', { label, oldValue, newValue })
    : t('workout.preview.unchanged', { label, oldValue });

  return (
    <View accessible role="group" aria-label={description} style={styles.row}>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <View style={styles.values}>
        {isChanged && (
          <>
            <Text isTabular color="textSecondary">
              {oldValue}
            </Text>
            <Icon name="arrow-forward" size={15} color="textSecondary" />
          </>
        )}
        <Text isTabular variant="label" color={isChanged ? 'accent' : 'textPrimary'}>
          {newValue}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingVertical: 11,
  },
  label: { flexGrow: 1 },
  values: {
    alignItems: 'center',
    columnGap: 6,
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
  },
});
