import type { TFunction } from 'i18next';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGuardedAction } from '../../../components/useGuardedAction';
import { useAccountData, useSettings } from '../../../context/AccountContext';
import { useServices } from '../../../context/ServicesContext';
import type { Language } from '../../../domain/entities';
import type { AccountData } from '../../../services/storage/AccountData';
import { selectActiveMeter, selectConfig } from '../../../stores/meter/selectors';
import { selectSettings } from '../../../stores/settings';
import { QuantityFormatter } from '../../../utils/QuantityFormatter';

export interface MeterVoice {
  /** Translates into the meter's voice language, which can differ from the app's. */
  t: TFunction;
  quantities: QuantityFormatter;
  isSpeaking: boolean;
  /** Interrupts any text that is being spoken. Resolves to true if `text` was spoken to its end. */
  speakText: (text: string) => Promise<boolean>;
  stopSpeaking: () => void;
}

/** Speaks through the phone in the active meter's voice language. Unmounting stops the speech. */
export function useMeterVoice(): MeterVoice {
  const { i18n } = useTranslation();
  const { speech } = useServices();
  const { units } = useSettings();
  const runGuarded = useGuardedAction();
  const language = useAccountData(selectVoiceLanguage);
  const [isSpeaking, setIsSpeaking] = useState(false);
  const latestUtteranceIdRef = useRef(0);

  const formatters = useMemo(() => {
    const t = i18n.getFixedT(language);
    return { t, quantities: new QuantityFormatter(t, language, units) };
  }, [i18n, language, units]);

  const stopSpeaking = useCallback(() => {
    latestUtteranceIdRef.current += 1;
    speech.stopSpeaking();
    setIsSpeaking(false);
  }, [speech]);

  useEffect(() => stopSpeaking, [stopSpeaking]);

  async function speakText(text: string): Promise<boolean> {
    const utteranceId = ++latestUtteranceIdRef.current;
    if (isSpeaking) speech.stopSpeaking();
    setIsSpeaking(true);
    const isSpoken = await runGuarded(() => speech.speakText(text, language));
    // An interrupted utterance settles after its successor has started.
    if (utteranceId !== latestUtteranceIdRef.current) return false;
    setIsSpeaking(false);
    return isSpoken;
  }

  return { ...formatters, isSpeaking, speakText, stopSpeaking };
}

function selectVoiceLanguage(data: AccountData): Language {
  const meter = selectActiveMeter(data);
  return meter ? selectConfig(data, meter.serial).voiceLanguage : selectSettings(data).language;
}
