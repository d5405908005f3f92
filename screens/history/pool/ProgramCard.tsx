import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useAccountData } from '../../../context/AccountContext';
import type { AnalyzedSet } from '../../../domain/laps/poolAnalysis';

interface ProgramCardProps {
  programId: string;
  sets: AnalyzedSet[];
}

/** The targets come from the recording, so they hold after the program is edited or deleted. */
export function ProgramCard({ programId, sets }: ProgramCardProps): ReactNode {
  const { t } = useTranslation();
  const name = useAccountData(({ programs }) => programs[programId]?.name);
  const targets = sets.flatMap((set) => set.target ?? []);
  const metCount = targets.filter((target) => target.differenceS <= 0).length;
  const subtitle =
    targets.length > 0
      ? t('workout.program.targetsMet', { metCount, count: targets.length })
      : t('workout.program.noTargets');

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="list" />}
        title={name ?? t('workout.program.unknown')}
        subtitle={subtitle}
      />
    </RowGroup>
  );
}
