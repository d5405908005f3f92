import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Haptics } from '../Services';

export const haptics: Haptics = {
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  playTick: () => void impactAsync(ImpactFeedbackStyle.Light),
};
