export function EngagementSheets() {
  return null;
}
