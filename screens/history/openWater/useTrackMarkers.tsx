import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MarkerBadge } from '../../../components/map/MarkerBadge';
import type { Split } from '../../../domain/tracks/splits';
import { listTrackMarkers } from '../../../domain/tracks/trackMarkers';
import type { MapMarker } from '../../../services/map';

/** Omits the split markers while `hasSelection`, because they can cover a short stretch. */
export function useTrackMarkers(splits: Split[], hasSelection: boolean): MapMarker[] {
  const { t } = useTranslation();
  const markers = useMemo(() => listTrackMarkers(splits), [splits]);
  const startInitial = t('openWater.markers.startInitial');
  const endpointViews = {
    start: <MarkerBadge isStart text={startInitial} />,
    finish: <MarkerBadge icon="flag" />,
    start_and_finish: <MarkerBadge isStart text={startInitial} icon="flag" />,
  };

  const visibleMarkers = hasSelection ? markers.filter(({ kind }) => kind !== 'split') : markers;
  return visibleMarkers.map((marker) => {
    const { coordinate, kind } = marker;
    if (kind !== 'split') {
      return {
        id: kind,
        coordinate,
        label: t(`openWater.markers.${kind}`),
        view: endpointViews[kind],
      };
    }
    return {
      id: `split-${marker.splitNumber}`,
      coordinate,
      label: t('openWater.markers.split', { number: marker.splitNumber }),
      view: <MarkerBadge text={String(marker.splitNumber)} />,
    };
  });
}
