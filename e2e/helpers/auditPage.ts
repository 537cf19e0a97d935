import axe from "axe-core";

/** Returns axe-core's WCAG A and AA violations within the app. */
export async function listAccessibilityViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run(".phone", {
      runOnly: ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"],
      resultTypes: ["violations"],
      rules: {
        // Applies to scrolling with a desktop keyboard.
        "scrollable-region-focusable": { enabled: false },
        // Requires a row's whole text verbatim in its label, whereas a row reads as one sentence.
        "label-content-name-mismatch": { enabled: false },
      },
    }),
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`),
  );
}

/** Returns the text that is truncated or that leaves the screen, and the undersized controls. */
export function listLayoutFaults(page) {
  return page.evaluate(() => {
    const isExposed = (element) =>
      element.checkVisibility() && !element.closest("[aria-hidden=true]");
    const isInHorizontalScroller = (element) =>
      element !== null &&
      (getComputedStyle(element).overflowX === "auto" ||
        isInHorizontalScroller(element.parentElement));

    const clippedTexts = [...document.querySelectorAll(".phone [dir=auto]:not(input, textarea)")]
      .filter((element) => isExposed(element) && !isInHorizontalScroller(element))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < 0 || right > innerWidth || element.scrollWidth > element.clientWidth + 1;
      });
    // Seven calendar columns on a 320-point screen are 40 points wide.
    const smallControls = [
      ...document.querySelectorAll(
        ".phone :is([role=button], [role=radio], [role=checkbox], [role=tab])",
      ),
    ]
      .filter(isExposed)
      .filter((element) => element.offsetHeight < 44 || element.offsetWidth < 40);

    return [
      ...clippedTexts.map((element) => `Clipped text: ${element.textContent}`),
      ...smallControls.map((element) => `Small control: ${element.ariaLabel}`),
    ];
  });
}
