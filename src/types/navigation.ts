import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RootStackParamList = {
  Library: undefined;
  Editor: { chartId: string };
  WovenView: { chartId: string };
  WarpPlan: { chartId: string };
  Project: { projectId: string };
  Tracker: { projectId: string; chartId: string };
  Import: undefined;
  Settings: undefined;
  Help: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
