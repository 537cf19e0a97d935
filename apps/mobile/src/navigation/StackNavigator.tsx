import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { t } from "@candleday/i18n";

import { AboutScreen } from "../components/about/AboutScreen";
import { RestoreScreen } from "../components/backup/RestoreScreen";
import { ContactsImportScreen } from "../components/contacts/ContactsImportScreen";
import { EventDetailsScreen } from "../components/eventDetails/EventDetailsScreen";
import { EventEditorScreen } from "../components/eventEditor/EventEditorScreen";
import { GreetingComposerScreen } from "../components/greeting/GreetingComposerScreen";
import { ImportPreviewScreen } from "../components/import/ImportPreviewScreen";
import { ImportSourcesScreen } from "../components/import/ImportSourcesScreen";
import { RestoreSourcesScreen } from "../components/import/RestoreSourcesScreen";
import { OnboardingScreen } from "../components/onboarding/OnboardingScreen";
import { ReminderDefaultsScreen } from "../components/settings/ReminderDefaultsScreen";
import { SoundPickerScreen } from "../components/settings/SoundPickerScreen";
import { TagEditorScreen } from "../components/tags/TagEditorScreen";
import { TagListScreen } from "../components/tags/TagListScreen";
import { WishEditorScreen } from "../components/wishes/WishEditorScreen";
import { useTheme } from "../theme/ThemeProvider";
import type { StackParamList } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackParamList>();

type StackNavigatorProps = { initialRouteName: keyof StackParamList };

export function StackNavigator({ initialRouteName }: StackNavigatorProps): ReactElement {
  const { colors, textStyles } = useTheme();
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{
        title: "",
        headerBackTitle: t("back"),
        headerShadowVisible: false,
        headerStyle: { backgroundColor: colors.background },
        headerTintColor: colors.accent,
        headerTitleAlign: "center",
        headerTitleStyle: {
          color: colors.foreground,
          fontSize: textStyles.header.fontSize,
          fontWeight: "600",
        },
      }}
    >
      <Stack.Group screenOptions={{ headerShown: false, title: t("appName") }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      </Stack.Group>

      <Stack.Screen name="EventDetails" component={EventDetailsScreen} />
      <Stack.Screen
        name="ReminderDefaults"
        component={ReminderDefaultsScreen}
        options={{ title: t("settings:defaults.title") }}
      />
      <Stack.Screen
        name="SoundPicker"
        component={SoundPickerScreen}
        options={{ title: t("settings:sound.title") }}
      />
      <Stack.Screen name="Tags" component={TagListScreen} options={{ title: t("tags:title") }} />
      <Stack.Screen name="About" component={AboutScreen} options={{ title: t("about:title") }} />

      <Stack.Screen name="ImportSources" component={ImportSourcesScreen} />
      <Stack.Screen name="RestoreSources" component={RestoreSourcesScreen} />
      <Stack.Screen name="ContactsImport" component={ContactsImportScreen} />
      <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />

      <Stack.Group screenOptions={{ presentation: "modal", headerBackVisible: false }}>
        <Stack.Screen
          name="EventEditor"
          component={EventEditorScreen}
          options={({ route }) => ({
            title: route.params.eventId ? t("editor:editTitle") : t("editor:newTitle"),
          })}
        />
        <Stack.Screen
          name="GreetingComposer"
          component={GreetingComposerScreen}
          options={{ title: t("greeting:title") }}
        />
        <Stack.Screen
          name="WishEditor"
          component={WishEditorScreen}
          options={{ title: t("wishes:editor.title") }}
        />
        <Stack.Screen
          name="TagEditor"
          component={TagEditorScreen}
          options={({ route }) => ({
            title: route.params.tagId ? t("tags:editTag") : t("tags:newTag"),
          })}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
