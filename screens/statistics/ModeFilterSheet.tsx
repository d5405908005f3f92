import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { MODE_ICONS } from '../../components/modeIcons';
import { RowGroup } from '../../components/RowGroup';
import { Touchable } from '../../components/Touchable';
import { MODE_FILTERS, type ModeFilter } from '../../domain/statistics/filters';

interface ModeFilterSheetProps {
  mode: ModeFilter;
  onChange: (mode: ModeFilter) => void;
  onClose: () => void;
}

export function ModeFilterSheet({ mode, onChange, onClose }: ModeFilterSheetProps): ReactNode {
  const { t } = useTranslation();

  function selectMode(option: ModeFilter): void {
    onChange(option);
    onClose();
  }

  return (
    <BottomSheet title={t('history.filter')} onClose={onClose}>
      <RowGroup>
        {MODE_FILTERS.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === mode}
            onPress={() => selectMode(option)}
          >
            <ListRow
              icon={option === 'all' ? 'apps' : MODE_ICONS[option]}
              title={t(`common.modes.${option}`)}
              trailing={option === mode && <Icon name="checkmark" size={22} color="accent" />}
            />
          </Touchable>
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
