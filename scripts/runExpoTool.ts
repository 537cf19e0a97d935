import { execFileSync } from "node:child_process";

const OFFLINE_ENVIRONMENT = {
  CI: "1",
  EXPO_NO_DOTENV: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

const ENTRY_POINTS = { cli: "expo/bin/cli", autolinking: "expo/bin/autolinking" };

type RunOptions = { projectDirectory: string; environment?: Record<string, string> };

/** Runs an Expo tool without network access or local .env files. Returns its standard output. */
export function runExpoTool(
  tool: keyof typeof ENTRY_POINTS,
  toolArguments: string[],
  { projectDirectory, environment }: RunOptions,
): string {
  return execFileSync(process.execPath, [require.resolve(ENTRY_POINTS[tool]), ...toolArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    encoding: "utf8",
  });
}
