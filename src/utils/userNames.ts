export function formatUserName(user: { handle: string | null } | null): string {
  return user?.handle ? `@${user.handle}` : 'Deleted user';
}
