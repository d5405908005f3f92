/**
 * What can happen to one reply frame: the link drops instead of carrying it, it is lost, it swaps
 * with the next frame, it arrives after the client's timeout, or it arrives truncated.
 */
export const FRAME_FAULT_KINDS = ['drop', 'lose', 'reorder', 'delay', 'corrupt'] as const;

export type FrameFaultKind = (typeof FRAME_FAULT_KINDS)[number];

/** A fault that happens once, when its count of further reply frames or workouts has passed. */
export type LinkFault =
  | { kind: FrameFaultKind; afterFrameCount: number }
  | { kind: 'drop_after_workouts'; workoutCount: number };

export type FaultCounter = 'frame' | 'workout';

/** Counts one frame or one workout off each of `faults` that counts them. */
export function advanceFaults(
  faults: LinkFault[],
  counter: FaultCounter,
): { dueFault: LinkFault | undefined; pendingFaults: LinkFault[] } {
  const dueFault = faults.find((fault) => isDue(fault, counter));
  const pendingFaults = faults
    .filter((fault) => fault !== dueFault)
    .map((fault) => decrementCount(fault, counter));
  return { dueFault, pendingFaults };
}

function isDue(fault: LinkFault, counter: FaultCounter): boolean {
  if (fault.kind === 'drop_after_workouts') return counter === 'workout' && fault.workoutCount <= 0;
  return counter === 'frame' && fault.afterFrameCount <= 0;
}

function decrementCount(fault: LinkFault, counter: FaultCounter): LinkFault {
  if (fault.kind === 'drop_after_workouts') {
    return counter === 'workout' ? { ...fault, workoutCount: fault.workoutCount - 1 } : fault;
  }
  return counter === 'frame' ? { ...fault, afterFrameCount: fault.afterFrameCount - 1 } : fault;
}
