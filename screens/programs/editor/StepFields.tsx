import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInputProps, View } from 'react-native';
import * as v from 'valibot';

import { FieldMessage } from '../../../components/FieldMessage';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useFormatters } from '../../../context/FormatterContext';
import { SIZES } from '../../../context/theme';
import type { DistanceUnit } from '../../../domain/entities';
import { DISTANCE_LIMITS } from '../../../domain/programs/limits';
import { usePoolFit } from '../usePoolFit';

import { KindField, StyleField, TargetField } from './StepChoiceFields';
import type { StepControl } from './stepForm';

/** No numeric keypad has a colon. These layouts have digits and punctuation, and no suggestions. */
const TIME_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

const KEYBOARD_TYPES = {
  repeats: 'number-pad',
  distance: 'number-pad',
  duration: TIME_KEYBOARD_TYPE,
  pace: TIME_KEYBOARD_TYPE,
  rest: TIME_KEYBOARD_TYPE,
} as const satisfies Record<string, TextInputProps['keyboardType']>;

interface StepFieldsProps {
  control: StepControl;
  unit: DistanceUnit;
}

export function StepFields({ control, unit }: StepFieldsProps): ReactNode {
  const { t } = useTranslation();
  const kind = useWatch({ control, name: 'kind' });

  return (
    <>
      <KindField control={control} />
      {kind === 'rest' ? (
        <View style={styles.row}>
          <NumericField control={control} name="duration" unit={t('programs.form.timeUnit')} />
        </View>
      ) : (
        <SwimFields control={control} unit={unit} />
      )}
    </>
  );
}

/** The style comes last, so that all typed fields stay above the keyboard. */
function SwimFields({ control, unit }: StepFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { inputSchemas } = useFormatters();
  const [target, distanceText] = useWatch({ control, name: ['target', 'distance'] });
  const distance = v.safeParse(inputSchemas.createNumberSchema(DISTANCE_LIMITS), distanceText);
  const poolFit = usePoolFit(
    target === 'distance' && distance.success ? distance.output : undefined,
    unit,
  );
  const timeUnit = t('programs.form.timeUnit');

  return (
    <>
      <TargetField control={control} />
      <View style={styles.rowWithNote}>
        <View style={styles.row}>
          <NumericField control={control} name="repeats" unit="×" />
          {target === 'distance' && <NumericField control={control} name="distance" unit={unit} />}
          {target === 'time' && <NumericField control={control} name="duration" unit={timeUnit} />}
        </View>
        {poolFit?.kind === 'partial_length' && (
          <FieldMessage tone="warning" message={poolFit.message} />
        )}
        {poolFit?.kind === 'whole_lengths' && (
          <Text variant="caption" color="textSecondary" align="right" style={styles.note}>
            {poolFit.message}
          </Text>
        )}
      </View>
      <View style={styles.row}>
        <NumericField isOptional control={control} name="pace" unit="/100" />
        <NumericField isOptional control={control} name="rest" unit={timeUnit} />
      </View>
      <StyleField control={control} />
    </>
  );
}

interface NumericFieldProps {
  control: StepControl;
  name: keyof typeof KEYBOARD_TYPES;
  unit: string;
  isOptional?: boolean;
}

function NumericField({ control, name, unit, isOptional }: NumericFieldProps): ReactNode {
  const { t } = useTranslation();

  return (
    <TextField
      control={control}
      name={name}
      label={t(`programs.form.${name}`)}
      unit={unit}
      placeholder={isOptional ? t('programs.form.none') : undefined}
      autoCorrect={false}
      selectTextOnFocus
      keyboardType={KEYBOARD_TYPES[name]}
      returnKeyType="done"
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SIZES.gap },
  field: { flex: 1 },
  rowWithNote: { gap: 6 },
  note: { paddingHorizontal: 4 },
});
