import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { ChecklistItemId } from '../domain/checklist';
import type { RunRequest } from '../domain/run';
import type { RunRestriction } from '../domain/runAccess';
import type { TestId } from '../domain/testDefinitions';

type PaywallReason = RunRestriction | 'report_limit' | 'upgrade';

export type TabRoutes = {
  Dashboard: undefined;
  Tests: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  TestRunner: undefined;
  ReportDetail: { reportId: string };
  Compare: { reportId: string };
  TestHistory: { testId: TestId };
  Checklist: { reportId: string };
  ChecklistItem: { reportId: string; itemId: ChecklistItemId };
  Sensors: undefined;
  Connectivity: undefined;
  /** `runRequest` is the run that starts after a purchase. */
  Paywall: { reason: PaywallReason; runRequest?: RunRequest };
  Information: { topic: 'about' | 'terms' | 'privacy' };
};

export type StackNavigation = NativeStackNavigationProp<StackRoutes>;

export type StackScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;
