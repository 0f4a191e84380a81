import { isAxiosError } from 'axios';
import { zErrorResponse } from '../generated/zod.gen';
import { accountMessages } from './accountMessages';
import { chatMessages } from './chatMessages';
import { commonMessages } from './commonMessages';
import { communityMessages } from './communityMessages';
import { discoverMessages } from './discoverMessages';
import { editorMessages } from './editorMessages';
import { engagementMessages } from './engagementMessages';

const MESSAGE_BY_CODE: Record<string, string> = {
  ...commonMessages,
  ...accountMessages,
  ...chatMessages,
  ...communityMessages,
  ...discoverMessages,
  ...editorMessages,
  ...engagementMessages,
};

/** A failure with an error code that did not arrive in an HTTP response, such as a socket ack. */
export class CodedError extends Error {
  constructor(readonly code: string) {
    super(`operation failed with code=${code}`);
  }
}

export function getErrorCode(error: unknown): string {
  if (error instanceof CodedError) return error.code;
  if (!isAxiosError(error)) return 'unknown';
  if (!error.response) return 'unreachable';
  return zErrorResponse.safeParse(error.response.data).data?.code ?? 'unknown';
}

/** Whether a read's target does not exist. The id of a truncated link fails validation instead. */
export function isMissingResource(error: unknown): boolean {
  return ['not_found', 'invalid_input'].includes(getErrorCode(error));
}

/** Returns the text that the user sees. The server's message is never shown. */
export function getErrorMessage(error: unknown): string {
  return MESSAGE_BY_CODE[getErrorCode(error)] ?? commonMessages.unknown;
}
