import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { EntryKind } from '@/db/schema';
import type { IsoDate } from '@/lib/dates';

export type TabParamList = {
  Home: undefined;
  Calendar: undefined;
  Cargo: undefined;
  Money: undefined;
  Maintenance: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  DailyReport: { date: IsoDate };
  /** `suggestedEndTime` turns an active workday's form into one that finishes it. */
  WorkdayForm: { workdayId: string; suggestedEndTime?: number } | { date: IsoDate };
  EntryForm: { entryId: string } | { kind: EntryKind; date?: IsoDate };
  CargoForm: { tripId: string } | { date?: IsoDate; repeatedTripId?: string };
  CycleEditor: undefined;
  EndCycleForm: undefined;
  Statistics: { month: IsoDate };
  MaintenanceItem: { itemId: string };
  MaintenanceItemForm: { itemId?: string };
  ServiceRecordForm: { recordId: string } | { itemId?: string };
  OdometerForm: undefined;
  Export: { month?: IsoDate };
  Settings: undefined;
  VehicleForm: undefined;
  CurrencyPicker: undefined;
  DailyGoalForm: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  // React Navigation reads the route types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
