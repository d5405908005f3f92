import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import type { Clock } from '../../../services/clock';
import type { FakeMeter } from '../../meter/FakeMeter';
import { swimLastCourse, swimLastProgram } from '../guidedSwims';

import { ControlRow, PanelSection } from './controls';

export function GuidedSwimSection({ meter, clock }: { meter: FakeMeter; clock: Clock }): ReactNode {
  const program = useStore(meter.store, (state) => state.programs.at(-1));
  const course = useStore(meter.store, (state) => state.courses.at(-1));
  const [cues, setCues] = useState<string[]>([]);

  return (
    <PanelSection title="Guided swim">
      <ControlRow label="Program">
        <button disabled={!program} onClick={() => setCues(swimLastProgram(meter, clock))}>
          Swim program
        </button>
        <span>{program?.name ?? 'Send one from Programs'}</span>
      </ControlRow>
      <ControlRow label="Course">
        <button disabled={!course} onClick={() => setCues(swimLastCourse(meter, clock))}>
          Swim course
        </button>
        <span>{course ? `${course.pts.length} waypoints` : 'Publish one from Courses'}</span>
      </ControlRow>
      {cues.length > 0 && (program ?? course) && (
        <ControlRow label="Spoken">
          <ol className="cues">
            {cues.map((cue, index) => (
              <li key={index}>{cue}</li>
            ))}
          </ol>
          <strong>Recorded. Sync in the app to see the swim.</strong>
        </ControlRow>
      )}
    </PanelSection>
  );
}
