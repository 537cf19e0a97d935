import type { Scene } from "../scenes/Scene";
import { waitUntilStable } from "./actions";
import type { Phone } from "./openPhone";

export async function showScene({ page, installApp }: Phone, scene: Scene): Promise<void> {
  await installApp(scene);
  await scene.navigate?.(page);
  await waitUntilStable(page);
}
