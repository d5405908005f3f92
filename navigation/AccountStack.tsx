import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { AccountRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<AccountRoutes>();

export function AccountStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
    </Stack.Navigator>
  );
}
