import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import type { ExportPlatform } from '../../domain/entities';
import type { LinkState } from '../../domain/exports/exportState';

import { ConnectionFailureDialog } from './ConnectionFailureDialog';
import { DisconnectDialog } from './DisconnectDialog';
import { LINK_ICONS, PLATFORMS } from './platforms';
import { PlatformSheet } from './PlatformSheet';
import { Spinner } from './Spinner';
import { usePlatformConnection } from './usePlatformConnection';

interface PlatformRowProps {
  platform: ExportPlatform;
  linkState: LinkState;
}

/** A platform in Settings, with the sheet and the dialogs that it opens. */
export function PlatformRow({ platform, linkState }: PlatformRowProps): ReactNode {
  const { t } = useTranslation();
  const connection = usePlatformConnection(platform);
  const [overlay, setOverlay] = useState<'sheet' | 'disconnect' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const { name, icon } = PLATFORMS[platform];

  if (connection.isConnecting) {
    const subtitle = t('exports.link.connecting');
    return <ListRow icon={icon} title={name} subtitle={subtitle} trailing={<Spinner />} />;
  }
  return (
    <>
      <ListRow
        icon={icon}
        title={name}
        subtitle={t(`exports.link.states.${linkState}.label`)}
        trailing={
          <>
            {linkState !== 'disconnected' && <Icon {...LINK_ICONS[linkState]} size={22} />}
            <Icon name="chevron-forward" size={18} color="textSecondary" />
          </>
        }
        onPress={() => setOverlay('sheet')}
      />
      {overlay === 'sheet' && (
        <PlatformSheet
          platform={platform}
          linkState={linkState}
          onConnect={() => {
            closeOverlay();
            connection.startConnection();
          }}
          onDisconnect={() => setOverlay('disconnect')}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'disconnect' && <DisconnectDialog platform={platform} onClose={closeOverlay} />}
      <ConnectionFailureDialog connection={connection} />
    </>
  );
}
