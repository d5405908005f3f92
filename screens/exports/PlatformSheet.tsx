import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import type { ExportPlatform } from '../../domain/entities';
import type { LinkState } from '../../domain/exports/exportState';

import { LinkCard } from './LinkCard';
import { PLATFORMS } from './platforms';

interface PlatformSheetProps {
  platform: ExportPlatform;
  linkState: LinkState;
  onConnect: () => void;
  onDisconnect: () => void;
  onClose: () => void;
}

/** Says what a platform receives before the user connects it. */
export function PlatformSheet({
  platform,
  linkState,
  onConnect,
  onDisconnect,
  onClose,
}: PlatformSheetProps): ReactNode {
  const { t } = useTranslation();
  const isExpired = linkState === 'expired';

  const footer = (
    <>
      {linkState !== 'connected' && (
        <Button
          icon="link"
          label={isExpired ? t('exports.link.reconnect') : t('exports.link.connect')}
          onPress={onConnect}
        />
      )}
      {linkState !== 'disconnected' && (
        <Button
          label={t('exports.disconnect.action')}
          variant={isExpired ? 'plain' : 'secondary'}
          onPress={onDisconnect}
        />
      )}
    </>
  );

  return (
    <BottomSheet title={PLATFORMS[platform].name} footer={footer} onClose={onClose}>
      <LinkCard platform={platform} linkState={linkState} />
      <RowGroup>
        <ListRow
          icon="stopwatch-outline"
          title={t('exports.link.contents.title')}
          subtitle={t('exports.link.contents.message')}
        />
        <ListRow
          icon="calendar-outline"
          title={t('exports.link.earlierSwims.title')}
          subtitle={t('exports.link.earlierSwims.message')}
        />
      </RowGroup>
    </BottomSheet>
  );
}
