import { useState } from 'react';

import type { ProgramContent } from '../../domain/programs/steps';
import { useMeterVoice } from '../meter/voice/useMeterVoice';

import { formatCueSentences, formatStepCue } from './formatStepCue';

interface CuePlayer {
  /** One for each step, in the meter's voice language, with one sentence on each line. */
  cues: string[];
  /** The index of the cue that is being spoken. */
  activeIndex: number | null;
  playCues: (startIndex: number) => Promise<void>;
  stopCues: () => void;
}

export function useCuePlayer({ steps, distanceUnit }: ProgramContent): CuePlayer {
  const voice = useMeterVoice();
  const [latestIndex, setLatestIndex] = useState(0);
  const cues = steps.map((step) => formatCueSentences(voice, step, distanceUnit).join('\n'));

  async function playCues(startIndex: number): Promise<void> {
    for (const [offset, step] of steps.slice(startIndex).entries()) {
      setLatestIndex(startIndex + offset);
      const isCompleted = await voice.speakText(formatStepCue(voice, step, distanceUnit));
      if (!isCompleted) return;
    }
  }

  return {
    cues,
    activeIndex: voice.isSpeaking ? latestIndex : null,
    playCues,
    stopCues: voice.stopSpeaking,
  };
}
