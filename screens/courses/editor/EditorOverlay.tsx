import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../../components/Dialog';
import {
  applyWaypointEdit,
  findCurrentIndex,
  type WaypointEdit,
} from '../../../domain/courses/waypointEdits';
import type { Coordinate } from '../../../domain/entities';
import { PlanNameSheet } from '../../plans/PlanNameSheet';

import type { CourseDraft } from './useCourseDraft';
import { WaypointSheet } from './WaypointSheet';

export type OverlayRequest =
  | { kind: 'rename' }
  | { kind: 'add_waypoint' }
  | { kind: 'edit_waypoint' | 'delete_waypoint'; index: number };

interface EditorOverlayProps {
  request: OverlayRequest;
  draft: CourseDraft;
  /** Receives the waypoints after a typed change, which may lie outside the visible map. */
  onTypedChange: (waypoints: Coordinate[]) => void;
  onClose: () => void;
}

export function EditorOverlay({
  request,
  draft,
  onTypedChange,
  onClose,
}: EditorOverlayProps): ReactNode {
  const { t } = useTranslation();
  // `request.index` refers to these. Another phone can change the draft's while the overlay is open.
  const [openedWaypoints] = useState(draft.waypoints);

  function applyTypedEdit(edit: WaypointEdit): void {
    draft.editWaypoints(edit);
    onTypedChange(applyWaypointEdit(draft.waypoints, edit));
  }

  function moveWaypoint(openedIndex: number, coordinate: Coordinate): void {
    const index = findCurrentIndex(draft.waypoints, openedWaypoints, openedIndex);
    applyTypedEdit(
      index === -1 ? { kind: 'add', coordinate } : { kind: 'move', index, coordinate },
    );
  }

  function deleteWaypoint(openedIndex: number): void {
    const index = findCurrentIndex(draft.waypoints, openedWaypoints, openedIndex);
    draft.editWaypoints({ kind: 'delete', index });
    onClose();
  }

  switch (request.kind) {
    case 'rename':
      return (
        <PlanNameSheet
          kind="courses"
          name={draft.name}
          onChange={draft.renameCourse}
          onClose={onClose}
        />
      );
    case 'add_waypoint':
      return (
        <WaypointSheet
          number={draft.waypoints.length + 1}
          onChange={(coordinate) => applyTypedEdit({ kind: 'add', coordinate })}
          onClose={onClose}
        />
      );
    case 'edit_waypoint':
      return (
        <WaypointSheet
          number={request.index + 1}
          coordinate={openedWaypoints[request.index]}
          onChange={(coordinate) => moveWaypoint(request.index, coordinate)}
          onDelete={() => deleteWaypoint(request.index)}
          onClose={onClose}
        />
      );
    case 'delete_waypoint':
      return (
        <Dialog
          isDestructive
          title={t('courses.waypoints.deleteTitle', { number: request.index + 1 })}
          message={t('courses.waypoints.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteWaypoint(request.index)}
          onCancel={onClose}
        />
      );
  }
}
