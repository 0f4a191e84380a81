import { API_URL, PREVIEW_URL } from './addresses';

function matchApiPath(pathPattern) {
  return url => url.origin === API_URL && pathPattern.test(url.pathname);
}

/** Leaves the matching API requests unanswered, which shows loading states. */
export function stallRequests(page, pathPattern) {
  return page.route(matchApiPath(pathPattern), () => {});
}

export function failRequests(page, pathPattern) {
  return page.route(matchApiPath(pathPattern), route => route.abort());
}

export function replyToRequests(page, pathPattern, json = { items: [], nextCursor: null }) {
  return page.route(matchApiPath(pathPattern), route => route.fulfill({ json }));
}

/** Restarts the app without a network. Its own files still load, as they do on a phone. */
export async function restartOffline(page) {
  await page.route(`${PREVIEW_URL}/**`, async route =>
    route.fulfill({ response: await route.fetch() }),
  );
  // Chromium treats a page that a route fulfilled as public, and would keep it from the API.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().setOffline(true);
  await page.reload();
}
