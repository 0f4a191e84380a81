import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useId, useRef } from 'react';
import { Dimensions, type View } from 'react-native';
import { create } from 'zustand';

const VISIBILITY_CHECK_INTERVAL_MS = 250;

const usePlaybackStore = create<{ playerId: string | null }>(() => ({ playerId: null }));

function stopPlayer(playerId: string): void {
  usePlaybackStore.setState(state => (state.playerId === playerId ? { playerId: null } : state));
}

/**
 * Lets one video play at a time. It stops when frameRef's view leaves the window, when another
 * screen covers it, and when its list row is recycled for another url.
 */
export function useExclusivePlayback(url: string) {
  const playerId = `${useId()}${url}`;
  const frameRef = useRef<View>(null);
  const isPlaying = usePlaybackStore(state => state.playerId === playerId);

  useFocusEffect(useCallback(() => () => stopPlayer(playerId), [playerId]));
  // Measuring works in any list or scroll view, and costs nothing while no video plays.
  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(() => {
      frameRef.current?.measureInWindow((_left, top, _width, height) => {
        if (top + height < 0 || top > Dimensions.get('window').height) stopPlayer(playerId);
      });
    }, VISIBILITY_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying, playerId]);

  return {
    frameRef,
    isPlaying,
    startPlayback: () => usePlaybackStore.setState({ playerId }),
    stopPlayback: () => stopPlayer(playerId),
  };
}
