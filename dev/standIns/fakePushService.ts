import type { PushService } from '../../src/services/adapters/pushService';

export const fakePushService: PushService = { register: async () => 'dev-push-token' };
