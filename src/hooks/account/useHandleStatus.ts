import { useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { z } from 'zod';
import type { HandleStatus } from '../../services/api/generated';
import { getHandleAvailabilityOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { LIMITS } from '../../services/api/limits';

const DEBOUNCE_DELAY_MS = 300;

export const handleSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite(handle => handle.replace(/^@/, ''))
  .regex(/^[a-z0-9_]*$/, 'Use only letters a–z, numbers and underscores')
  .min(LIMITS.handleMinimumLength, `Use at least ${LIMITS.handleMinimumLength} characters`)
  .max(LIMITS.handleLength, `Keep it to ${LIMITS.handleLength} characters`);

/** Returns undefined until the server has answered for handle. A null handle is not checked. */
export function useHandleStatus(handle: string | null): HandleStatus | undefined {
  const [debouncedHandle] = useDebounce(handle, DEBOUNCE_DELAY_MS);
  const { data } = useQuery({
    ...getHandleAvailabilityOptions({ query: { handle: handle ?? '' } }),
    enabled: handle !== null && handle === debouncedHandle,
  });
  return data?.status;
}
