import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { useFormatters } from '../../../context/FormatterContext';
import {
  COORDINATE_FRACTION_DIGITS,
  LATITUDE_LIMITS,
  LONGITUDE_LIMITS,
} from '../../../domain/courses/limits';
import type { Coordinate } from '../../../domain/entities';
import { createFormResolver } from '../../../utils/createFormResolver';

/** The numeric keypads of iOS have no minus sign. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface WaypointSheetProps {
  number: number;
  /** Absent for a new waypoint. */
  coordinate?: Coordinate;
  onChange: (coordinate: Coordinate) => void;
  onDelete?: () => void;
  onClose: () => void;
}

export function WaypointSheet({
  number,
  coordinate,
  onChange,
  onDelete,
  onClose,
}: WaypointSheetProps): ReactNode {
  const { t } = useTranslation();
  const { inputSchemas, quantities } = useFormatters();

  function formatDegrees(degrees: number | undefined): string {
    if (degrees === undefined) return '';
    return quantities.formatPlainNumber(degrees, COORDINATE_FRACTION_DIGITS);
  }

  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: { lat: formatDegrees(coordinate?.lat), lon: formatDegrees(coordinate?.lon) },
    resolver: createFormResolver(
      v.object({
        lat: inputSchemas.createNumberSchema(LATITUDE_LIMITS),
        lon: inputSchemas.createNumberSchema(LONGITUDE_LIMITS),
      }),
    ),
  });

  const submitCoordinate = handleSubmit((values) => {
    if (formState.isDirty) onChange(values);
    onClose();
  });

  return (
    <BottomSheet
      title={t('courses.waypoints.name', { number })}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          {onDelete && (
            <Button
              variant="secondary"
              icon="trash-outline"
              label={t('common.delete')}
              onPress={onDelete}
            />
          )}
          <Button label={t('common.done')} onPress={submitCoordinate} style={styles.submitButton} />
        </View>
      }
    >
      <TextField
        control={control}
        name="lat"
        label={t('courses.waypoints.latitude')}
        hint={t('courses.waypoints.latitudeHint')}
        autoCorrect={false}
        autoFocus={!coordinate}
        keyboardType={SIGNED_KEYBOARD_TYPE}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('lon')}
      />
      <TextField
        control={control}
        name="lon"
        label={t('courses.waypoints.longitude')}
        hint={t('courses.waypoints.longitudeHint')}
        autoCorrect={false}
        keyboardType={SIGNED_KEYBOARD_TYPE}
        returnKeyType="done"
        onSubmitEditing={() => submitCoordinate()}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  submitButton: { flex: 1 },
});
