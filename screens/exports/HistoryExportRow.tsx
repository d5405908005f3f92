import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createCsvLocale } from './createCsvLocale';
import { Spinner } from './Spinner';
import { useBusyAction } from './useBusyAction';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useAccount, useAccountData, useSettings } from '../../context/AccountContext';
import { useFormatters } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../context/TodayContext';
import { getHistoryFileMetadata } from '../../domain/exports/fileMetadata';
import { buildHistoryCsv } from '../../domain/exports/historyCsv';

/** Disabled during a restore, when the file would silently lack swims. */
export function HistoryExportRow(): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const { database } = useAccount();
  const { shareFile } = useServices();
  const settings = useSettings();
  const today = useToday();
  const swimCount = useAccountData(({ summaries }) => summaries.length);
  const isRestored = useAccountData(({ pullState }) => pullState.isRestored);
  const { isBusy, runAction } = useBusyAction();

  function shareHistory(): Promise<void> {
    const { summaries, programs, courses } = database.cache.getState();
    const content = buildHistoryCsv({ summaries, programs, courses, settings }, createCsvLocale(t));
    return shareFile({ ...getHistoryFileMetadata(today), content });
  }

  function getSubtitle(): string {
    if (!isRestored) return t('exports.history.restoring');
    if (swimCount === 0) return t('exports.history.empty');
    const formattedCount = quantities.formatNumber(swimCount);
    return t('exports.history.contents', { count: swimCount, formattedCount });
  }

  return (
    <ListRow
      icon="grid-outline"
      title={t('exports.history.action')}
      subtitle={getSubtitle()}
      trailing={isBusy ? <Spinner /> : <Icon name="share-outline" color="textSecondary" />}
      isDisabled={isBusy || !isRestored || swimCount === 0}
      onPress={() => runAction(shareHistory)}
    />
  );
}
