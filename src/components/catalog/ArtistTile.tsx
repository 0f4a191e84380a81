import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useImageFallback } from '../../hooks/content/useImageFallback';
import { useIsLayoutNarrow } from '../../hooks/useTextBreakpoints';
import type { ArtistSummary } from '../../services/api/generated';
import { COMPACT_FONT_SCALE, fonts, mediaColors, spacing } from '../../theme';
import { getArtistGradient } from '../../theme/artistColors';
import { CheckMark } from '../ui/CheckMark';
import { Pressable } from '../ui/Pressable';
import { RemoteImage } from '../ui/RemoteImage';
import { Text } from '../ui/Text';

export const TILE_RADIUS = 20;
/** The space around the artwork, which holds the selection ring. */
export const TILE_INSET = 5;
const TEXT_PADDING = 9;
const NAME_FONT_SIZE = 17;

/**
 * The grid whose artwork spans the window less sidePadding. A narrow layout has two columns,
 * because a long name would be too small to read in three.
 */
export function useTileLayout(sidePadding: number) {
  const gridWidth = useWindowDimensions().width - 2 * (sidePadding - TILE_INSET);
  const columnCount = useIsLayoutNarrow() ? 2 : 3;
  const tileSize = { width: Math.floor(gridWidth / columnCount), height: (gridWidth / 3) * 1.12 };
  return { columnCount, tileSize };
}

interface ArtistTileProps {
  artist: ArtistSummary;
  width: number;
  height: number;
  /** Undefined when the tile is a link instead of a checkbox. */
  isSelected?: boolean;
  onPress: (artistId: string) => void;
}

/** Returns the font size at which the longest word of name fits on one line. */
function getNameFontSize(name: string, tileWidth: number, fontScale: number): number {
  const textWidth = tileWidth - 2 * (TILE_INSET + TEXT_PADDING);
  const longestWordLength = Math.max(...name.split(' ').map(word => word.length));
  const glyphWidthInEm = name === name.toUpperCase() ? 0.75 : 0.58;
  const preferredSize = NAME_FONT_SIZE * Math.min(fontScale, COMPACT_FONT_SCALE);
  return Math.min(preferredSize, Math.floor(textWidth / (longestWordLength * glyphWidthInEm)));
}

export const ArtistTile = memo(function ArtistTile({
  artist,
  width,
  height,
  isSelected,
  onPress,
}: ArtistTileProps) {
  const styles = useStyles();
  const { url: imageUrl, onError } = useImageFallback(artist.imageUrl);
  const fontSize = getNameFontSize(artist.name, width, useWindowDimensions().fontScale);

  return (
    <Pressable
      role={isSelected === undefined ? 'link' : 'checkbox'}
      aria-label={artist.name}
      aria-checked={isSelected}
      onPress={() => onPress(artist.id)}
      style={[styles.tile, { width, height }]}
    >
      {isSelected && <View style={styles.selectionRing} />}
      <View style={styles.artwork}>
        {imageUrl && (
          <RemoteImage url={imageUrl} onError={onError} style={StyleSheet.absoluteFill} />
        )}
        <LinearGradient
          colors={
            imageUrl ? [mediaColors.clearScrim, mediaColors.strongScrim] : getArtistGradient(artist)
          }
          start={{ x: 0.3, y: 0 }}
          end={{ x: 0.6, y: 1 }}
          locations={imageUrl ? [0.3, 0.8] : [0, 0.62]}
          style={StyleSheet.absoluteFill}
        />
        {!imageUrl && (
          <Text aria-hidden allowFontScaling={false} style={styles.watermark}>
            {artist.koreanName}
          </Text>
        )}
        <Text
          variant="subheading"
          numberOfLines={3}
          allowFontScaling={false}
          style={[styles.name, { fontSize, lineHeight: fontSize * 1.2 }]}
        >
          {artist.name}
        </Text>
        <Text
          variant="small"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.name}
        >
          {artist.koreanName}
        </Text>
        <View style={styles.checkMark}>{isSelected && <CheckMark isChecked />}</View>
      </View>
    </Pressable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { padding: TILE_INSET },
  selectionRing: {
    position: 'absolute',
    inset: 1,
    borderRadius: TILE_RADIUS + TILE_INSET - 1,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  artwork: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: 2,
    overflow: 'hidden',
    padding: TEXT_PADDING,
    borderRadius: TILE_RADIUS,
  },
  watermark: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    width: 600,
    fontFamily: fonts.bold,
    // Hangul falls back to the system font, which takes its weight from here.
    fontWeight: 'bold',
    fontSize: 40,
    lineHeight: 48,
    color: mediaColors.watermark,
  },
  name: { color: mediaColors.text },
  checkMark: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
