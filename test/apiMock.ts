import AxiosMockAdapter from 'axios-mock-adapter';
import { configureApiClient } from '../src/services/api/apiClient';
import { client } from '../src/services/api/generated/client.gen';
import { expireSession, useSessionStore } from '../src/stores/sessionStore';

/** Answers the API client's requests. A request without a handler gets a 404. */
export const apiMock = new AxiosMockAdapter(client.instance);

// This replaces instance.defaults with a copy, so the mock must already be installed.
configureApiClient({
  apiUrl: 'https://api.example',
  getToken: () => useSessionStore.getState().session?.token,
  onUnauthenticated: expireSession,
});

// The generated client sends a whole URL. Handlers match its path, and read its query as params.
client.instance.interceptors.request.use(config => {
  const url = new URL(config.url, 'https://api.example');
  const params = { ...config.params, ...Object.fromEntries(url.searchParams) };
  return { ...config, url: url.pathname, params };
});

export function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}
