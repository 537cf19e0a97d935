const APP_GROUPS_KEY = "com.apple.security.application-groups";

/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => ({
  type: "widget",
  name: "CandledayWidget",
  displayName: config.name,
  // WidgetPayload.swift derives the app group by removing this last component.
  bundleIdentifier: ".widget",
  // The app's lowest version. The default of 18.0 would hide the widget on iOS 16 and 17.
  deploymentTarget: "16.4",
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
