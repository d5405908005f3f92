import type { IconName } from '../../components/Icon';
import type { ColorName } from '../../context/theme';
import type { ExportPlatform } from '../../domain/entities';
import type { LinkState } from '../../domain/exports/exportState';

export interface StatusIcon {
  name: IconName;
  color: ColorName;
}

/** The names are trademarks, and the same in every language. */
export const PLATFORMS: Record<ExportPlatform, { name: string; icon: IconName }> = {
  strava: { name: 'Strava', icon: 'trending-up' },
  intervals_icu: { name: 'intervals.icu', icon: 'pulse' },
};

export const LINK_ICONS: Record<LinkState, StatusIcon> = {
  disconnected: { name: 'arrow-forward', color: 'textSecondary' },
  connected: { name: 'checkmark-circle', color: 'success' },
  expired: { name: 'alert-circle', color: 'warning' },
};
