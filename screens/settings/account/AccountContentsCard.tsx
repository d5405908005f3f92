import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { StatGrid } from '../../../components/StatGrid';
import { Text } from '../../../components/Text';
import { useAccount, useAccountData } from '../../../context/AccountContext';
import { useFormatters } from '../../../context/FormatterContext';
import { isTombstone, type RecordVersion } from '../../../domain/versions';

/** What deleting the account erases. */
export function AccountContentsCard(): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const { user } = useAccount();
  const isRestored = useAccountData(({ pullState }) => pullState.isRestored);
  const swimCount = useAccountData(({ summaries }) => summaries.length);
  const programCount = useAccountData(({ programs }) => countLiveRecords(programs));
  const courseCount = useAccountData(({ courses }) => countLiveRecords(courses));

  /** Until the restore has finished, the server may hold more than this phone. */
  function formatCount(count: number): string {
    return quantities.formatNumber(count) + (isRestored ? '' : '+');
  }

  return (
    <Card>
      <Text variant="label">{user.email}</Text>
      <StatGrid
        stats={[
          {
            label: t('account.deleteAccount.swims', { count: swimCount }),
            value: formatCount(swimCount),
          },
          {
            label: t('account.deleteAccount.programs', { count: programCount }),
            value: formatCount(programCount),
          },
          {
            label: t('account.deleteAccount.courses', { count: courseCount }),
            value: formatCount(courseCount),
          },
        ]}
      />
      <Divider />
      <Text variant="caption" color="textSecondary">
        {t('account.deleteAccount.notAffected')}
      </Text>
    </Card>
  );
}

function countLiveRecords(recordsById: Record<string, RecordVersion>): number {
  return Object.values(recordsById).filter((record) => !isTombstone(record)).length;
}
