import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Quantity } from '../../../components/Quantity';
import { SectionHeader } from '../../../components/SectionHeader';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { Toggle } from '../../../components/Toggle';
import { useFormatters } from '../../../context/FormatterContext';
import { DEFAULT_TEMPO_BPM, MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../../../domain/meter/config';
import { SECONDS_PER_MINUTE } from '../../../domain/units';

import { IntegerSlider } from './IntegerSlider';
import { TempoPreview } from './TempoPreview';
import type { ConfigEditor } from './useConfigEditor';

export function TempoCard({ config, changeConfig }: ConfigEditor): ReactNode {
  const { t } = useTranslation();
  const [previousBpm, setPreviousBpm] = useState(DEFAULT_TEMPO_BPM);

  function toggleTempo(isOn: boolean): void {
    if (config.tempoBpm !== null) setPreviousBpm(config.tempoBpm);
    changeConfig({ tempoBpm: isOn ? previousBpm : null });
  }

  return (
    <Card style={styles.card}>
      <SectionHeader title={t('configuration.tempo.title')}>
        <Toggle
          label={t('configuration.tempo.title')}
          isOn={config.tempoBpm !== null}
          onChange={toggleTempo}
        />
      </SectionHeader>
      {config.tempoBpm === null ? (
        <Text variant="caption" color="textSecondary">
          {t('configuration.tempo.hint')}
        </Text>
      ) : (
        <TempoControls
          value={config.tempoBpm}
          onChange={(tempoBpm) => changeConfig({ tempoBpm })}
        />
      )}
    </Card>
  );
}

interface TempoControlsProps {
  value: number;
  onChange: (tempoBpm: number) => void;
}

function TempoControls({ value, onChange }: TempoControlsProps): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const [draggedBpm, setDraggedBpm] = useState<number | null>(null);
  const displayedBpm = draggedBpm ?? value;
  const rangeProps = {
    label: t('configuration.tempo.rate'),
    min: MIN_TEMPO_BPM,
    max: MAX_TEMPO_BPM,
    value,
    onChange,
  };

  return (
    <View>
      <Stepper {...rangeProps}>
        <Quantity value={[{ value: String(displayedBpm), unit: t('configuration.tempo.unit') }]} />
        <Text variant="caption" color="textSecondary" align="center">
          {t('configuration.tempo.interval', {
            seconds: quantities.formatNumber(SECONDS_PER_MINUTE / displayedBpm, 2),
          })}
        </Text>
      </Stepper>
      <IntegerSlider {...rangeProps} onDrag={setDraggedBpm} />
      <TempoPreview beatIntervalS={SECONDS_PER_MINUTE / value} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
});
