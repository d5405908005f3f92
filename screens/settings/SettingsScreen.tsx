import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { ExportsSection } from '../exports/ExportsSection';

import { AccountSection } from './account/AccountSection';
import { BackupCard } from './account/BackupCard';
import { DisplaySection } from './DisplaySection';
import { MeterSection } from './MeterSection';
import { ProfileCard } from './ProfileCard';
import { TrainingSection } from './TrainingSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen header={<TabHeader icon="settings" title={t('common.tabs.Settings')} />}>
      <ProfileCard />
      <BackupCard />
      <MeterSection />
      <TrainingSection />
      <DisplaySection />
      <ExportsSection />
      <AccountSection />
    </Screen>
  );
}
