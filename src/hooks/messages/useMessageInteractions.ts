import { onlineManager } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { type ChatMessage, getMessageKey } from '../../stores/outboxStore';
import { renewMessageImage } from './renewMessageImage';
import type { TimelineRow } from './timeline';

/** The state of a room's one menu and one image viewer. The callbacks are stable, for the rows. */
export function useMessageInteractions(rows: TimelineRow[]) {
  const [menu, setMenu] = useState<{ messageKey: string; anchorY?: number } | null>(null);
  const [viewedImageUrl, setViewedImageUrl] = useState<string | null>(null);

  const openMenu = useCallback((message: ChatMessage, anchorY?: number) => {
    Keyboard.dismiss();
    void impactAsync(ImpactFeedbackStyle.Light);
    setMenu({ messageKey: getMessageKey(message), anchorY });
  }, []);

  const openImage = useCallback(async (message: ChatMessage) => {
    const renewedImage = onlineManager.isOnline() ? await renewMessageImage(message) : null;
    setViewedImageUrl((renewedImage ?? message.image)?.url ?? null);
  }, []);

  return {
    // The open menu follows its message's acknowledgement or removal.
    menuRow: menu && rows.find(row => getMessageKey(row.message) === menu.messageKey),
    menuAnchorY: menu?.anchorY,
    openMenu,
    closeMenu: () => setMenu(null),
    viewedImageUrl,
    openImage,
    closeImage: () => setViewedImageUrl(null),
  };
}
