import { expect, test } from "vitest";

import { SCENES } from "../scenes";
import { listAccessibilityViolations, listLayoutFaults } from "./auditPage";
import { setUpPhone } from "./setUpPhone";
import { showScene } from "./showScene";

/** Declares one test per scene. Each display has its own test file, so they run in parallel. */
export function auditScenes(display) {
  const phone = setUpPhone(display);
  test.each(SCENES)("$name has no accessibility or layout fault", async (scene) => {
    await showScene(phone, scene);
    const faults = [
      ...(await listAccessibilityViolations(phone.page)),
      ...(await listLayoutFaults(phone.page)),
    ];
    expect(faults).toEqual([]);
  });
}
