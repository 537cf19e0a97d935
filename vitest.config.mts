import { defineConfig } from "vitest/config";

const sharedOptions = { setupFiles: ["test/seedProperties.ts"], testTimeout: 60_000 };

// Vitest runs *.test.ts. Jest runs *.test.tsx, which need React Native.
export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...sharedOptions,
          name: "utc",
          env: { TZ: "UTC" },
          include: ["{apps,packages,dev,scripts,test}/**/*.test.ts"],
        },
      },
      {
        // DST starts at midnight in Santiago, so one day a year has no 00:00.
        test: {
          ...sharedOptions,
          name: "santiago",
          env: { TZ: "America/Santiago" },
          include: ["packages/domain/{date,event,reminder,calendar,widget}/*.test.ts"],
        },
      },
    ],
  },
});
