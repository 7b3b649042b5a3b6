import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { EntryInput } from '../database/user-database';

export type TabParams = {
  Home: undefined;
  Report: undefined;
  Inspections: undefined;
  Uploads: undefined;
  Settings: undefined;
};

/** A form opens the snapshot or draft with its `reportId`. If there is none, its other params fill in the new report. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ProjectPicker: undefined;
  SignIn: undefined;
  EventForm: { reportId: string };
  DailyHseForm: { reportId: string; date?: string };
  NcrForm: { reportId: string; inspectionPointId?: string };
  WorkLogForm: { reportId: string; activityId?: string };
  Inspection: { reportId: string; inspectionId?: string };
  ReportDetail: { reportId: string };
  EntryForm: { input: EntryInput };
  Action: { actionId: string };
  WorkLogReview: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads the route types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface merges with the library's.
    interface RootParamList extends StackParams {}
  }
}
