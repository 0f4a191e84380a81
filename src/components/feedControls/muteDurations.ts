import type { MuteDuration } from '../../services/api/generated';
import type { Option } from '../../types/options';

export const MUTE_DURATION_OPTIONS: Option<MuteDuration>[] = [
  { value: 'day', label: 'For a day' },
  { value: 'week', label: 'For a week' },
  { value: 'unlimited', label: 'Until I unmute' },
];
