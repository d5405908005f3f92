import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { LANGUAGE_OPTIONS } from '../../../components/languageOptions';
import { PickerField } from '../../../components/PickerField';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { getAnnounceInterval } from '../../../domain/meter/announcement';
import {
  ANNOUNCE_INTERVALS,
  ANNOUNCEMENT_FIELDS,
  MAX_VOICE_VOLUME,
  MIN_VOICE_VOLUME,
} from '../../../domain/meter/config';

import { AnnouncementPreview } from './AnnouncementPreview';
import { IntegerSlider } from './IntegerSlider';
import type { ConfigEditor } from './useConfigEditor';

export function VoiceCard(editor: ConfigEditor): ReactNode {
  const { t } = useTranslation();

  return (
    <Card>
      <SectionHeader title={t('configuration.voice.title')}>
        <PickerField
          variant="inline"
          label={t('configuration.voice.language')}
          options={LANGUAGE_OPTIONS}
          value={editor.config.voiceLanguage}
          onChange={(voiceLanguage) => editor.changeConfig({ voiceLanguage })}
        />
      </SectionHeader>
      <VolumeControl {...editor} />
      <IntervalControl {...editor} />
      <FieldChips {...editor} />
      <AnnouncementPreview config={editor.config} />
    </Card>
  );
}

function VolumeControl({ config, changeConfig }: ConfigEditor): ReactNode {
  const { t } = useTranslation();
  const [draggedVolume, setDraggedVolume] = useState<number | null>(null);
  const volume = draggedVolume ?? config.voiceVolume;

  return (
    <View style={styles.volume}>
      <Icon
        name={volume === MIN_VOICE_VOLUME ? 'volume-mute' : 'volume-medium'}
        color="textSecondary"
      />
      <View style={styles.slider}>
        <IntegerSlider
          label={t('configuration.voice.volume')}
          value={config.voiceVolume}
          min={MIN_VOICE_VOLUME}
          max={MAX_VOICE_VOLUME}
          onDrag={setDraggedVolume}
          onChange={(voiceVolume) => changeConfig({ voiceVolume })}
        />
      </View>
      <Text aria-hidden isTabular variant="label" align="right" style={styles.volumeValue}>
        {volume}
      </Text>
    </View>
  );
}

function IntervalControl({ config, changeConfig }: ConfigEditor): ReactNode {
  const { t } = useTranslation();
  const interval = getAnnounceInterval(config);
  const options = ANNOUNCE_INTERVALS.map((value) => ({
    value,
    label: t(`configuration.voice.intervals.${value}`, { unit: config.poolUnit }),
    isDisabled: config.mode === 'open_water' && value !== interval,
  }));

  return (
    <View style={styles.interval}>
      <Text variant="caption" color="textSecondary">
        {t('configuration.voice.interval')}
      </Text>
      <SegmentedControl
        label={t('configuration.voice.interval')}
        options={options}
        value={interval}
        onChange={(announceEvery) => changeConfig({ announceEvery })}
      />
    </View>
  );
}

function FieldChips({ config, changeConfig }: ConfigEditor): ReactNode {
  const { t } = useTranslation();
  const selectedFields = config.announcementFields;

  function toggleField(field: (typeof ANNOUNCEMENT_FIELDS)[number]): void {
    const announcementFields = selectedFields.includes(field)
      ? selectedFields.filter((selectedField) => selectedField !== field)
      : [...selectedFields, field];
    changeConfig({ announcementFields });
  }

  return (
    <ChipGroup label={t('configuration.voice.fields')}>
      {ANNOUNCEMENT_FIELDS.map((field) => (
        <Chip
          key={field}
          role="checkbox"
          label={t(`common.figures.${field}`)}
          isSelected={selectedFields.includes(field)}
          onPress={() => toggleField(field)}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  // The slider's touch target is much taller than its track.
  volume: { alignItems: 'center', flexDirection: 'row', gap: 8, marginBottom: -10, marginTop: -6 },
  slider: { flex: 1 },
  volumeValue: { minWidth: 26 },
  interval: { gap: 8 },
});
