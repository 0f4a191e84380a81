import { useMutation } from '@tanstack/react-query';
import type { ConversationOutput, UserSummary } from '../../services/api/generated';
import {
  acceptMessageRequestMutation,
  addGroupMembersMutation,
  createConversationMutation,
  leaveConversationMutation,
  removeGroupMemberMutation,
  renameGroupMutation,
  unsendMessageMutation,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { requestConfirmation } from '../../stores/confirmationStore';
import { cacheConversation, reloadConversation, reloadInbox } from './chatCache';
import { eraseCachedConversation, eraseCachedMessage } from './eraseCachedMessages';
import { getConversationTitle } from './labels';

/** The caller shows the error. */
export function useCreateConversation() {
  return useMutation({
    ...createConversationMutation(),
    onSuccess: cacheConversation,
    meta: { hasInlineError: true },
  });
}

export function useRenameGroup() {
  return useMutation({
    ...renameGroupMutation(),
    onSuccess: cacheConversation,
    meta: { hasInlineError: true },
  });
}

export function useAddGroupMembers() {
  return useMutation({ ...addGroupMembersMutation(), onSuccess: cacheConversation });
}

export function useAcceptRequest() {
  return useMutation({
    ...acceptMessageRequestMutation(),
    onSuccess(_response, { path }) {
      reloadConversation(path.id);
      reloadInbox();
    },
  });
}

export function useRemoveGroupMember(conversationId: string): (user: UserSummary) => void {
  const { mutate } = useMutation({
    ...removeGroupMemberMutation(),
    onSuccess: () => reloadConversation(conversationId),
  });

  return async user => {
    const isConfirmed = await requestConfirmation({
      title: `Remove @${user.handle}?`,
      message: 'They will no longer see this group or its messages.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) mutate({ path: { id: conversationId, userId: user.id } });
  };
}

/** Returns a function that asks for confirmation, then leaves a group or deletes a DM. */
export function useLeaveConversation(
  onLeft?: () => void,
): (conversation: ConversationOutput) => void {
  const { mutate } = useMutation({
    ...leaveConversationMutation(),
    onSuccess(_response, { path }) {
      onLeft?.();
      eraseCachedConversation(path.id);
    },
  });

  return async conversation => {
    const title = getConversationTitle(conversation);
    const wording =
      conversation.kind === 'group'
        ? {
            title: `Leave “${title}”?`,
            message: 'You will no longer see its messages. Its admin can add you again.',
            confirmLabel: 'Leave',
          }
        : {
            title: `Delete your chat with ${title}?`,
            message: 'Its messages are deleted for you only.',
            confirmLabel: 'Delete',
          };
    if (await requestConfirmation({ ...wording, isDestructive: true })) {
      mutate({ path: { id: conversation.id } });
    }
  };
}

export function useUnsendMessage(conversationId: string): (messageId: string) => void {
  const { mutate } = useMutation({
    ...unsendMessageMutation(),
    onSuccess(_response, { path }) {
      eraseCachedMessage(path.messageId);
      reloadInbox();
    },
  });

  return async messageId => {
    const isConfirmed = await requestConfirmation({
      title: 'Unsend this message?',
      message: 'It will be removed for everyone in the chat.',
      confirmLabel: 'Unsend',
      isDestructive: true,
    });
    if (isConfirmed) mutate({ path: { id: conversationId, messageId } });
  };
}
