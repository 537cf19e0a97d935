import { expect, test } from "vitest";

import { readBuildEnvironment } from "./readBuildEnvironment";

const PRODUCTION_ENVIRONMENT = {
  APP_VARIANT: "production",
  BUNDLE_ID: "org.example.dates",
  APPLE_TEAM_ID: "ABCDE12345",
  FEEDBACK_ADDRESS: "hello@example.org",
};

test("a development build needs no variables", () => {
  expect(readBuildEnvironment({})).toEqual({
    isProduction: false,
    bundleId: "com.example.candleday",
    appleTeamId: undefined,
    feedbackAddress: "feedback@example.com",
  });
});

test("a production build takes its values from the environment", () => {
  expect(readBuildEnvironment(PRODUCTION_ENVIRONMENT)).toEqual({
    isProduction: true,
    bundleId: "org.example.dates",
    appleTeamId: "ABCDE12345",
    feedbackAddress: "hello@example.org",
  });
});

test.each(["BUNDLE_ID", "APPLE_TEAM_ID", "FEEDBACK_ADDRESS"])(
  "a production build refuses to go without %s",
  (name) => {
    expect(() => readBuildEnvironment({ ...PRODUCTION_ENVIRONMENT, [name]: undefined })).toThrow(
      name,
    );
  },
);

test.each([
  ["APP_VARIANT", "prod"],
  ["BUNDLE_ID", "candleday"],
  ["BUNDLE_ID", "org.my-company.dates"],
  ["APPLE_TEAM_ID", "abc"],
  ["FEEDBACK_ADDRESS", ""],
])("%s=%j is refused", (name, value) => {
  expect(() => readBuildEnvironment({ [name]: value })).toThrow(name);
});
