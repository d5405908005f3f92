import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Screen } from '../../components/Screen';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useServices } from '../../context/ServicesContext';
import type { ScreenProps } from '../../navigation/routes';
import { RemoteChangeBanner } from '../plans/RemoteChangeBanner';
import { useEditorClosing } from '../plans/useEditorClosing';

import { CourseOverview } from './editor/CourseOverview';
import { EditorButtons } from './editor/EditorButtons';
import { EditorHeader } from './editor/EditorHeader';
import { EditorHint } from './editor/EditorHint';
import { EditorOverlay, type OverlayRequest } from './editor/EditorOverlay';
import { ListEditor } from './editor/ListEditor';
import { MapEditor } from './editor/MapEditor';
import { useCourseDraft } from './editor/useCourseDraft';
import { useEditorRegion } from './editor/useEditorRegion';
import { WaypointList } from './editor/WaypointList';
import { WaypointListButtons } from './editor/WaypointListButtons';
import { MeterFullSheet } from './MeterFullSheet';
import { useCoursePublishing } from './useCoursePublishing';

export function CourseEditorScreen({ route }: ScreenProps<'CourseEditor'>): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const draft = useCourseDraft(route.params?.courseId);
  const publishing = useCoursePublishing(draft.id);
  const editorRegion = useEditorRegion(draft.waypoints);
  const [request, setRequest] = useState<OverlayRequest | null>(null);
  const [isListOpen, setIsListOpen] = useState(false);
  const { isClosing, closeEditor } = useEditorClosing();

  const hint = <EditorHint draft={draft} />;
  const list = (
    <WaypointList draft={draft} onEdit={(index) => setRequest({ kind: 'edit_waypoint', index })} />
  );
  const listButtons = (
    <WaypointListButtons draft={draft} onAdd={() => setRequest({ kind: 'add_waypoint' })} />
  );

  return (
    <Screen
      isScrollable={false}
      header={<EditorHeader draft={draft} publishing={publishing} onDeleted={closeEditor} />}
      footer={
        <>
          <CourseOverview
            draft={draft}
            status={publishing.status}
            onRename={() => setRequest({ kind: 'rename' })}
          />
          {isClosing ? hint : <RemoteChangeBanner kind="courses" draft={draft} fallback={hint} />}
          <EditorButtons draft={draft} publishing={publishing} />
        </>
      }
    >
      {MapView ? (
        <MapEditor
          draft={draft}
          editorRegion={editorRegion}
          onOpenList={() => setIsListOpen(true)}
          onRequest={setRequest}
        />
      ) : (
        <ListEditor waypoints={draft.waypoints}>
          {list}
          {listButtons}
        </ListEditor>
      )}
      {isListOpen && !request && (
        <BottomSheet
          title={t('courses.waypoints.title')}
          subtitle={t('courses.waypoints.subtitle')}
          footer={listButtons}
          onClose={() => setIsListOpen(false)}
        >
          {list}
        </BottomSheet>
      )}
      {request && (
        <EditorOverlay
          request={request}
          draft={draft}
          onTypedChange={editorRegion.showCoordinates}
          onClose={() => setRequest(null)}
        />
      )}
      <MeterFullSheet publishing={publishing} />
      <UnsavedChangesGuard hasUnsavedChanges={draft.hasUnsavedChanges && !isClosing} />
    </Screen>
  );
}
