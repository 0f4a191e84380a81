import type { Query, QueryFilters, QueryState } from '@tanstack/react-query';
import type * as operations from './generated/sdk.gen';
import { queryClient } from './queryClient';

export type OperationName = keyof typeof operations;
type EntityMatcher<T extends object> = (value: object) => value is T;

/** Matches every query of an operation, whatever its parameters. */
export function matchOperation(name: OperationName): QueryFilters {
  return { queryKey: [{ _id: name }] };
}

export async function invalidateOperations(...names: OperationName[]): Promise<void> {
  await Promise.all(names.map(name => queryClient.invalidateQueries(matchOperation(name))));
}

/** setQueryData clears isInvalidated, so a dataUpdatedAt of 0 records the invalidation instead. */
export function setDataKeepingStaleness({ queryKey, state }: Query, data: unknown): void {
  const updatedAt = state.isInvalidated ? 0 : state.dataUpdatedAt;
  queryClient.setQueryData(queryKey, data, { updatedAt });
}

/** Includes an invalidation that setDataKeepingStaleness has recorded. */
export function isQueryInvalidated({ state }: { state: QueryState<unknown, unknown> }): boolean {
  return state.isInvalidated || state.dataUpdatedAt === 0;
}

/** Matches the objects that have this id and a field that tells their type apart. */
export function matchEntity<T extends { id: string }>(
  id: string,
  field: keyof T,
): EntityMatcher<T> {
  return (value): value is T => 'id' in value && value.id === id && field in value;
}

function findEntity<T extends object>(value: unknown, isMatch: EntityMatcher<T>): T | undefined {
  if (typeof value !== 'object' || value === null) return undefined;
  if (isMatch(value)) return value;
  for (const child of Object.values(value)) {
    const entity = findEntity(child, isMatch);
    if (entity) return entity;
  }
  return undefined;
}

function replaceEntities<T extends object>(
  value: unknown,
  isMatch: EntityMatcher<T>,
  update: (entity: T) => T,
): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(child => replaceEntities(child, isMatch, update));
  if (isMatch(value)) return update(value);
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, replaceEntities(child, isMatch, update)]),
  );
}

/** Returns the most recently updated copy of an entity in any cached list or detail. */
export function findCachedEntity<T extends object>(isMatch: EntityMatcher<T>): T | undefined {
  const states = queryClient
    .getQueryCache()
    .getAll()
    .map(query => query.state)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt);
  return findEntity(
    states.map(state => state.data),
    isMatch,
  );
}

/**
 * Updates an entity in every cached list and detail. Structural sharing keeps the identity of the
 * other objects, so only the entity's own row renders again.
 */
export function updateCachedEntity<T extends object>(
  isMatch: EntityMatcher<T>,
  update: (entity: T) => T,
): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    if (findEntity(query.state.data, isMatch)) {
      setDataKeepingStaleness(query, replaceEntities(query.state.data, isMatch, update));
    }
  }
}
