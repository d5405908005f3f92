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
import { selectActiveProgram, selectPrograms } from '../../stores/programs';
import { PlanList } from '../plans/PlanList';

import { ActiveProgramCard } from './ActiveProgramCard';
import { ProgramRow } from './ProgramRow';

export function ProgramsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const programs = useAccountData(useShallow(selectPrograms));
  const activeProgram = useAccountData(selectActiveProgram);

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
            />
            <Button
              label={t('programs.createShort')}
              onPress={openEditor}
              style={styles.createButton}
            />
          </View>
        )
      }
    >
      <PlanList
        plans={programs}
        renderRow={(program) => <ProgramRow program={program} />}
        header={activeProgram && <ActiveProgramCard program={activeProgram} />}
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
  createButton: { flex: 1 },
  emptyButtons: { gap: 10, minWidth: 220 },
});
