import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useAccount, useAccountData, useSettings } from '../../context/AccountContext';
import { useFormatters } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../context/TodayContext';
import { getHistoryFileMetadata } from '../../domain/exports/fileMetadata';
import { buildHistoryCsv } from '../../domain/exports/historyCsv';

import { createCsvLocale } from './createCsvLocale';
import { Spinner } from './Spinner';
import { useBusyAction } from './useBusyAction';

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

  async function shareHistory(): Promise<void> {
    // Lets the spinner render before a long history occupies the JavaScript thread.
    await new Promise(requestAnimationFrame);
    const { summaries, programs, courses } = database.cache.getState();
    const content = buildHistoryCsv({ summaries, programs, courses, settings }, createCsvLocale(t));
    await shareFile({ ...getHistoryFileMetadata(today), content });
  }

  const rowProps = { icon: 'document-text-outline', title: t('exports.history.action') } as const;
  // During a restore, the file would silently lack swims.
  if (!isRestored) return <ListRow {...rowProps} subtitle={t('exports.history.restoring')} />;
  if (swimCount === 0) return <ListRow {...rowProps} subtitle={t('exports.history.empty')} />;

  return (
    <ListRow
      {...rowProps}
      subtitle={t('exports.history.contents', {
        count: swimCount,
        formattedCount: quantities.formatNumber(swimCount),
      })}
      trailing={isBusy ? <Spinner /> : <Icon name="share-outline" color="textSecondary" />}
      isDisabled={isBusy}
      onPress={() => runAction(shareHistory)}
    />
  );
}
