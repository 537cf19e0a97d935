import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { WishOccasion } from "@candleday/domain/wish/wish";

export type TabParamList = {
  Events: undefined;
  Calendar: undefined;
  Wishes: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  EventDetails: { eventId: string };
  EventEditor: { eventId?: string; date?: { day: number; month: number } };
  GreetingComposer: { eventId?: string; wishId?: string };
  /** With a built-in `wishId`, saving creates a copy. */
  WishEditor: { occasion: WishOccasion; wishId?: string };
  ReminderDefaults: undefined;
  SoundPicker: undefined;
  Tags: undefined;
  TagEditor: { tagId?: string };
  About: undefined;

  ImportSources: undefined;
  RestoreSources: undefined;
  ContactsImport: undefined;
  ImportPreview: undefined;
  Restore: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
