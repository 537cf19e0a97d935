import Constants from "expo-constants";
import { z } from "zod";

import type { BuildInfo } from "@candleday/platform";

const expoConfigSchema = z.object({
  version: z.string(),
  extra: z.object({ feedbackAddress: z.string(), appGroup: z.string() }),
});

/** Reads the values that app.config.ts embeds in the build. */
export function readBuildConfig(): { buildInfo: BuildInfo; appGroup: string } {
  const { version, extra } = expoConfigSchema.parse(Constants.expoConfig);
  return {
    buildInfo: { version, feedbackAddress: extra.feedbackAddress },
    appGroup: extra.appGroup,
  };
}
