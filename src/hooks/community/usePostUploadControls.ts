import { useNavigation } from '@react-navigation/native';
import { CodedError, getErrorMessage } from '../../services/api/errors';
import { draftRejectionMessages } from '../../services/api/errors/communityMessages';
import { deletePost } from '../../services/api/generated';
import { requestConfirmation } from '../../stores/confirmationStore';
import { getPostDraft, isDraftEmpty, savePostDraft } from '../../stores/postDraftStore';
import {
  type PostUpload,
  removePostUpload,
  updatePostUpload,
  useTransferStore,
} from '../../stores/postUploadStore';

const NON_RETRYABLE_CODES = [
  ...Object.keys(draftRejectionMessages),
  'blocked_term',
  'invalid_input',
];

function cancelUpload({ clientPostId, postId }: PostUpload): void {
  removePostUpload(clientPostId);
  // If this request is lost, the server purges the unfinished post by itself.
  if (postId) void deletePost({ path: { id: postId }, throwOnError: false });
}

function getFailureMessage({ errorCode }: PostUpload): string | undefined {
  // The offline banner explains a lost connection, for as long as it lasts.
  if (!errorCode || errorCode === 'unreachable') return undefined;
  return getErrorMessage(new CodedError(errorCode));
}

function sumByteCounts(files: { byteCount: number }[]): number {
  return files.reduce((total, file) => total + file.byteCount, 0);
}

function useSentPercentage({ draft: { files }, confirmedFileCount }: PostUpload): number {
  return useTransferStore(({ fileName, sentByteCount }) => {
    const confirmedByteCount = sumByteCounts(files.slice(0, confirmedFileCount));
    const pendingByteCount = files[confirmedFileCount]?.name === fileName ? sentByteCount : 0;
    return Math.floor((100 * (confirmedByteCount + pendingByteCount)) / sumByteCounts(files));
  });
}

export function usePostUploadControls(upload: PostUpload) {
  const navigation = useNavigation();
  const { clientPostId, userId, draft, errorCode = '' } = upload;

  async function discardUpload() {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this post?',
      message: 'It won’t be published, and its caption won’t be saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) cancelUpload(upload);
  }

  async function editUpload() {
    const canReplaceDraft =
      isDraftEmpty(getPostDraft(userId)) ||
      (await requestConfirmation({
        title: 'Replace your draft?',
        message: 'Editing this post discards the other draft that you started.',
        confirmLabel: 'Replace',
        isDestructive: true,
      }));
    if (!canReplaceDraft) return;
    savePostDraft(userId, draft);
    cancelUpload(upload);
    navigation.navigate('Composer');
  }

  return {
    sentPercentage: useSentPercentage(upload),
    errorMessage: getFailureMessage(upload),
    canRetry: !NON_RETRYABLE_CODES.includes(errorCode),
    retryUpload: () => updatePostUpload(clientPostId, { errorCode: undefined }),
    discardUpload,
    editUpload,
  };
}
