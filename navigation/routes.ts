import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { EpochDay } from '../domain/calendar';
import type { TemplateId } from '../domain/programs/templates';
import type { ModeFilter } from '../domain/statistics/filters';

export type AuthRoutes = {
  SignIn: { email: string } | undefined;
  SignUp: { email: string };
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
};

export type TabRoutes = {
  Home: undefined;
  History: undefined;
  Programs: undefined;
  Courses: undefined;
  Settings: undefined;
};

/** Pushed screens cover the tab bar, so one stack holds the tabs and all of them. */
export type AccountRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  PairMeter: undefined;
  DeviceInfo: undefined;
  Configuration: undefined;
  Sync: undefined;
  WorkoutDetail: { workoutId: string };
  Statistics: undefined;
  PeriodSwims: { startDay: EpochDay; endDay: EpochDay; mode: ModeFilter };
  ProgramEditor: { programId: string } | undefined;
  ProgramTemplates: undefined;
  TemplatePreview: { templateId: TemplateId };
  CourseEditor: { courseId: string } | undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

type Routes = AuthRoutes & AccountRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AuthRoutes, AccountRoutes {}
  }
}
