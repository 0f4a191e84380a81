export function MessageSync() {
  return null;
}
