import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useAccountData } from '../../context/AccountContext';
import type { ExportPlatform } from '../../domain/entities';
import { listPlatforms } from '../../domain/exports/exportState';

import { ConnectionFailureDialog } from './ConnectionFailureDialog';
import { PLATFORMS } from './platforms';
import { usePlatformConnection } from './usePlatformConnection';

export function ExpiredLinkBanners(): ReactNode {
  const links = useAccountData(({ pullState }) => pullState.exportLinks);
  const platforms = listPlatforms(links.filter(({ status }) => status === 'expired'));

  return platforms.map((platform) => <ExpiredLinkBanner key={platform} platform={platform} />);
}

function ExpiredLinkBanner({ platform }: { platform: ExportPlatform }): ReactNode {
  const { t } = useTranslation();
  const connection = usePlatformConnection(platform);
  const { name } = PLATFORMS[platform];

  return (
    <>
      <Banner
        icon="unlink"
        title={t('exports.link.expiredPrompt.title', { name })}
        message={t('exports.link.expiredPrompt.message')}
        action={{
          label: t('exports.link.reconnect'),
          isBusy: connection.isConnecting,
          onPress: connection.startConnection,
        }}
      />
      <ConnectionFailureDialog connection={connection} />
    </>
  );
}
