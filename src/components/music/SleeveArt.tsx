import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { useArtworkColors } from '../../hooks/music/useArtworkColors';
import { mediaColors } from '../../theme';

const GROOVE_RADII = [13, 16, 19, 22, 24.5];
const SHADOW_OFFSETS = [0.6, 1.2, 1.9, 2.7];

/** A record that slides out of its sleeve, in the artist's colours. It fills its parent. */
export const SleeveArt = memo(function SleeveArt(props: { artistId: string; seed: number }) {
  const id = useId();
  const { backdrop, glow, vivid, deep } = useArtworkColors(props.artistId, props.seed);
  const ellipseCount = 7 + (props.seed % 5);
  const ellipseWidth = 5 + 1.5 * (props.seed % 7);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={`${id}backdrop`} x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0} stopColor={backdrop[0]} />
            <Stop offset={1} stopColor={backdrop[1]} />
          </LinearGradient>
          <RadialGradient id={`${id}sleeve`} cx={`${(props.seed % 11) * 10}%`} cy="90%" r="115%">
            <Stop offset={0} stopColor={glow} />
            <Stop offset={0.42} stopColor={vivid} />
            <Stop offset={1} stopColor={deep} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id}backdrop)`} />
        <G fill={deep} fillOpacity={0.07}>
          {SHADOW_OFFSETS.map(offset => (
            <G key={offset} transform={`translate(${offset / 3} ${offset})`}>
              <Circle cx={65} cy={50} r={27} />
              <Rect x={9} y={21} width={58} height={58} rx={offset} />
            </G>
          ))}
        </G>
        <Circle cx={65} cy={50} r={27} fill={mediaColors.letterbox} fillOpacity={0.92} />
        <G fill="none" stroke={mediaColors.watermark} strokeWidth={0.3}>
          {GROOVE_RADII.map(radius => (
            <Circle key={radius} cx={65} cy={50} r={radius} />
          ))}
        </G>
        <Circle cx={65} cy={50} r={9} fill={glow} />
        <Rect x={9} y={21} width={58} height={58} rx={1} fill={`url(#${id}sleeve)`} />
        <G fill="none" stroke={mediaColors.text} strokeOpacity={0.75} strokeWidth={0.35}>
          {Array.from({ length: ellipseCount }, (_, index) => (
            <Ellipse
              key={index}
              cx={38}
              cy={50}
              rx={21}
              ry={ellipseWidth}
              transform={`rotate(${(index * 180) / ellipseCount} 38 50)`}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
});
