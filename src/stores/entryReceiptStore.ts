import type { GiveawayOutput } from '../services/api/generated';
import type { EntryReceipt } from '../services/giveaways/drawVerification';
import { subscribeToSignOut } from './sessionStore';
import { createPersistedStore } from './storedState';

interface EntryReceiptState {
  receiptByGiveawayId: Partial<Record<string, EntryReceipt>>;
}

const entryReceiptStore = createPersistedStore<EntryReceiptState>('entryReceipts', {
  receiptByGiveawayId: {},
});

subscribeToSignOut(() => entryReceiptStore.setState({ receiptByGiveawayId: {} }));

export function saveEntryReceipt({ id, seedHash, ownTicket }: GiveawayOutput): void {
  entryReceiptStore.setState(({ receiptByGiveawayId }) => ({
    receiptByGiveawayId: { ...receiptByGiveawayId, [id]: { seedHash, ownTicket } },
  }));
}

export function getEntryReceipt(giveawayId: string): EntryReceipt | undefined {
  return entryReceiptStore.getState().receiptByGiveawayId[giveawayId];
}
