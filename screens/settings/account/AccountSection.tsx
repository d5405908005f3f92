import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { usePrivacyPage } from '../../auth/usePrivacyPage';
import { SettingsSection } from '../SettingsSection';

import { SignOutDialog } from './SignOutDialog';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPrivacyPage = usePrivacyPage();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <>
      <SettingsSection title={t('account.title')}>
        <ListRow
          icon="key-outline"
          title={t('account.changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('auth.privacyPolicy')}
          trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
          onPress={openPrivacyPage}
        />
        <ListRow
          icon="log-out-outline"
          title={t('account.signOut.label')}
          trailing={null}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('account.deleteAccount.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsSection>
      {isConfirmingSignOut && <SignOutDialog onCancel={() => setIsConfirmingSignOut(false)} />}
    </>
  );
}
