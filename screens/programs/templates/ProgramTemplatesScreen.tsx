import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { StackHeader } from '../../../components/StackHeader';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAccountData } from '../../../context/AccountContext';
import { SIZES } from '../../../context/theme';
import { TEMPLATE_GROUPS, type TemplateId } from '../../../domain/programs/templates';
import { selectDefaultProgramUnit } from '../../../stores/programs';
import { ProgramSummary } from '../ProgramSummary';

import { useTemplate } from './useTemplate';

export function ProgramTemplatesScreen(): ReactNode {
  const { t } = useTranslation();
  const unit = useAccountData(selectDefaultProgramUnit);

  return (
    <Screen header={<StackHeader title={t('programs.templates.title')} />}>
      {TEMPLATE_GROUPS.map(({ level, templateIds }) => (
        <View key={level} style={styles.group}>
          <SectionHeader
            title={t(`programs.templates.levels.${level}.title`)}
            detail={t(`programs.templates.levels.${level}.requirement`, { unit })}
            style={styles.groupHeader}
          />
          {templateIds.map((templateId) => (
            <TemplateRow key={templateId} templateId={templateId} />
          ))}
        </View>
      ))}
    </Screen>
  );
}

function TemplateRow({ templateId }: { templateId: TemplateId }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const template = useTemplate(templateId);

  return (
    <Touchable onPress={() => navigation.navigate('TemplatePreview', { templateId })}>
      <Card style={styles.card}>
        <View style={styles.summary}>
          <ProgramSummary program={template}>
            <Text variant="caption">{t(`programs.templates.${templateId}.goal`)}</Text>
          </ProgramSummary>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8, paddingBottom: 4 },
  groupHeader: { paddingHorizontal: 4 },
  card: { alignItems: 'center', flexDirection: 'row', gap: 4, padding: SIZES.gap },
  summary: { flex: 1 },
});
