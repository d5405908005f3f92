import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { PlanKind } from '../../domain/plans';

import type { PlanDraft } from './usePlanDraft';

interface RemoteChangeBannerProps {
  kind: PlanKind;
  draft: PlanDraft;
  /** Rendered while there is no such change. */
  fallback?: ReactNode;
}

/** Warns that another phone has changed or deleted the plan that is being edited. */
export function RemoteChangeBanner({ kind, draft, fallback }: RemoteChangeBannerProps): ReactNode {
  const { t } = useTranslation();

  if (draft.recordState === 'deleted') {
    return (
      <Banner
        icon="trash"
        title={t('plans.notices.deleted.title')}
        message={t(`${kind}.notices.deleted.message`)}
      />
    );
  }
  if (!draft.hasConflict) return fallback;
  return (
    <Banner
      icon="phone-portrait"
      title={t('plans.notices.conflict.title')}
      message={t('plans.notices.conflict.message')}
      action={{ label: t('plans.notices.conflict.action'), onPress: draft.discardChanges }}
    />
  );
}
