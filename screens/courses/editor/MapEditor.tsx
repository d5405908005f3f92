import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ThemedMap } from '../../../components/map/ThemedMap';
import { useToast } from '../../../components/useToast';
import { useServices } from '../../../context/ServicesContext';
import { SIZES } from '../../../context/theme';
import { MAX_WAYPOINT_COUNT } from '../../../domain/courses/limits';
import { canAddWaypoint } from '../../../domain/courses/waypointEdits';
import type { Coordinate } from '../../../domain/entities';

import type { OverlayRequest } from './EditorOverlay';
import { LocateButton } from './LocateButton';
import { MapButton } from './MapButton';
import type { CourseDraft } from './useCourseDraft';
import { useCourseLayers } from './useCourseLayers';
import type { EditorRegion } from './useEditorRegion';
import { usePositionMarkers } from './usePositionMarkers';

interface MapEditorProps {
  draft: CourseDraft;
  editorRegion: EditorRegion;
  onOpenList: () => void;
  onRequest: (request: OverlayRequest) => void;
}

export function MapEditor({
  draft,
  editorRegion,
  onOpenList,
  onRequest,
}: MapEditorProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useToast();
  const [position, setPosition] = useState<Coordinate | null>(null);
  const positionMarkers = usePositionMarkers(position);
  const { lines, markers } = useCourseLayers(draft.waypoints, (index) => ({
    onPress: () => onRequest({ kind: 'edit_waypoint', index }),
    onLongPress: () => onRequest({ kind: 'delete_waypoint', index }),
    onDragEnd: (coordinate) => draft.editWaypoints({ kind: 'move', index, coordinate }),
  }));

  function addWaypoint(coordinate: Coordinate): void {
    if (!canAddWaypoint(draft.waypoints)) {
      showToast({ tone: 'error', title: t('courses.toasts.limit', { max: MAX_WAYPOINT_COUNT }) });
      return;
    }
    haptics.playTick();
    draft.editWaypoints({ kind: 'add', coordinate });
  }

  function showPosition(coordinate: Coordinate): void {
    setPosition(coordinate);
    editorRegion.showCoordinates([coordinate]);
  }

  return (
    <View style={styles.frame}>
      <ThemedMap
        label={t('courses.editor.map')}
        region={editorRegion.region}
        lines={lines}
        markers={[...positionMarkers, ...markers]}
        onPress={addWaypoint}
      />
      <View style={styles.buttons}>
        <MapButton
          icon="arrow-undo"
          label={t('common.undo')}
          isDisabled={!draft.canUndo}
          onPress={draft.undoEdit}
        />
        <LocateButton onLocated={showPosition} />
        <MapButton icon="list" label={t('courses.waypoints.title')} onPress={onOpenList} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Nothing overlaps the bottom edge, where Apple and Google require their attribution to show.
  frame: { borderRadius: SIZES.inverseCardRadius, flex: 1, overflow: 'hidden' },
  buttons: { gap: 8, position: 'absolute', right: 14, top: 14 },
});
