import { useTranslation } from 'react-i18next';

import { useGuardedAction } from '../../components/useGuardedAction';
import { useServices } from '../../context/ServicesContext';
import { getServerUrl } from '../../services/api/httpClient';

/** Returns a function that opens the server's privacy page in the app's language. */
export function usePrivacyPage(): () => void {
  const { i18n } = useTranslation();
  const { browser, server } = useServices();
  const runAction = useGuardedAction();
  const url = getServerUrl(server, `/privacy?lang=${i18n.language}`);

  return () => void runAction(() => browser.openPage(url));
}
