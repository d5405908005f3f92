import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';

const TIPS = [
  { key: 'power', icon: 'power' },
  { key: 'water', icon: 'water' },
  { key: 'distance', icon: 'contract' },
  { key: 'otherDevice', icon: 'tablet-portrait-outline' },
] as const;

export function ConnectionHelp(): ReactNode {
  const { t } = useTranslation();

  return (
    <RowGroup>
      {TIPS.map(({ key, icon }) => (
        <ListRow
          key={key}
          leading={<IconTile icon={icon} />}
          title={t(`meter.help.${key}.title`)}
          subtitle={t(`meter.help.${key}.message`)}
        />
      ))}
    </RowGroup>
  );
}
