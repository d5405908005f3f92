import { useState } from 'react';

import type { ProgramContent } from '../../domain/programs/steps';
import { useMeterVoice } from '../meter/voice/useMeterVoice';

import { formatStepCue } from './formatStepCue';

interface CuePlayer {
  /** One for each step, in the meter's voice language. */
  cues: string[];
  /** The index of the cue that is being spoken. */
  activeIndex: number | null;
  playCues: (startIndex: number) => Promise<void>;
  stopCues: () => void;
}

export function useCuePlayer({ steps, distanceUnit }: ProgramContent): CuePlayer {
  const voice = useMeterVoice();
  const [latestIndex, setLatestIndex] = useState(0);
  const cues = steps.map((step) => formatStepCue(voice, step, distanceUnit));

  async function playCues(startIndex: number): Promise<void> {
    for (const [offset, cue] of cues.slice(startIndex).entries()) {
      setLatestIndex(startIndex + offset);
      const isCompleted = await voice.speakText(cue);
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
