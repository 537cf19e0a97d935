/** Each tone is also the colour token of text and icons on its background. */
export type Tone = "accent" | "danger" | "success";

export const TONE_BACKGROUNDS: Record<Tone, string> = {
  accent: "bg-accentMuted",
  danger: "bg-dangerMuted",
  success: "bg-successMuted",
};
