import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useConnection } from '../../../context/useMeterStores';
import type { ScreenProps } from '../../../navigation/routes';

/** Each next step replaces the pairing screen, so that Back does not return to it. */
export function PairedActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'PairMeter'>['navigation']>();
  const newWorkoutCount = useConnection((state) => state.newWorkoutCount);

  return (
    <>
      {newWorkoutCount > 0 && (
        <Button
          icon="sync"
          label={t('meter.pairing.sync', { count: newWorkoutCount })}
          onPress={() => navigation.replace('Sync')}
        />
      )}
      <Button
        variant={newWorkoutCount > 0 ? 'secondary' : 'primary'}
        icon="options-outline"
        label={t('meter.pairing.configure')}
        onPress={() => navigation.replace('Configuration')}
      />
      <Button variant="plain" label={t('common.done')} onPress={navigation.goBack} />
    </>
  );
}
