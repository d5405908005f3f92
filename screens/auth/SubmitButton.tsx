import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SIZES } from '../../context/theme';

import type { RequestState } from './useRequestForm';

interface SubmitButtonProps {
  label: string;
  request: RequestState;
  variant?: 'primary' | 'destructive';
}

/** A form's main button, under the reason why its last request failed. */
export function SubmitButton({ label, request, variant }: SubmitButtonProps): ReactNode {
  const { t } = useTranslation();
  const { failure, isSubmitting, submitForm } = request;

  return (
    <View style={styles.container}>
      {failure && (
        <Banner
          icon={failure === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
          title={t(`common.errors.${failure}.title`)}
          message={t(`common.errors.${failure}.message`)}
        />
      )}
      <Button label={label} variant={variant} isBusy={isSubmitting} onPress={submitForm} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SIZES.gap, paddingTop: 8 },
});
