import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { useServices } from '../context/ServicesContext';

import type { Action } from './Button';

const SHORT_VISIBILITY_MS = 3000;
const LONG_VISIBILITY_MS = 6000;
/** A closing sheet must unmount first, or its own `ToastHost` would unmount with the toast in it. */
const SHOW_DELAY_MS = 100;

export interface ToastContent {
  tone: 'success' | 'error';
  title: string;
  message?: string;
  action?: Action;
}

export function useToast(): (content: ToastContent) => void {
  const { haptics } = useServices();

  return useCallback(
    (content) => {
      const isBrief = content.tone === 'success' && !content.action;
      const visibilityTime = isBrief ? SHORT_VISIBILITY_MS : LONG_VISIBILITY_MS;
      if (content.tone === 'success') haptics.playSuccess();
      AccessibilityInfo.announceForAccessibility(content.title);
      setTimeout(
        () => Toast.show({ type: 'themed', props: content, visibilityTime }),
        SHOW_DELAY_MS,
      );
    },
    [haptics],
  );
}
