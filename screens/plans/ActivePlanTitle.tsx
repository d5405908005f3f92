import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DotLabel } from '../../components/DotLabel';
import { Text } from '../../components/Text';
import { useAccountData } from '../../context/AccountContext';
import type { Plan, PlanKind } from '../../domain/plans';
import { selectPlanStatus } from '../../stores/plans';

interface ActivePlanTitleProps {
  kind: PlanKind;
  plan: Plan;
}

/** The name of the plan that the meter follows, and whether the meter has its latest version. */
export function ActivePlanTitle({ kind, plan }: ActivePlanTitleProps): ReactNode {
  const { t } = useTranslation();
  const status = useAccountData((data) => selectPlanStatus(data, kind, plan.id));

  return (
    <>
      {status === 'changed' ? (
        <DotLabel dotColor="warning" label={t('plans.active.outdated')} />
      ) : (
        <DotLabel dotColor="success" label={t('plans.active.title')} />
      )}
      <Text variant="section" numberOfLines={2}>
        {plan.name}
      </Text>
    </>
  );
}
