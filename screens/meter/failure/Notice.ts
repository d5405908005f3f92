import type { Action } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';

/** A problem and its next step, in the shape that `EmptyState` and `Banner` take. */
export interface Notice {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
}
