/** Stores value before the app starts, unless an earlier load of this page has done so. */
export async function seedStorage(page, key, value) {
  await page.addInitScript(
    ([storageKey, text]) => {
      if (window !== window.top || sessionStorage.getItem(storageKey)) return;
      sessionStorage.setItem(storageKey, 'seeded');
      localStorage.setItem(storageKey, text);
    },
    [key, JSON.stringify(value)],
  );
}

/** Sets the state of a store that createPersistedStore made. */
export function seedStore(page, name, state) {
  return seedStorage(page, `fanchant.${name}`, { state, version: 1 });
}

export async function openAsGuest(page, path = '/', artistIds = ['twice', 'bts', 'aespa']) {
  await seedStore(page, 'guest', { hasCompletedOnboarding: true, artistIds });
  await page.goto(path);
}
