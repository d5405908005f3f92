import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { AuthRoutes } from './routes';

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthStack(): ReactNode {
  return <Stack.Navigator screenOptions={{ headerShown: false }}></Stack.Navigator>;
}
