export interface MediaFiles {
  getByteCount: (uri: string) => Promise<number>;
}
