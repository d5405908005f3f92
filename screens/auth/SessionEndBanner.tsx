import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useSession } from '../../context/SessionContext';
import { selectExpiredEmail } from '../../stores/sessionStore';

/** Reports a session that ended because it expired or its account was deleted. */
export function SessionEndBanner(): ReactNode {
  const { t } = useTranslation();
  const isAccountDeleted = useSession(({ status }) => status.kind === 'account_deleted');
  const isExpired = useSession(selectExpiredEmail) !== null;

  if (isAccountDeleted) {
    return (
      <Banner
        tone="accent"
        icon="trash-outline"
        title={t('auth.signIn.deletedTitle')}
        message={t('auth.signIn.deletedMessage')}
      />
    );
  }
  if (!isExpired) return null;
  return (
    <Banner
      tone="accent"
      icon="lock-closed-outline"
      title={t('auth.signIn.expiredTitle')}
      message={t('auth.signIn.expiredMessage')}
    />
  );
}
