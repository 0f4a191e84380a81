import { randomUUID } from 'node:crypto';

export function buildUserSummary(fields = {}) {
  return {
    id: randomUUID(),
    handle: 'nova_jay',
    avatarUrl: null,
    role: 'fan',
    deleted: false,
    ...fields,
  };
}
