import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { CourseEditorScreen } from '../screens/courses/CourseEditorScreen';
import { WorkoutDetailScreen } from '../screens/history/workout/WorkoutDetailScreen';
import { ConfigurationScreen } from '../screens/meter/configuration/ConfigurationScreen';
import { DeviceInfoScreen } from '../screens/meter/deviceInfo/DeviceInfoScreen';
import { PairMeterScreen } from '../screens/meter/pairing/PairMeterScreen';
import { SyncScreen } from '../screens/meter/sync/SyncScreen';
import { ProgramEditorScreen } from '../screens/programs/ProgramEditorScreen';
import { ProgramTemplatesScreen } from '../screens/programs/templates/ProgramTemplatesScreen';
import { TemplatePreviewScreen } from '../screens/programs/templates/TemplatePreviewScreen';
import { ChangePasswordScreen } from '../screens/settings/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/settings/account/DeleteAccountScreen';
import { PeriodSwimsScreen } from '../screens/statistics/PeriodSwimsScreen';
import { StatisticsScreen } from '../screens/statistics/StatisticsScreen';

import type { AccountRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<AccountRoutes>();

// From iOS 26 the back swipe starts anywhere by default, and would take over sliders and charts.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false, headerShown: false };

export function AccountStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="PairMeter" component={PairMeterScreen} />
      <Stack.Screen name="DeviceInfo" component={DeviceInfoScreen} />
      <Stack.Screen name="Configuration" component={ConfigurationScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="WorkoutDetail" component={WorkoutDetailScreen} />
      <Stack.Screen name="Statistics" component={StatisticsScreen} />
      <Stack.Screen name="PeriodSwims" component={PeriodSwimsScreen} />
      <Stack.Screen name="ProgramEditor" component={ProgramEditorScreen} />
      <Stack.Screen name="ProgramTemplates" component={ProgramTemplatesScreen} />
      <Stack.Screen name="TemplatePreview" component={TemplatePreviewScreen} />
      <Stack.Screen name="CourseEditor" component={CourseEditorScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
