import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR = 'button, input, textarea, [tabindex="0"]';

/** Describes each visible control that lacks a role, an accessible name or the minimum size. */
export function listControlProblems(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls.flatMap((control) => {
          if (control.closest('[aria-hidden="true"]')) return [];
          const name = control.getAttribute('aria-label') ?? control.innerText.trim();
          const { width, height } = control.getBoundingClientRect();
          const problems = [
            control.tagName === 'DIV' && !control.role && 'has no role',
            !name && 'has no accessible name',
            Math.round(Math.min(width, height)) < minSize && `measures ${width} by ${height}`,
          ];
          const description = `${control.role ?? control.tagName} "${name.slice(0, 40)}"`;
          return problems.filter(Boolean).map((problem) => `${description} ${problem}`);
        }),
      MIN_TARGET_SIZE,
    );
}

/** Multiplies the size of the text now in the page, as a phone's text size setting does. */
export async function scaleText(page: Page, factor: number): Promise<void> {
  await page.locator('[dir="auto"]:not([data-scaled])').evaluateAll((elements, scale) => {
    for (const element of elements) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      element.dataset.scaled = 'true';
    }
  }, factor);
}
