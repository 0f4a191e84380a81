export function PostUploadSync() {
  return null;
}
