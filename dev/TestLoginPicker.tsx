import type { SignInProvider } from '../src/services/adapters/signInProvider';

export const testLoginProvider: SignInProvider = { requestIdToken: async () => 'dev:fan1' };

export function TestLoginPicker() {
  return null;
}
