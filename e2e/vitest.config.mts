import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["e2e/*.test.ts"],
    globalSetup: ["e2e/helpers/globalSetup.ts"],
    testTimeout: 120_000,
    hookTimeout: 60_000,
    maxWorkers: "75%",
  },
});
