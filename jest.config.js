const preset = require("jest-expo/ios/jest-preset");

const [ignoredModulesPattern, ...otherIgnorePatterns] = preset.transformIgnorePatterns;

// Jest runs *.test.tsx, which need React Native. Vitest runs *.test.ts.
module.exports = {
  preset: "jest-expo/ios",
  testMatch: ["<rootDir>/{apps,test}/**/*.test.tsx"],
  testTimeout: 120_000,
  fakeTimers: { enableGlobally: true },
  restoreMocks: true,
  setupFiles: ["<rootDir>/test/setUpJest.js"],
  resolver: "react-native-worklets/jest/resolver.js",
  moduleNameMapper: { "\\.css$": "<rootDir>/test/emptyStyleSheet.js" },
  transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [
    ignoredModulesPattern.replace("(?!(", "(?!(lucide-react-native|@shopify/flash-list|"),
    ...otherIgnorePatterns,
  ],
};
