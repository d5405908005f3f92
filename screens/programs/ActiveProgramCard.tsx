import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SIZES } from '../../context/theme';
import type { Program } from '../../domain/entities';
import { ActivePlanTitle } from '../plans/ActivePlanTitle';

import { ProfileChart } from './ProfileChart';
import { useProgramTexts } from './useProgramTexts';

export function ActiveProgramCard({ program }: { program: Program }): ReactNode {
  const navigation = useNavigation();
  const { distanceParts, durationAndSteps } = useProgramTexts(program);

  return (
    <Touchable onPress={() => navigation.navigate('ProgramEditor', { programId: program.id })}>
      <Card isInverse style={styles.card}>
        <View style={styles.texts}>
          <ActivePlanTitle kind="programs" plan={program} />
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
