import { create } from 'zustand';
import type { EventOutput, PostOutput } from '../services/api/generated';

export type ShareCardSubject = { event: EventOutput } | { post: PostOutput };

interface ShareCardState {
  isOpen: boolean;
  /** It stays set while the sheet closes. */
  subject: ShareCardSubject | null;
}

export const useShareCardStore = create<ShareCardState>(() => ({ isOpen: false, subject: null }));

export function openShareCard(subject: ShareCardSubject): void {
  useShareCardStore.setState({ isOpen: true, subject });
}
