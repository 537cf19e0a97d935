// Lets this file import other TypeScript files.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { SOUND_NAMES } from "@candleday/domain/settings/settings";
import { t } from "@candleday/i18n";

import { readBuildEnvironment } from "./config/readBuildEnvironment";
import { version } from "./package.json";
import { DARK_COLORS, LIGHT_COLORS } from "./src/theme/colors";

const { isProduction, bundleId, appleTeamId, feedbackAddress } = readBuildEnvironment(process.env);
// The widget derives the same name from its own bundle id.
const appGroup = `group.${bundleId}`;

const ios: ExpoConfig["ios"] = {
  bundleIdentifier: bundleId,
  appleTeamId,
  icon: {
    light: "./assets/icons/icon.png",
    dark: "./assets/icons/icon-dark.png",
    tinted: "./assets/icons/icon-tinted.png",
  },
  config: { usesNonExemptEncryption: false },
  // Makes expo-document-picker's plugin write the entitlements for iCloud.<bundle id>.
  usesIcloudStorage: true,
  entitlements: { "com.apple.security.application-groups": [appGroup] },
  infoPlist: {
    // Shows the backup in the Files app, under iCloud Drive.
    NSUbiquitousContainers: {
      [`iCloud.${bundleId}`]: {
        NSUbiquitousContainerName: t("appName"),
        NSUbiquitousContainerIsDocumentScopePublic: true,
        NSUbiquitousContainerSupportedFolderLevels: "None",
      },
    },
  },
  // `pod install` merges in the reasons that the libraries declare.
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: [
      {
        NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
        // The app's own defaults, and the app group that it shares with the widget.
        NSPrivacyAccessedAPITypeReasons: ["CA92.1", "1C8F.1"],
      },
    ],
  },
};

const android: ExpoConfig["android"] = {
  package: bundleId,
  allowBackup: false,
  adaptiveIcon: {
    foregroundImage: "./assets/icons/adaptive-foreground.png",
    monochromeImage: "./assets/icons/adaptive-monochrome.png",
    backgroundColor: LIGHT_COLORS.accentMuted,
  },

  blockedPermissions: [
    "WRITE_CONTACTS",
    "READ_EXTERNAL_STORAGE",
    "WRITE_EXTERNAL_STORAGE",
    "SYSTEM_ALERT_WINDOW",
  ],
};

const plugins: ExpoConfig["plugins"] = [
  // Mods run in reverse order, so this must precede expo-notifications.
  "./plugins/withoutPushEntitlement.ts",
  [
    "expo-notifications",
    {
      icon: "./assets/icons/notification.png",
      color: LIGHT_COLORS.accentFill,
      sounds: SOUND_NAMES.map((soundName) => `./assets/sounds/${soundName}.wav`),
    },
  ],
  ["expo-contacts", { contactsPermission: t("permissions:contactsPurpose") }],
  [
    "expo-document-picker",
    { iCloudContainerEnvironment: isProduction ? "Production" : "Development" },
  ],
  [
    "expo-splash-screen",
    {
      image: "./assets/icons/splash.png",
      imageWidth: 160,
      backgroundColor: LIGHT_COLORS.background,
      dark: { image: "./assets/icons/splash-dark.png", backgroundColor: DARK_COLORS.background },
    },
  ],
  ["expo-dev-client", { addGeneratedScheme: !isProduction }],
  "expo-background-task",
  "@bacons/apple-targets",
];

const config: ExpoConfig = {
  name: t("appName"),
  slug: "candleday",
  scheme: "candleday",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icons/icon.png",
  ios,
  android,
  plugins,
  extra: { appGroup, feedbackAddress },
};

export default config;
