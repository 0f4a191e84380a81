import { useEffect, useEffectEvent, useState } from 'react';
import type { MessageOutput } from '../../services/api/generated';
import { showErrorToast } from '../../services/toasts';
import { hasMessageId } from '../../stores/outboxStore';
import type { PagedQuery } from '../usePagedQuery';
import type { TimelineRow } from './timeline';

const MAXIMUM_SEARCHED_MESSAGE_COUNT = 500;
// For 100 ms after a page is prepended, FlashList corrects its offset and overrides a scroll.
const SCROLL_DELAY_MS = 150;
const HIGHLIGHT_DURATION_MS = 2_000;

const FAILURE_TEXTS = {
  absent: 'That message is too far back to show',
  offline: 'Earlier messages load when you’re online',
  failed: 'Couldn’t load that message',
};

type SearchStatus = 'found' | 'loading' | keyof typeof FAILURE_TEXTS;

interface MessageJump {
  targetId: string | null;
  /** True while earlier pages load. */
  isSearching: boolean;
  jumpToMessage: (messageId: string) => void;
}

function getSearchStatus(history: PagedQuery<MessageOutput>, targetIndex: number): SearchStatus {
  const { items, nextPageStatus } = history;
  if (targetIndex !== -1) return 'found';
  if (nextPageStatus === 'loaded' || items.length >= MAXIMUM_SEARCHED_MESSAGE_COUNT) {
    return 'absent';
  }
  return nextPageStatus;
}

/** jumpToMessage loads earlier pages until rows holds the message, then scrolls to its row. */
export function useMessageJump(
  history: PagedQuery<MessageOutput>,
  rows: TimelineRow[],
  scrollToRow: (index: number) => void,
): MessageJump {
  const [targetId, setTargetId] = useState<string | null>(null);
  const targetIndex = rows.findIndex(row => hasMessageId(row.message, targetId));
  const status = targetId === null ? null : getSearchStatus(history, targetIndex);
  const loadNextPage = useEffectEvent(history.loadNextPage);
  const scrollToTarget = useEffectEvent(() => scrollToRow(targetIndex));

  useEffect(() => {
    if (status === 'loading') loadNextPage();
  }, [status, history.items]);

  // A page that loads during the scroll changes targetIndex, which repeats the scroll.
  useEffect(() => {
    if (targetIndex === -1) return;
    const timer = setTimeout(() => scrollToTarget(), SCROLL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [targetIndex]);

  useEffect(() => {
    if (status === null || status === 'loading') return;
    if (status !== 'found') showErrorToast(FAILURE_TEXTS[status]);
    const timer = setTimeout(() => setTargetId(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [status, targetId]);

  return { targetId, isSearching: status === 'loading', jumpToMessage: setTargetId };
}
