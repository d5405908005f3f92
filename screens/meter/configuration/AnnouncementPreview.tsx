import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createSampleFigures } from '../../../domain/meter/announcement';
import { type ConfigValues, MIN_VOICE_VOLUME } from '../../../domain/meter/config';
import { formatAnnouncement } from '../voice/formatAnnouncement';
import { useMeterVoice } from '../voice/useMeterVoice';

import { PreviewBox } from './PreviewBox';

/** An example of the announcement that `config` produces. A tap speaks it. */
export function AnnouncementPreview({ config }: { config: ConfigValues }): ReactNode {
  const { t } = useTranslation();
  const voice = useMeterVoice();
  const caption = t('configuration.preview.title');
  const text = formatAnnouncement(voice, config, createSampleFigures(config));
  const isMuted = config.voiceVolume === MIN_VOICE_VOLUME;

  if (isMuted || text === '') {
    const reason = isMuted ? t('configuration.preview.muted') : t('configuration.preview.empty');
    return <PreviewBox icon="volume-mute" caption={caption} text={reason} />;
  }
  return (
    <PreviewBox
      icon={voice.isSpeaking ? 'stop-circle' : 'play-circle'}
      caption={caption}
      text={t('configuration.preview.quote', { text })}
      onPress={voice.isSpeaking ? voice.stopSpeaking : () => voice.speakText(text)}
    />
  );
}
