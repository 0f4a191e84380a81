import { isFuture } from 'date-fns/isFuture';
import { z } from 'zod';
import { LIMITS } from '../../services/api/limits';

/** isoDate is yyyy-MM-dd, or a UTC timestamp. */
function hasSupportedYear(isoDate: string): boolean {
  const year = Number(isoDate.slice(0, 4));
  return year >= LIMITS.minimumYear && year <= LIMITS.maximumYear;
}

export const dateSchema = z
  .string()
  .refine(hasSupportedYear, `Choose a year from ${LIMITS.minimumYear} to ${LIMITS.maximumYear}`);

export const futureTimestampSchema = z
  .string()
  .refine(isFuture, 'Choose a time in the future')
  .refine(hasSupportedYear, `Choose a year up to ${LIMITS.maximumYear}`);
