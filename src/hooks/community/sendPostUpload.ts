import type { MediaFiles } from '../../services/adapters/mediaFiles';
import { getErrorCode } from '../../services/api/errors';
import { createPost, type PostOutput, renewUploadUrl } from '../../services/api/generated';
import { requestUpload, transferFile } from '../../services/mediaUpload';
import type { PostDraft } from '../../stores/postDraftStore';
import { type PostUpload, updatePostUpload, useTransferStore } from '../../stores/postUploadStore';
import { parseHashtagList } from '../../utils/hashtags';

function requestMediaKeys({ files }: PostDraft): Promise<string[]> {
  return Promise.all(files.map(async file => (await requestUpload(file, 'post')).key));
}

/** Creates the post on the server, or resumes the one of an earlier attempt. */
async function registerPost(
  upload: PostUpload,
  signal: AbortSignal,
): Promise<{ post: PostOutput; mediaKeys: string[] }> {
  const { clientPostId, draft } = upload;
  const { caption, artistIds, hashtagText } = draft;
  const mediaKeys = upload.mediaKeys ?? (await requestMediaKeys(draft));
  // After an abort, a later attempt may have stored its own keys.
  if (!signal.aborted) updatePostUpload(clientPostId, { mediaKeys });
  try {
    const hashtags = parseHashtagList(hashtagText);
    const body = { clientPostId, caption, artistIds, hashtags, mediaKeys };
    return { post: (await createPost({ body, signal })).data, mediaKeys };
  } catch (error) {
    const hasServerPurgedKeys = upload.mediaKeys && getErrorCode(error) === 'media_unavailable';
    if (!hasServerPurgedKeys) throw error;
    return registerPost({ ...upload, mediaKeys: undefined }, signal);
  }
}

/** Sends the files that the server has not confirmed. The last confirmation makes the post live. */
export async function sendPostUpload(
  mediaFiles: MediaFiles,
  upload: PostUpload,
  signal: AbortSignal,
): Promise<void> {
  const { post, mediaKeys } = await registerPost(upload, signal);
  updatePostUpload(upload.clientPostId, { postId: post.id, confirmedFileCount: post.media.length });
  for (const [index, key] of mediaKeys.entries()) {
    const file = upload.draft.files[index];
    if (!file || post.media.some(media => media.key === key)) continue;
    const { data: target } = await renewUploadUrl({ path: { key }, signal });
    await transferFile(mediaFiles, file, target, {
      signal,
      onProgress: sentByteCount =>
        useTransferStore.setState({ fileName: file.name, sentByteCount }),
    });
    updatePostUpload(upload.clientPostId, { confirmedFileCount: index + 1 });
  }
}
