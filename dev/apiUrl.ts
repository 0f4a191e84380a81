import Constants from 'expo-constants';

declare global {
  /** Set by the browser tests, which start their own server. */
  var FANCHANT_API_URL: string | undefined;
}

/** The dev server runs on the computer that serves the JavaScript. */
export function getDevApiUrl(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  const port = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '8000';
  return globalThis.FANCHANT_API_URL ?? `http://${host}:${port}`;
}
