import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ProgramContent } from '../../domain/programs/steps';

import { ProfileChart } from './ProfileChart';
import { useProgramTexts } from './useProgramTexts';

interface ProgramOverviewProps {
  program: ProgramContent;
  /** Makes the card a button. */
  onRename?: () => void;
}

export function ProgramOverview({ program, onRename }: ProgramOverviewProps): ReactNode {
  const { t } = useTranslation();
  const { summary } = useProgramTexts(program);
  const hasSteps = program.steps.length > 0;

  const card = (
    <Card isInverse>
      <View>
        <View style={styles.nameRow}>
          <Text variant="headline" style={styles.name}>
            {program.name}
          </Text>
          {onRename && <Icon name="pencil" size={18} color="textSecondary" />}
        </View>
        <Text aria-live="polite" color="textSecondary">
          {hasSteps ? summary : t('programs.editor.noSteps')}
        </Text>
      </View>
      {hasSteps && <ProfileChart program={program} />}
    </Card>
  );

  if (!onRename) return card;
  return (
    <Touchable accessibilityHint={t('programs.editor.rename')} onPress={onRename}>
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  nameRow: { alignItems: 'center', flexDirection: 'row', gap: 8 },
  name: { flex: 1 },
});
