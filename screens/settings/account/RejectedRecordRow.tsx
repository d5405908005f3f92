import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupMark } from '../../../components/BackupMark';
import { Divider } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { useAccountData } from '../../../context/AccountContext';
import { useFormatters } from '../../../context/FormatterContext';
import type { AccountData, RecordReference } from '../../../services/storage/AccountData';
import type { DateFormatter } from '../../../utils/DateFormatter';

export function RejectedRecordRow({ kind, id }: RecordReference): ReactNode {
  const { t } = useTranslation();
  const { dates } = useFormatters();
  const name = useAccountData((data) => getRecordName(data, { kind, id }, dates));

  return (
    <>
      <Divider />
      <ListRow
        title={t(`backup.kinds.${kind}`)}
        value={name}
        trailing={<BackupMark kind={kind} id={id} />}
      />
    </>
  );
}

function getRecordName(
  data: AccountData,
  { kind, id }: RecordReference,
  dates: DateFormatter,
): string | undefined {
  if (kind === 'programs' || kind === 'courses' || kind === 'meters') return data[kind][id]?.name;
  if (kind !== 'workouts') return undefined;

  const summary = data.summaries.find((candidate) => candidate.id === id);
  return summary && dates.formatRelativeDay(summary.localDay);
}
