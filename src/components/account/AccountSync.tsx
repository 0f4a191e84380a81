export function AccountSync() {
  return null;
}
