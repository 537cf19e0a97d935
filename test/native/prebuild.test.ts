import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

import plistModule from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins.js";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { SOUND_NAMES } from "@candleday/domain/settings/settings";

import { runExpoTool } from "../../scripts/runExpoTool";

const ENVIRONMENT = {
  APP_VARIANT: "production",
  BUNDLE_ID: "org.example.dates",
  APPLE_TEAM_ID: "ABCDE12345",
  FEEDBACK_ADDRESS: "hello@example.org",
};
const SOUND_FILE_NAMES = SOUND_NAMES.map((soundName) => `${soundName}.wav`);
const GENERATED_DIRECTORIES = ["ios", "android", ".expo"].map((name) => join("apps/mobile", name));
const APP_ENTITLEMENTS = "ios/Candleday/Candleday.entitlements";
const WIDGET_ENTITLEMENTS = "ios/.targets/CandledayWidget/generated.entitlements";
const XCODE_PROJECT = "ios/Candleday.xcodeproj/project.pbxproj";

const temporaryDirectory = mkdtempSync(join(tmpdir(), "candleday-prebuild-"));
const projectDirectory = join(temporaryDirectory, "mobile");

const readText = (path) => readFileSync(join(projectDirectory, path), "utf8");
const readPlist = (path) => plistModule.parse(readText(path));
const listFiles = (path) => readdirSync(join(projectDirectory, path));
const readManifest = () =>
  AndroidConfig.Manifest.readAndroidManifestAsync(
    join(projectDirectory, "android/app/src/main/AndroidManifest.xml"),
  );

function listBuildSettingValues(name) {
  const matches = readText(XCODE_PROJECT).matchAll(new RegExp(`\\s${name} = "?(.+?)"?;`, "g"));
  return [...new Set([...matches].map(([, value]) => value))];
}

// Runs in a copy, so that a developer's own native projects are left alone.
beforeAll(() => {
  cpSync("apps/mobile", projectDirectory, {
    recursive: true,
    filter: (path) => !GENERATED_DIRECTORIES.includes(join(path)),
  });
  symlinkSync(resolve("node_modules"), join(temporaryDirectory, "node_modules"), "junction");
  runExpoTool("cli", ["prebuild", "--no-install"], { projectDirectory, environment: ENVIRONMENT });
}, 300_000);

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

describe("the iOS project", () => {
  test("has the app target and the widget extension target", () => {
    expect(listBuildSettingValues("productType").sort()).toEqual([
      "com.apple.product-type.app-extension",
      "com.apple.product-type.application",
    ]);
  });

  test("takes its bundle ids and team from the environment", () => {
    expect(listBuildSettingValues("PRODUCT_BUNDLE_IDENTIFIER").sort()).toEqual([
      "org.example.dates",
      "org.example.dates.widget",
    ]);
    expect(listBuildSettingValues("DEVELOPMENT_TEAM")).toEqual(["ABCDE12345"]);
  });

  test("gives the widget the app's lowest iOS version", () => {
    expect(listBuildSettingValues("IPHONEOS_DEPLOYMENT_TARGET")).toEqual(["16.4"]);
  });

  test.each([APP_ENTITLEMENTS, WIDGET_ENTITLEMENTS])("has the app group in %s", (path) => {
    expect(listBuildSettingValues("CODE_SIGN_ENTITLEMENTS")).toContain(path.replace("ios/", ""));
    expect(readPlist(path)["com.apple.security.application-groups"]).toEqual([
      "group.org.example.dates",
    ]);
  });

  test("has the iCloud container", () => {
    expect(readPlist(APP_ENTITLEMENTS)).toMatchObject({
      "com.apple.developer.icloud-container-environment": "Production",
      "com.apple.developer.icloud-container-identifiers": ["iCloud.org.example.dates"],
      "com.apple.developer.ubiquity-container-identifiers": ["iCloud.org.example.dates"],
      "com.apple.developer.icloud-services": ["CloudDocuments"],
    });
  });

  test("has no push entitlement", () => {
    expect(Object.keys(readPlist(APP_ENTITLEMENTS))).not.toContain("aps-environment");
  });

  test.each(SOUND_FILE_NAMES)("bundles %s", (fileName) => {
    expect(listFiles("ios/Candleday")).toContain(fileName);
    expect(readText(XCODE_PROJECT)).toContain(`${fileName} in Resources`);
  });

  test("opens candleday: URLs", () => {
    const { CFBundleURLTypes } = readPlist("ios/Candleday/Info.plist");
    expect(CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain("candleday");
  });

  test("explains contacts access in the app's own words", () => {
    expect(readPlist("ios/Candleday/Info.plist").NSContactsUsageDescription).toMatch(/birthdays/);
  });

  test("has no other purpose string than the dev client's, which release builds strip", () => {
    const keys = Object.keys(readPlist("ios/Candleday/Info.plist"));
    expect(keys.filter((key) => key.endsWith("UsageDescription"))).toEqual([
      "NSContactsUsageDescription",
      "NSLocalNetworkUsageDescription",
    ]);
    expect(readText(XCODE_PROJECT)).toContain("Delete :NSLocalNetworkUsageDescription");
  });

  test("runs in the background for tasks only", () => {
    expect(readPlist("ios/Candleday/Info.plist").UIBackgroundModes).toEqual([
      "fetch",
      "processing",
    ]);
  });

  test.each(["ios/Candleday", "targets/widget"])("has a privacy manifest in %s", (directory) => {
    expect(readPlist(`${directory}/PrivacyInfo.xcprivacy`)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
          NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(["1C8F.1"]),
        },
      ],
    });
  });

  test("has a light, a dark and a tinted icon", () => {
    const { images } = JSON.parse(
      readText("ios/Candleday/Images.xcassets/AppIcon.appiconset/Contents.json"),
    );
    expect(images.map(({ appearances }) => appearances?.[0].value ?? "light")).toEqual([
      "light",
      "dark",
      "tinted",
    ]);
  });
});

describe("the Android project", () => {
  test("declares contacts and otherwise only permissions that show no prompt", async () => {
    const { manifest } = await readManifest();
    const permissions = manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
    expect(permissions).toEqual(["INTERNET", "READ_CONTACTS", "VIBRATE"]);
  });

  test("is left out of the system's cloud backup", async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());
    expect(application.$["android:allowBackup"]).toBe("false");
  });

  test("opens candleday: URLs", async () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(await readManifest())).toEqual([
      "candleday",
    ]);
  });

  test("bundles every sound", () => {
    expect(listFiles("android/app/src/main/res/raw")).toEqual(
      expect.arrayContaining(SOUND_FILE_NAMES),
    );
  });

  test("has a notification icon", () => {
    expect(listFiles("android/app/src/main/res/drawable-xxhdpi")).toContain(
      "notification_icon.png",
    );
  });
});
