import { subscribeToSignOut } from './sessionStore';
import { createPersistedStore } from './storedState';

const MAXIMUM_QUERY_COUNT = 5;

/** queries is newest first. */
export const useRecentSearchStore = createPersistedStore<{ queries: string[] }>('recentSearches', {
  queries: [],
});

function omitQuery(queries: string[], query: string): string[] {
  return queries.filter(other => other.toLowerCase() !== query.toLowerCase());
}

export function addRecentSearch(query: string): void {
  if (!query) return;
  useRecentSearchStore.setState(({ queries }) => ({
    queries: [query, ...omitQuery(queries, query)].slice(0, MAXIMUM_QUERY_COUNT),
  }));
}

export function removeRecentSearch(query: string): void {
  useRecentSearchStore.setState(({ queries }) => ({ queries: omitQuery(queries, query) }));
}

export function clearRecentSearches(): void {
  useRecentSearchStore.setState({ queries: [] });
}

subscribeToSignOut(clearRecentSearches);
