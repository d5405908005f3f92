import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useAccountData } from '../../context/AccountContext';
import { selectSentConfig } from '../../stores/meter/selectors';

/** Publishing a course does not change the meter's mode, and pool mode gives no navigation cues. */
export function OpenWaterModeBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sentMode = useAccountData((data) => selectSentConfig(data)?.mode);

  if (sentMode === 'open_water') return null;
  return (
    <Banner
      icon="navigate"
      title={t('courses.modeNeeded.title')}
      message={t('courses.modeNeeded.message')}
      action={{
        label: t('courses.modeNeeded.action'),
        onPress: () => navigation.navigate('Configuration'),
      }}
    />
  );
}
