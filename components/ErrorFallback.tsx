import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        icon="help-buoy"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
