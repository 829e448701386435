import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Today: undefined;
  Library: undefined;
  Recall: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `lesson` continues to the next item afterwards; `practice` returns to the previous screen. */
  Trace: { charId: string; mode: 'lesson' | 'practice' };
  LessonSummary: undefined;
  RecallRound: { roundId: number };
  WriteFromMemory: { charIds: string[] };
  CharacterDetail: { charId: string };
  EditOrder: undefined;
  Credits: undefined;
  License: { title: string };
  About: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    // Declaration merging is how React Navigation types `useNavigation`.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
