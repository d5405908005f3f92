import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../components/Skeleton';
import { useAccountData } from '../../context/AccountContext';
import { SIZES } from '../../context/theme';
import { getLinkState, listPlatforms } from '../../domain/exports/exportState';
import { SettingsSection } from '../settings/SettingsSection';

import { HistoryExportRow } from './HistoryExportRow';
import { PlatformRow } from './PlatformRow';
import { StatusRow } from './StatusRow';
import { useConfiguredPlatforms } from './useConfiguredPlatforms';

const SKELETON_HEIGHTS = [38, 38];

/** The links are stored on the phone, so they are listed even while the server is unreachable. */
export function ExportsSection(): ReactNode {
  const { t } = useTranslation();
  const links = useAccountData(({ pullState }) => pullState.exportLinks);
  const { result, retryLoad } = useConfiguredPlatforms();
  const platforms = listPlatforms(links, result.kind === 'loaded' ? result.platforms : []);
  const isEmpty = platforms.length === 0;

  return (
    <SettingsSection title={t('exports.title')}>
      {platforms.map((platform) => (
        <PlatformRow key={platform} platform={platform} linkState={getLinkState(links, platform)} />
      ))}
      {result.kind === 'loading' && isEmpty && (
        <View style={styles.skeleton}>
          <Skeleton heights={SKELETON_HEIGHTS} />
        </View>
      )}
      {result.kind === 'loaded' && isEmpty && (
        <StatusRow
          icon={{ name: 'information-circle-outline', color: 'textSecondary' }}
          title={t('exports.platforms.none.title')}
          message={t('exports.platforms.none.message')}
        />
      )}
      {result.kind === 'failed' && (
        <StatusRow
          icon={{ name: 'cloud-offline-outline', color: 'textSecondary' }}
          title={t('exports.platforms.loadFailed')}
          message={t(`common.errors.${result.errorKind}.message`)}
          action={{
            label: t('exports.platforms.reload'),
            variant: 'secondary',
            onPress: retryLoad,
          }}
        />
      )}
      <HistoryExportRow />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingVertical: SIZES.cardPadding },
});
