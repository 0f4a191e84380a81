import { create } from 'zustand';
import type { PostOutput } from '../services/api/generated';

/** post stays set while the sheet closes. */
export const usePostOptionsStore = create<{ post: PostOutput | null; isOpen: boolean }>(() => ({
  post: null,
  isOpen: false,
}));

export function openPostOptions(post: PostOutput): void {
  usePostOptionsStore.setState({ post, isOpen: true });
}

export function closePostOptions(): void {
  usePostOptionsStore.setState({ isOpen: false });
}
