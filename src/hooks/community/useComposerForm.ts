import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { LocalMediaFile } from '../../services/adapters/mediaFiles';
import { communityMessages } from '../../services/api/errors/communityMessages';
import { LIMITS } from '../../services/api/limits';
import { showToast } from '../../services/toasts';
import { ALL_TAB, selectCommunityTab } from '../../stores/communityTabStore';
import { requestConfirmation } from '../../stores/confirmationStore';
import {
  EMPTY_DRAFT,
  getPostDraft,
  isDraftEmpty,
  type PostDraft,
  savePostDraft,
  usePostDraftStore,
} from '../../stores/postDraftStore';
import { queuePostUpload } from '../../stores/postUploadStore';
import { extractHashtags, parseHashtagList } from '../../utils/hashtags';
import { createTextSchema } from '../../utils/textLength';
import { useOpenCommunity } from './useOpenCommunity';

function countHashtags({ caption, hashtagText }: PostDraft): number {
  return new Set([...extractHashtags(caption), ...parseHashtagList(hashtagText)]).size;
}

function addHashtag(draft: PostDraft, hashtag?: string): PostDraft {
  if (!hashtag || parseHashtagList(draft.hashtagText).includes(hashtag)) return draft;
  return { ...draft, hashtagText: `${draft.hashtagText} #${hashtag}`.trimStart() };
}

const draftSchema = z
  .object({
    files: z.array(z.custom<LocalMediaFile>()).min(1, 'Add at least one photo or a video'),
    caption: createTextSchema(LIMITS.captionLength),
    artistIds: z.array(z.string()).min(1, 'Tag at least one artist'),
    hashtagText: z.string(),
  })
  .refine(draft => countHashtags(draft) <= LIMITS.postHashtagCount, {
    path: ['hashtagText'],
    error: communityMessages.too_many_hashtags,
  });

/** The account's draft as a form. Every change is saved, so closing Composer loses nothing. */
export function useComposerForm(userId: string, initialHashtag?: string) {
  const navigation = useNavigation();
  const openCommunity = useOpenCommunity();
  const hasDraft = usePostDraftStore(state => state.draftByUserId[userId] !== undefined);
  const form = useForm<PostDraft>({
    resolver: zodResolver(draftSchema),
    defaultValues: addHashtag(getPostDraft(userId), initialHashtag),
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => savePostDraft(userId, { ...values }),
      }),
    [form, userId],
  );
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!isDraftEmpty(getPostDraft(userId))) showToast('Draft saved');
      }),
    [navigation, userId],
  );

  function queueDraft(draft: PostDraft) {
    // A second tap, while the screen closes, finds the draft already queued.
    if (isDraftEmpty(getPostDraft(userId))) return;
    queuePostUpload(userId, draft);
    savePostDraft(userId, EMPTY_DRAFT);
    selectCommunityTab(ALL_TAB);
    openCommunity();
  }

  async function discardDraft() {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this draft?',
      message: 'Your photos stay in your library.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) form.reset(EMPTY_DRAFT);
  }

  return { form, hasDraft, submitDraft: form.handleSubmit(queueDraft), discardDraft };
}
