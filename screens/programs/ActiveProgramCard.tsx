import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { DotLabel } from '../../components/DotLabel';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAccountData } from '../../context/AccountContext';
import { SIZES } from '../../context/theme';
import type { Program } from '../../domain/entities';
import { selectTransferStatus } from '../../stores/meter/selectors';

import { ProfileChart } from './ProfileChart';
import { useProgramTexts } from './useProgramTexts';

export function ActiveProgramCard({ program }: { program: Program }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { distanceParts, durationAndSteps } = useProgramTexts(program);
  const status = useAccountData((data) => selectTransferStatus(data, 'program', program.id).kind);

  return (
    <Touchable onPress={() => navigation.navigate('ProgramEditor', { programId: program.id })}>
      <Card isInverse style={styles.card}>
        <View style={styles.texts}>
          {status === 'changed' ? (
            <DotLabel dotColor="warning" label={t('programs.active.outdated')} />
          ) : (
            <DotLabel dotColor="success" label={t('programs.active.title')} />
          )}
          <Text variant="section" numberOfLines={2}>
            {program.name}
          </Text>
          <View style={styles.figures}>
            <Quantity variant="display" value={distanceParts} />
            <Text variant="caption" color="textSecondary">
              {durationAndSteps}
            </Text>
          </View>
        </View>
        <ProfileChart program={program} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  texts: { gap: 2 },
  figures: {
    alignItems: 'baseline',
    columnGap: SIZES.gap,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
