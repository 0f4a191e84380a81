import { create } from 'zustand';
import type { ContentItemOutput } from '../services/api/generated';

interface MuteSourceState extends Pick<ContentItemOutput, 'sourceId' | 'sourceName'> {
  isOpen: boolean;
}

export const useMuteSourceStore = create<MuteSourceState>(() => ({
  isOpen: false,
  sourceId: null,
  sourceName: '',
}));

export function openMuteSourceSheet({ sourceId, sourceName }: ContentItemOutput): void {
  useMuteSourceStore.setState({ isOpen: true, sourceId, sourceName });
}
