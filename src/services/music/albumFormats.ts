import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { formatDuration } from '../../utils/durations';
import { formatQuantity } from '../../utils/numbers';
import type { AlbumKind, AlbumSummary } from '../api/generated';

export const ALBUM_KIND_LABELS: Record<AlbumKind, string> = {
  album: 'Album',
  ep: 'EP',
  single: 'Single',
};

/** Formats "EP · 2024 · 6 tracks". */
export function formatAlbumDetails({ kind, releaseDate, trackCount }: AlbumSummary): string {
  const trackCountText = formatQuantity(trackCount, 'track').replace(' ', '\u00A0');
  return [ALBUM_KIND_LABELS[kind], releaseDate.slice(0, 4), trackCountText]
    .filter(Boolean)
    .join(' · ');
}

/** Accepts yyyy-MM-dd, yyyy-MM, yyyy, and '' for an unknown date. */
export function isReleaseDate(text: string): boolean {
  return text === '' || (/^\d{4}(-\d{2}){0,2}$/.test(text) && isValid(parseISO(text)));
}

/** Formats only the parts of the date that are known. */
export function formatReleaseDate(releaseDate: string): string {
  const partCount = releaseDate.split('-').length;
  if (partCount === 1) return releaseDate;
  return format(parseISO(releaseDate), partCount === 2 ? 'MMMM yyyy' : 'MMMM d, yyyy');
}

/** Formats the sum of trackLengths, in seconds, as "19 min". Returns '' when one is unknown. */
export function formatAlbumLength(trackLengths: (number | null)[]): string {
  if (!trackLengths.every(seconds => seconds !== null)) return '';
  const totalSeconds = trackLengths.reduce((sum, seconds) => sum + seconds, 0);
  return `${Math.ceil(totalSeconds / 60)}\u00A0min`;
}

export function formatTrackLength(seconds: number | null): string {
  return seconds === null ? '' : formatDuration(seconds);
}

/** Parses m:ss into seconds, and any other text into null. */
export function parseTrackLength(text: string): number | null {
  const match = /^(\d{1,3}):([0-5]\d)$/.exec(text);
  return match && Number(match[1]) * 60 + Number(match[2]);
}
