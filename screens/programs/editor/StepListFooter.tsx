import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FieldMessage } from '../../../components/FieldMessage';
import { SIZES } from '../../../context/theme';
import { MAX_STEP_COUNT } from '../../../domain/programs/limits';
import type { ProgramContent } from '../../../domain/programs/steps';
import { ListenButton } from '../ListenButton';

interface StepListFooterProps {
  program: ProgramContent;
  onAddStep: () => void;
}

export function StepListFooter({ program, onAddStep }: StepListFooterProps): ReactNode {
  const { t } = useTranslation();
  const isFull = program.steps.length >= MAX_STEP_COUNT;

  if (program.steps.length === 0) {
    return (
      <EmptyState
        icon="stopwatch"
        title={t('programs.editor.empty.title')}
        message={t('programs.editor.empty.message')}
      />
    );
  }
  return (
    <View style={styles.container}>
      {isFull && (
        <FieldMessage
          tone="warning"
          message={t('programs.editor.limit', { max: MAX_STEP_COUNT })}
        />
      )}
      <View style={styles.buttons}>
        <Button
          isCompact
          variant="secondary"
          icon="add"
          label={t('programs.editor.addStep')}
          isDisabled={isFull}
          onPress={onAddStep}
          style={styles.button}
        />
        <ListenButton program={program} style={styles.button} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SIZES.gap },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
