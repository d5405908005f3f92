import type { PropsWithChildren, ReactNode } from 'react';

import type { ProgramContent } from '../../domain/programs/steps';
import { PlanSummary } from '../plans/PlanSummary';

import { ProfileChart } from './ProfileChart';
import { useProgramTexts } from './useProgramTexts';

/** A program's profile, name and size. `children` are a further line of text. */
export function ProgramSummary({
  program,
  children,
}: PropsWithChildren<{ program: ProgramContent }>): ReactNode {
  const { shortSummary } = useProgramTexts(program);

  return (
    <PlanSummary
      name={program.name}
      details={shortSummary}
      thumbnail={<ProfileChart variant="thumbnail" program={program} />}
    >
      {children}
    </PlanSummary>
  );
}
