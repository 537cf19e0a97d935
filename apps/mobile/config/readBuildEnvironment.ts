import { z } from "zod";

type BuildEnvironment = {
  isProduction: boolean;
  bundleId: string;
  appleTeamId: string | undefined;
  feedbackAddress: string;
};

const DEVELOPMENT_DEFAULTS = {
  BUNDLE_ID: "com.example.candleday",
  FEEDBACK_ADDRESS: "feedback@example.com",
};

const variablesSchema = z.object({
  APP_VARIANT: z.enum(["development", "production"]).default("development"),
  // The characters that both an iOS bundle id and an Android application id allow.
  BUNDLE_ID: z
    .string()
    .regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, "Expected reverse DNS of letters and digits")
    .default(DEVELOPMENT_DEFAULTS.BUNDLE_ID),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, "Expected 10 capital letters or digits")
    .optional(),
  FEEDBACK_ADDRESS: z.email().default(DEVELOPMENT_DEFAULTS.FEEDBACK_ADDRESS),
});

const environmentSchema = variablesSchema.superRefine((variables, context) => {
  if (variables.APP_VARIANT !== "production") return;
  const defaults = { ...DEVELOPMENT_DEFAULTS, APPLE_TEAM_ID: undefined };
  for (const name of ["BUNDLE_ID", "APPLE_TEAM_ID", "FEEDBACK_ADDRESS"] as const) {
    if (variables[name] !== defaults[name]) continue;
    context.addIssue({ code: "custom", path: [name], message: "Required for a production build" });
  }
});

/** Throws an error that names each malformed variable, and each missing one in production. */
export function readBuildEnvironment(
  environment: Record<string, string | undefined>,
): BuildEnvironment {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid build environment:\n${z.prettifyError(result.error)}`);
  }
  return {
    isProduction: result.data.APP_VARIANT === "production",
    bundleId: result.data.BUNDLE_ID,
    appleTeamId: result.data.APPLE_TEAM_ID,
    feedbackAddress: result.data.FEEDBACK_ADDRESS,
  };
}
