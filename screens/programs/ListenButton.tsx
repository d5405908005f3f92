import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { type Action, Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import type { ProgramContent } from '../../domain/programs/steps';

import { CueRow } from './CueRow';
import { useCuePlayer } from './useCuePlayer';

interface ListenButtonProps {
  program: ProgramContent;
  style?: StyleProp<ViewStyle>;
}

/** Speaks the cue of each step, and lists the cues in a sheet for reading along. */
export function ListenButton({ program, style }: ListenButtonProps): ReactNode {
  const { t } = useTranslation();
  const { cues, activeIndex, playCues, stopCues } = useCuePlayer(program);
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): Promise<void> {
    setIsOpen(true);
    return playCues(0);
  }

  function closeSheet(): void {
    setIsOpen(false);
    stopCues();
  }

  const playbackAction: Action =
    activeIndex === null
      ? { label: t('programs.listen.playAll'), icon: 'play', onPress: () => playCues(0) }
      : { label: t('programs.listen.stop'), icon: 'stop', onPress: stopCues };

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="volume-high"
        label={t('programs.listen.button')}
        onPress={openSheet}
        style={style}
      />
      {isOpen && (
        <BottomSheet
          title={t('programs.listen.title')}
          subtitle={t('programs.listen.subtitle')}
          footer={<Button {...playbackAction} />}
          onClose={closeSheet}
        >
          <RowGroup>
            {cues.map((cue, index) => (
              <CueRow
                key={index}
                number={index + 1}
                cue={cue}
                isActive={index === activeIndex}
                onPress={() => playCues(index)}
              />
            ))}
          </RowGroup>
        </BottomSheet>
      )}
    </>
  );
}
