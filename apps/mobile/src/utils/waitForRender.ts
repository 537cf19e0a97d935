export const RENDER_DELAY_MS = 50;

/** Lets a loading state reach the screen before synchronous work blocks the JavaScript thread. */
export function waitForRender(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
}
