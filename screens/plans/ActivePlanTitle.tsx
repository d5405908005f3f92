import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DotLabel } from '../../components/DotLabel';
import { Text } from '../../components/Text';
import { useAccountData } from '../../context/AccountContext';
import type { Plan } from '../../domain/plans';
import { selectTransferStatus } from '../../stores/meter/selectors';

interface ActivePlanTitleProps {
  kind: 'program' | 'course';
  plan: Plan;
}

/** The name of the plan that the meter follows, and whether the meter has its latest version. */
export function ActivePlanTitle({ kind, plan }: ActivePlanTitleProps): ReactNode {
  const { t } = useTranslation();
  const status = useAccountData((data) => selectTransferStatus(data, kind, plan.id).kind);

  return (
    <>
      {status === 'changed' ? (
        <DotLabel dotColor="warning" label={t(`${kind}s.active.outdated`)} />
      ) : (
        <DotLabel dotColor="success" label={t(`${kind}s.active.title`)} />
      )}
      <Text variant="section" numberOfLines={2}>
        {plan.name}
      </Text>
    </>
  );
}
