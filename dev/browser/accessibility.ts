import axe from 'axe-core';
import type { Page } from 'playwright-core';

const NAME_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'label',
  'link-name',
];

// React Native for Web gives every pressable a tabindex, with or without a role.
const ROLELESS_CONTROL_SELECTOR = 'div[tabindex="0"]:not([role]):not([aria-hidden="true"]):not([aria-hidden="true"] *)';

/** Describes each visible control that has no role or no accessible name. */
export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  await page.evaluate(`globalThis.axe ? null : (() => { ${axe.source} })()`);
  const results = await page.evaluate<axe.AxeResults>(
    `axe.run(${JSON.stringify({ runOnly: NAME_RULES, resultTypes: ['violations'] })})`,
  );
  const unnamedControls = results.violations.flatMap((violation) =>
    violation.nodes.map((node) => node.html.replaceAll(/ (class|style)="[^"]*"/g, '').slice(0, 160)),
  );
  const rolelessControls = await page
    .locator(ROLELESS_CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements) => elements.map((element) => element.ariaLabel ?? element.textContent.slice(0, 60)));

  return [
    ...unnamedControls.map((html) => `Control without an accessible name: ${html}`),
    ...rolelessControls.map((text) => `Control without a role: "${text}"`),
  ];
}
