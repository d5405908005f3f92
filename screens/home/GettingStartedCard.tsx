import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useAccountData } from '../../context/AccountContext';
import { useActiveMeter } from '../../context/useMeterStores';
import { selectSentConfig } from '../../stores/meter/selectors';

export function GettingStartedCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const meter = useActiveMeter();
  const isConfigured = useAccountData((data) => selectSentConfig(data) !== undefined);

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={isConfigured ? 'checkmark-circle' : 'options-outline'} />}
        title={t('home.steps.configure.title')}
        subtitle={t(`home.steps.configure.${isConfigured ? 'done' : 'subtitle'}`)}
        onPress={meter && (() => navigation.navigate('Configuration'))}
      />
      <ListRow
        leading={<IconTile icon="volume-high" />}
        title={t('home.steps.swim.title')}
        subtitle={t('home.steps.swim.subtitle')}
      />
      <ListRow
        leading={<IconTile icon="sync" />}
        title={t('home.steps.sync.title')}
        subtitle={t('home.steps.sync.subtitle')}
      />
    </RowGroup>
  );
}
