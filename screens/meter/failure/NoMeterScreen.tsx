import type { ReactNode } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';

import { useFailureNotice } from './useFailureNotice';

/** Replaces a meter's screen once the account's last meter is forgotten, on any of its phones. */
export function NoMeterScreen({ title }: { title: string }): ReactNode {
  const notice = useFailureNotice('no_meter');

  return (
    <Screen header={<StackHeader title={title} />}>
      <EmptyState {...notice} />
    </Screen>
  );
}
