import type { Mode } from '../domain/entities';

import type { IconName } from './Icon';

export const MODE_ICONS: Record<Mode, IconName> = { pool: 'water', open_water: 'navigate' };
