import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useAccountData } from '../../context/AccountContext';
import { selectActivePlan } from '../../stores/plans';
import { selectPrograms } from '../../stores/programs';
import { MeterModeBanner } from '../plans/MeterModeBanner';
import { PlanList } from '../plans/PlanList';

import { ActiveProgramCard } from './ActiveProgramCard';
import { ProgramRow } from './ProgramRow';

export function ProgramsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const programs = useAccountData(useShallow(selectPrograms));
  const activeProgram = useAccountData((data) => selectActivePlan(data, 'programs'));

  function openEditor(): void {
    navigation.navigate('ProgramEditor');
  }

  function openTemplates(): void {
    navigation.navigate('ProgramTemplates');
  }

  return (
    <Screen
      isScrollable={false}
      header={<TabHeader icon="list" title={t('common.tabs.Programs')} />}
      footer={
        programs.length > 0 && (
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label={t('programs.templates.title')}
              onPress={openTemplates}
              style={styles.button}
            />
            <Button
              icon="add"
              label={t('programs.createShort')}
              onPress={openEditor}
              style={styles.button}
            />
          </View>
        )
      }
    >
      <PlanList
        plans={programs}
        renderRow={(program) => <ProgramRow program={program} />}
        header={
          activeProgram && (
            <>
              <ActiveProgramCard program={activeProgram} />
              <MeterModeBanner kind="programs" id={activeProgram.id} />
            </>
          )
        }
        emptyState={
          <EmptyState
            icon="list"
            title={t('programs.empty.title')}
            message={t('programs.empty.message')}
          >
            <View style={styles.emptyButtons}>
              <Button icon="add" label={t('programs.create')} onPress={openEditor} />
              <Button
                variant="secondary"
                label={t('programs.empty.templates')}
                onPress={openTemplates}
              />
            </View>
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8 },
  emptyButtons: { gap: 10, minWidth: 220 },
});
