const AXE_OPTIONS = { resultTypes: ['violations'], preload: false, selectors: false };

export const ALL_RULES = {
  // These rules are about the Tab key in browsers, which a phone does not have.
  rules: {
    'aria-hidden-focus': { enabled: false },
    'scrollable-region-focusable': { enabled: false },
  },
};
export const CONTRAST_RULES = { runOnly: ['color-contrast'] };

export async function findSeriousViolations(page, rules) {
  if (await page.evaluate(() => !globalThis.axe)) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  const violations = await page.evaluate(
    async options => (await globalThis.axe.run(options)).violations,
    { ...AXE_OPTIONS, ...rules },
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
}
