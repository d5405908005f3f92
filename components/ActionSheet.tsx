import type { ReactNode } from 'react';

import { BottomSheet } from './BottomSheet';
import type { Action } from './Button';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

export interface MenuAction extends Action {
  subtitle?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: MenuAction[];
  onClose: () => void;
}

/** A menu. It calls `onClose` before the chosen action, which may therefore open another sheet. */
export function ActionSheet({ title, subtitle, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <BottomSheet title={title} subtitle={subtitle} onClose={onClose}>
      <RowGroup>
        {actions.map(({ label, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            title={label}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
