import { memo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useOpenTarget } from '../../hooks/engagement/useOpenTarget';
import type { TargetPreview } from '../../services/api/generated';
import { Pressable } from '../ui/Pressable';
import { TargetThumbnail } from './TargetThumbnail';

interface TargetGridTileProps {
  target: TargetPreview;
  style?: StyleProp<ViewStyle>;
}

/** A square as wide as its grid cell, which opens its target. */
export const TargetGridTile = memo(function TargetGridTile({ target, style }: TargetGridTileProps) {
  const openTarget = useOpenTarget();

  return (
    <Pressable
      role="link"
      aria-label={target.title || `Post by ${target.byline}`}
      onPress={() => openTarget(target)}
      style={style}
    >
      <TargetThumbnail target={target} size="100%" isGridTile />
    </Pressable>
  );
});
