import { startSession } from '../src/stores/sessionStore';

export const FAN_ID = '00000000-0000-4000-8000-000000000001';

export function signInAsFan() {
  startSession({ token: 'fan-token', userId: FAN_ID });
}
