const PAST_TENSES: Record<string, string> = {
  create: 'Added',
  update: 'Edited',
  save: 'Saved',
  delete: 'Deleted',
  archive: 'Archived',
  restore: 'Restored',
  hide: 'Hid',
  retag: 'Retagged',
  split: 'Split',
  open: 'Opened',
  draw: 'Drew',
  repeat: 'Repeated',
  mark: 'Marked',
  dismiss: 'Dismissed',
  remove: 'Removed',
  suspend: 'Suspended',
  lift: 'Lifted',
};

/** Turns a route's name, such as "create_article", into "Added article". */
export function describeAuditAction(action: string): string {
  const [verb = '', ...words] = action.replace('target', 'content').split('_');
  return [PAST_TENSES[verb] ?? verb, ...words].join(' ');
}
