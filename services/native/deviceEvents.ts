import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { DeviceEvents } from '../Services';

// By default NetInfo polls a Google address. The app needs only the state of the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceEvents: DeviceEvents = {
  subscribeToNetwork: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is "inactive" under a permission prompt or Control Center, with the app still in view.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
