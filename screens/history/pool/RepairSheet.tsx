import type { ReactNode } from 'react';

import { CorrectLengthsSheet } from './CorrectLengthsSheet';
import { LapMenu } from './LapMenu';
import { LapStyleSheet } from './LapStyleSheet';
import { MergeLapsSheet } from './MergeLapsSheet';
import { PoolLengthSheet } from './PoolLengthSheet';
import type { SheetRequest } from './SheetRequest';
import { SplitLapSheet } from './SplitLapSheet';
import { TurnErrorSheet } from './TurnErrorSheet';

interface RepairSheetProps {
  request: SheetRequest;
  /** Replaces this sheet with another, or closes it. */
  onChange: (request: SheetRequest | null) => void;
}

export function RepairSheet({ request, onChange }: RepairSheetProps): ReactNode {
  const sheetProps = { workout: request.workout, onClose: () => onChange(null) };

  switch (request.kind) {
    case 'lapMenu':
      return <LapMenu {...sheetProps} lap={request.lap} onOpen={onChange} />;
    case 'merge':
      return <MergeLapsSheet {...sheetProps} lap={request.lap} />;
    case 'split':
      return <SplitLapSheet {...sheetProps} lap={request.lap} />;
    case 'lengths':
      return <CorrectLengthsSheet {...sheetProps} lap={request.lap} />;
    case 'style':
      return <LapStyleSheet {...sheetProps} lap={request.lap} />;
    case 'turnError':
      return <TurnErrorSheet {...sheetProps} turnError={request.turnError} />;
    case 'poolLength':
      return <PoolLengthSheet {...sheetProps} />;
  }
}
