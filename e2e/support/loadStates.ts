import { expect } from '@playwright/test';
import openApi from '../../server/openapi.json';
import { API_URL } from './addresses';

const EMPTY_PAGE = { items: [], nextCursor: null };

/** operationName is a function of the generated client, such as 'getDigest'. */
function getPathPattern(operationName) {
  const operationId = operationName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
  const [path] = Object.entries(openApi.paths).find(
    ([, methods]) => methods.get?.operationId === operationId,
  );
  return new RegExp(`^${path.replace(/{\w+}/g, '[^/]+')}$`);
}

/** Reloads the operations through handleRoute, and keeps that route while action runs. */
async function interceptOperations(page, operationNames, handleRoute, action) {
  const patterns = operationNames.map(getPathPattern);
  const isMatch = url =>
    url.origin === API_URL && patterns.some(pattern => pattern.test(url.pathname));
  await page.route(isMatch, handleRoute);
  await resetQueries(page, operationNames);
  await action();
  await page.unroute(isMatch, handleRoute);
}

function resetQueries(page, operationNames) {
  return page.evaluate(names => globalThis.previewControls.resetQueries(names), operationNames);
}

/**
 * Takes the loaded screen through its offline, loading, empty and failed states, and captures each
 * as `${name}-${state}`. The empty state needs emptyText, and emptyBody unless it is a page.
 */
export async function captureLoadStates(page, capture, name, operationNames, options = {}) {
  const { emptyText, emptyBody = EMPTY_PAGE } = options;

  async function captureWhenVisible(state, locator) {
    await expect(locator.filter({ visible: true }).first()).toBeVisible();
    await capture(`${name}-${state}`);
  }

  function captureResponse(state, handleRoute, locator) {
    return interceptOperations(page, operationNames, handleRoute, () =>
      captureWhenVisible(state, locator),
    );
  }

  await page.context().setOffline(true);
  await captureWhenVisible('offline', page.getByText(/offline/i));
  await page.context().setOffline(false);

  await captureResponse('loading', () => {}, page.getByRole('progressbar'));
  if (emptyText) {
    const replyEmpty = route => route.fulfill({ json: emptyBody });
    await captureResponse('empty', replyEmpty, page.getByText(emptyText));
  }
  const retryButton = page.getByRole('button', { name: 'Retry' });
  await captureResponse('failed', route => route.abort(), retryButton);
}
