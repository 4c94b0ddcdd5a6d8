import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AppealRoutes } from './appealRoutes';
import type { CostRoutes } from './costRoutes';
import type { DeadlineRoutes } from './deadlineRoutes';
import type { LetterRoutes } from './letterRoutes';
import type { PrescriptionRoutes } from './prescriptionRoutes';
import type { SettingsRoutes } from './settingsRoutes';
import type { WizardRoutes } from './wizardRoutes';

export type TabRoutes = {
  Home: undefined;
  Prescriptions: undefined;
  Costs: undefined;
  Appeals: undefined;
};

export type RootRoutes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & AppealRoutes &
  CostRoutes &
  DeadlineRoutes &
  LetterRoutes &
  PrescriptionRoutes &
  SettingsRoutes &
  WizardRoutes;

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing contract
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootRoutes {}
  }
}
