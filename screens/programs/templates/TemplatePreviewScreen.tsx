import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { Text } from '../../../components/Text';
import { useGuardedAction } from '../../../components/useGuardedAction';
import { useToast } from '../../../components/useToast';
import { useAccount } from '../../../context/AccountContext';
import { useServices } from '../../../context/ServicesContext';
import type { ScreenProps } from '../../../navigation/routes';
import { copyProgram } from '../../../stores/programs';
import { ListenButton } from '../ListenButton';
import { ProgramOverview } from '../ProgramOverview';
import { StepSummary } from '../StepSummary';

import { useTemplate } from './useTemplate';

export function TemplatePreviewScreen({
  navigation,
  route,
}: ScreenProps<'TemplatePreview'>): ReactNode {
  const { templateId } = route.params;
  const { t } = useTranslation();
  const { database } = useAccount();
  const runAction = useGuardedAction();
  const showToast = useToast();
  const template = useTemplate(templateId);
  // One ID for each visit, so that a double tap makes one copy.
  const [programId] = useState(useServices().generateId);

  async function copyTemplate(): Promise<void> {
    if (!(await runAction(() => copyProgram(database, programId, template)))) return;
    showToast({ tone: 'success', title: t('programs.toasts.copied') });
    navigation.popTo('Tabs');
    navigation.navigate('ProgramEditor', { programId });
  }

  return (
    <Screen
      header={<StackHeader title={t('programs.templates.previewTitle')} />}
      footer={<Button icon="add" label={t('programs.templates.use')} onPress={copyTemplate} />}
    >
      <ProgramOverview program={template} />
      <Banner
        tone="accent"
        icon="bulb"
        title={t(`programs.templates.${templateId}.goal`)}
        message={t(`programs.templates.${templateId}.tip`)}
      />
      <RowGroup>
        {template.steps.map((step, index) => (
          <StepSummary key={index} step={step} unit={template.distanceUnit} />
        ))}
      </RowGroup>
      <ListenButton program={template} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('programs.templates.useHint')}
      </Text>
    </Screen>
  );
}
