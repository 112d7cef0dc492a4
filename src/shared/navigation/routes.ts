import type { PathMode } from '@furrowline/contracts';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

export type TabParamList = {
  Machines: undefined;
  Fields: undefined;
  Drive: { machineId?: string; pathId?: string; jobId?: string } | undefined;
  History: { machineId?: string; fieldId?: string } | undefined;
  Support: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  PasswordReset: { email?: string } | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  MachineDetail: { machineId: string };
  MachineEditor: { machineId?: string } | undefined;
  ControlSettings: { machineId: string };
  WorkPresetEditor: { machineId: string; presetId?: string };
  Calibration: { machineId: string };
  FieldDetail: { fieldId: string };
  FieldEditor: { fieldId?: string } | undefined;
  PathEditor: { fieldId: string; mode: PathMode; pathId?: string };
  Import: { fieldId?: string } | undefined;
  Restore: undefined;
  JobDetail: { jobId: string };
  Manual: { itemId: string };
  Settings: undefined;
  SyncStatus: undefined;
  OfflineMaps: { fieldId?: string } | undefined;
  AccountDeletion: undefined;
  Licences: undefined;
};

type ParamList = StackParamList & TabParamList;

export type ScreenProps<Name extends keyof ParamList> = NativeStackScreenProps<
  ParamList,
  Name
>;

/** A screen that a feature contributes to the tab or stack navigator, chosen by `name`. */
export type ScreenDefinition = {
  [Name in keyof ParamList]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    /** Default header title. A screen without one has no header. */
    titleKey?: ParseKeys;
  };
}[keyof ParamList];

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
