import type { IconName } from './Icon';
import type { Mode } from '../domain/entities';

export const MODE_ICONS: Record<Mode, IconName> = { pool: 'water', open_water: 'navigate' };
