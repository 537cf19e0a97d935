/** Reanimated skips every animation while the system's Reduce Motion setting is on. */
export const TRANSITION_DURATION_MS = 240;
