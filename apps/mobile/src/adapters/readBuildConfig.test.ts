import { expect, test, vi } from "vitest";

import packageJson from "../../package.json";
import { readBuildConfig } from "./readBuildConfig";

vi.mock("tsx/cjs", () => ({}));
vi.mock("expo-constants", async () => ({
  default: { expoConfig: (await import("../../app.config")).default },
}));

test("the app reads the values that app.config.ts embeds", () => {
  expect(readBuildConfig()).toEqual({
    buildInfo: { version: packageJson.version, feedbackAddress: "feedback@example.com" },
    appGroup: "group.com.example.candleday",
  });
});
