import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { classifyError } from '../utils/classifyError';

import { useToast } from './useToast';

/** Returns a function that runs `action`, explains a failure in a toast, and resolves to its success. */
export function useGuardedAction(): (action: () => Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const showToast = useToast();

  return useCallback(
    async (action) => {
      try {
        await action();
        return true;
      } catch (error) {
        const kind = classifyError(error);
        if (kind === 'unexpected') crashReporter.recordError(error);
        showToast({
          tone: 'error',
          title: t(`common.errors.${kind}.title`),
          message: t(`common.errors.${kind}.message`),
        });
        return false;
      }
    },
    [crashReporter, showToast, t],
  );
}
