export interface SignInProvider {
  /** Resolves to null when the user cancels. */
  requestIdToken: () => Promise<string | null>;
}
