import { seedStore } from './storage';
import { test as base, expect } from './test';

const DEVICES = {
  large: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 24 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};
const ANIMATION_DURATION_MS = 500;
const AXE_OPTIONS = {
  resultTypes: ['violations'],
  preload: false,
  selectors: false,
  // These rules are about the Tab key in browsers, which a phone does not have.
  rules: {
    'aria-hidden-focus': { enabled: false },
    'scrollable-region-focusable': { enabled: false },
  },
};

async function findSeriousViolations(page) {
  if (await page.evaluate(() => !globalThis.axe)) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  const violations = await page.evaluate(
    async options => (await globalThis.axe.run(options)).violations,
    AXE_OPTIONS,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
}

export const test = base.extend({
  themeName: ['light', { option: true }],
  deviceName: ['large', { option: true }],

  /** capture(name) saves a screenshot, and checks accessibility and the console. */
  capture: async ({ page, themeName, deviceName }, provide) => {
    const { viewport, insets } = DEVICES[deviceName];
    const consoleErrors = [];
    page.on('console', message => {
      // The failed and offline states cut requests on purpose.
      const isNetworkError = /Failed to load resource|WebSocket connection/.test(message.text());
      if (message.type() === 'error' && !isNetworkError) consoleErrors.push(message.text());
    });
    await page.setViewportSize(viewport);
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await seedStore(page, 'theme', { preference: themeName });

    await provide(async name => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `screenshots/${themeName}-${deviceName}/${name}.png` });
      expect.soft(await findSeriousViolations(page), name).toEqual([]);
    });

    expect(consoleErrors).toEqual([]);
  },
});

export { expect };
