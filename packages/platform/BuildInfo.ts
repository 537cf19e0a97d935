export type BuildInfo = { version: string; feedbackAddress: string };
