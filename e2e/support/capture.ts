import { ALL_RULES, CONTRAST_RULES, findSeriousViolations } from './accessibility';
import { captureLoadStates } from './loadStates';
import { test as base, expect } from './test';

const DEVICES = {
  large: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 24 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};
const ANIMATION_DURATION_MS = 500;
// Themes differ only in colour, so one of them is enough for the other rules.
const AXE_RULES_BY_THEME = { light: ALL_RULES, dark: CONTRAST_RULES, black: CONTRAST_RULES };

function setTheme(page, themeName) {
  return page.evaluate(async name => {
    globalThis.previewControls.setTheme(name);
    await new Promise(requestAnimationFrame);
  }, themeName);
}

export const test = base.extend({
  deviceName: ['large', { option: true }],
  themeNames: [Object.keys(AXE_RULES_BY_THEME), { option: true }],

  /** capture(name) saves a screenshot in each theme, and checks accessibility and the console. */
  capture: async ({ page, deviceName, themeNames }, provide) => {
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

    await provide(async name => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      for (const themeName of themeNames) {
        await setTheme(page, themeName);
        await page.screenshot({ path: `screenshots/${themeName}-${deviceName}/${name}.png` });
        const violations = await findSeriousViolations(page, AXE_RULES_BY_THEME[themeName]);
        expect.soft(violations, `${name} in ${themeName}`).toEqual([]);
      }
      await setTheme(page, 'light');
    });

    expect(consoleErrors).toEqual([]);
  },

  /** captureStates(name, operationNames, options?); see captureLoadStates. */
  captureStates: async ({ page, capture }, provide) => {
    await provide((...parameters) => captureLoadStates(page, capture, ...parameters));
  },
});

export { expect };
