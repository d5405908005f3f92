import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { WorkoutRow } from '../../../components/WorkoutRow';
import { useAccountData } from '../../../context/AccountContext';

const RECENT_SWIM_COUNT = 3;

/** After a sync with nothing new, shows whether the expected swim is already on the phone. */
export function RecentSwims(): ReactNode {
  const { t } = useTranslation();
  const summaries = useAccountData((data) => data.summaries);

  if (summaries.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('sync.recentSwims')} style={styles.header} />
      <RowGroup>
        {summaries.slice(0, RECENT_SWIM_COUNT).map((summary) => (
          <WorkoutRow key={summary.id} summary={summary} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 8, paddingHorizontal: 4 },
});
