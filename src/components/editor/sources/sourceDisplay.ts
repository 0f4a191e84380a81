import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { CodedError, getErrorMessage } from '../../../services/api/errors';
import type { SourceOutput, SourceStatus } from '../../../services/api/generated';
import { SOURCE_TYPE_DISPLAY } from '../../content/SourceLine';
import type { StatusTagProps } from '../../ui/StatusTag';

export const SOURCE_STATUS_TAGS: Record<SourceStatus, StatusTagProps> = {
  pending: { label: 'New', color: 'link' },
  active: { label: 'Active', color: 'success' },
  failing: { label: 'Failing', color: 'danger' },
  paused: { label: 'Paused' },
};

export const SOURCE_TYPE_OPTIONS = (
  ['news', 'official', 'video', 'image', 'social', 'fan'] as const
).map(value => ({ value, label: SOURCE_TYPE_DISPLAY[value].label }));

export function describeLastSuccess({ lastSuccessAt }: SourceOutput): string {
  if (!lastSuccessAt) return 'Not read yet';
  return `Read ${formatDistanceToNowStrict(lastSuccessAt)} ago`;
}

export function describeLastError({ status, lastErrorCode }: SourceOutput): string | null {
  if (status !== 'failing' || !lastErrorCode) return null;
  return getErrorMessage(new CodedError(lastErrorCode));
}
