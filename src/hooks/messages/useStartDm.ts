import { getErrorCode, getErrorMessage } from '../../services/api/errors';
import { chatMessages } from '../../services/api/errors/chatMessages';
import { showErrorToast } from '../../services/toasts';
import { useCreateConversation } from './useConversationMutations';

function showRefusal(error: unknown): void {
  const isBlocked = getErrorCode(error) === 'user_blocked';
  showErrorToast(isBlocked ? chatMessages.conversation_frozen : getErrorMessage(error));
}

/** startDm finds or creates the DM with a user, or says why it cannot be started. */
export function useStartDm(onStarted: (conversationId: string) => void) {
  const { mutate, isPending } = useCreateConversation();

  function startDm(userId: string) {
    mutate(
      { body: { kind: 'dm', memberIds: [userId] } },
      { onSuccess: conversation => onStarted(conversation.id), onError: showRefusal },
    );
  }

  return { startDm, isStarting: isPending };
}
