import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useBusyAction } from '../../components/useBusyAction';
import { useAccount, useAccountData, useSettings } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../context/TodayContext';
import { getHistoryFileMetadata } from '../../domain/exports/fileMetadata';
import { generateHistoryCsv } from '../../domain/exports/historyCsv';

import { createCsvLocale } from './createCsvLocale';
import { Spinner } from './Spinner';

export function HistoryExportRow(): ReactNode {
  const { t } = useTranslation();
  const { database } = useAccount();
  const { shareFile } = useServices();
  const settings = useSettings();
  const today = useToday();
  const swimCount = useAccountData(({ summaries }) => summaries.length);
  const isRestored = useAccountData(({ pullState }) => pullState.isRestored);
  const { isBusy, runAction } = useBusyAction();

  async function shareHistory(): Promise<void> {
    const history = { ...database.cache.getState(), settings };
    let content = '';
    for (const part of generateHistoryCsv(history, createCsvLocale(t))) {
      content += part;
      // Frees the JavaScript thread for rendering and touches.
      await new Promise(requestAnimationFrame);
    }
    await shareFile({ ...getHistoryFileMetadata(today), content });
  }

  const rowProps = { icon: 'document-text-outline', title: t('exports.history.action') } as const;
  // During a restore, the file would silently lack swims.
  if (!isRestored) return <ListRow {...rowProps} subtitle={t('exports.history.restoring')} />;
  if (swimCount === 0) return <ListRow {...rowProps} subtitle={t('exports.history.empty')} />;

  return (
    <ListRow
      {...rowProps}
      subtitle={t('exports.history.contents', { count: swimCount })}
      trailing={isBusy ? <Spinner /> : <Icon name="share-outline" color="textSecondary" />}
      isDisabled={isBusy}
      onPress={() => runAction(shareHistory)}
    />
  );
}
