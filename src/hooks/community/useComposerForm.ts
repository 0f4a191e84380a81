import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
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

function countHashtags({ caption, hashtagText }: PostDraft): number {
  return new Set([...extractHashtags(caption), ...parseHashtagList(hashtagText)]).size;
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
export function useComposerForm(userId: string) {
  const navigation = useNavigation();
  const hasDraft = usePostDraftStore(state => state.draftByUserId[userId] !== undefined);
  const { control, handleSubmit, reset, subscribe } = useForm<PostDraft>({
    resolver: zodResolver(draftSchema),
    defaultValues: getPostDraft(userId),
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => savePostDraft(userId, { ...values }),
      }),
    [subscribe, userId],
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
    navigation.dispatch(
      StackActions.popTo('Main', { screen: 'Tabs', params: { screen: 'Community' } }),
    );
  }

  async function discardDraft() {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this draft?',
      message: 'Your photos stay in your library.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) reset(EMPTY_DRAFT);
  }

  return { control, hasDraft, submitDraft: handleSubmit(queueDraft), discardDraft };
}
