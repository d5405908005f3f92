import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { MODE_ICONS } from '../../components/modeIcons';
import { RestorePlaceholder } from '../../components/RestorePlaceholder';
import { useAccountData } from '../../context/AccountContext';
import { useActiveMeter } from '../../context/useMeterStores';
import type { ModeFilter } from '../../domain/statistics/filters';

interface EmptyHistoryProps {
  modeFilter: ModeFilter;
  /** Says what the screen will show once there are swims. */
  message: string;
  onClearFilter: () => void;
}

export function EmptyHistory({ modeFilter, message, onClearFilter }: EmptyHistoryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const meter = useActiveMeter();
  const isRestored = useAccountData(({ pullState }) => pullState.isRestored);

  if (!isRestored) return <RestorePlaceholder />;
  if (modeFilter !== 'all') {
    return (
      <EmptyState
        icon={MODE_ICONS[modeFilter]}
        title={t(`history.noMatch.${modeFilter}`)}
        message={t('history.noMatch.message')}
        action={{ label: t('history.noMatch.showAll'), onPress: onClearFilter }}
      />
    );
  }

  const action: Action = meter
    ? { label: t('history.empty.sync'), icon: 'sync', onPress: () => navigation.navigate('Sync') }
    : {
        label: t('history.empty.pair'),
        icon: 'bluetooth',
        onPress: () => navigation.navigate('PairMeter'),
      };
  return (
    <EmptyState icon="water" title={t('home.steps.sync.title')} message={message} action={action} />
  );
}
