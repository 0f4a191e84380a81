import type { SignInProvider } from '../signInProvider';

export const signInProvider: SignInProvider = { requestIdToken: async () => null };
