import { onlineManager } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import type { ChatMessage } from '../../stores/outboxStore';
import { renewMessageImage } from './renewMessageImage';

/** The state of a room's one menu and one image viewer. The callbacks are stable, for the rows. */
export function useMessageInteractions() {
  // The message stays set while the menu animates out.
  const [menuMessage, setMenuMessage] = useState<ChatMessage | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [viewedImageUrl, setViewedImageUrl] = useState<string | null>(null);

  const openMenu = useCallback((message: ChatMessage) => {
    setMenuMessage(message);
    setIsMenuOpen(true);
  }, []);

  const openImage = useCallback(async (message: ChatMessage) => {
    const image = onlineManager.isOnline() ? await renewMessageImage(message) : message.image;
    setViewedImageUrl(image?.url ?? null);
  }, []);

  return {
    menuMessage,
    isMenuOpen,
    openMenu,
    closeMenu: () => setIsMenuOpen(false),
    viewedImageUrl,
    openImage,
    closeImage: () => setViewedImageUrl(null),
  };
}
