import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, Ellipse, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { accentColors, brandColors, mediaColors, themes } from '../../theme';

const WIDTH = 390;
const HEIGHT = 400;
const HORIZON_Y = 215;
const GLOW_COLORS = [themes.dark.colors.like, accentColors.violet, brandColors.star];
const BEAM_TIP_POSITIONS = [-70, 45, 150, 240, 345, 460];

// Multiples of these two irrational numbers spread points evenly without a visible grid.
const HORIZONTAL_STEP = 0.7548776662;
const VERTICAL_STEP = 0.569840291;

const CROWD_LIGHTS = Array.from({ length: 260 }, (_, index) => {
  const horizontalPosition = (index * HORIZONTAL_STEP) % 1;
  const proximity = ((index * VERTICAL_STEP) % 1) ** 1.8;
  const edgeElevation = (horizontalPosition - 0.5) ** 2 * 220 * (1 - proximity);
  return {
    cx: horizontalPosition * WIDTH + Math.sin(index ** 2) * 6,
    cy: HORIZON_Y + proximity * (HEIGHT - HORIZON_Y) - edgeElevation,
    r: 3 + proximity * 12,
  };
});

const LIGHTSTICK_TRANSFORMS = [
  'translate(38 338) rotate(-14) scale(0.72)',
  'translate(112 314) rotate(-9) scale(0.92)',
  'translate(198 292) rotate(3) scale(1.22)',
  'translate(284 318) rotate(11) scale(0.92)',
  'translate(354 340) rotate(16) scale(0.7)',
];

function Lightstick({ index, glowFill }: { index: number; glowFill: string }) {
  const color = GLOW_COLORS[index % GLOW_COLORS.length];

  return (
    <G transform={LIGHTSTICK_TRANSFORMS[index]}>
      <Circle r={74} fill={glowFill} />
      <Rect x={-7} y={20} width={14} height={120} rx={5} fill={themes.dark.colors.background} />
      <Rect x={-11} y={19} width={22} height={11} rx={4} fill={themes.dark.colors.background} />
      <Circle cy={44} r={2.5} fill={color} />
      <Circle r={23} fill={mediaColors.text} />
      <Path d="M0 -14Q2.4 -2.4 14 0Q2.4 2.4 0 14Q-2.4 2.4 -14 0Q-2.4 -2.4 0 -14Z" fill={color} />
    </G>
  );
}

/** A concert crowd at night, which fills its parent in every theme. */
export function ConcertIllustration() {
  const idPrefix = useId();
  const getGlowFill = (index: number) => `url(#${idPrefix}glow${index % GLOW_COLORS.length})`;

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        {GLOW_COLORS.map((color, index) => (
          <RadialGradient key={color} id={`${idPrefix}glow${index}`}>
            <Stop offset={0.1} stopColor={mediaColors.text} />
            <Stop offset={0.3} stopColor={color} stopOpacity={0.9} />
            <Stop offset={0.55} stopColor={color} stopOpacity={0.3} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        ))}
        <RadialGradient id={`${idPrefix}stage`}>
          <Stop offset={0} stopColor={themes.dark.colors.like} stopOpacity={0.85} />
          <Stop offset={0.35} stopColor={accentColors.violet} stopOpacity={0.55} />
          <Stop offset={1} stopColor={accentColors.violet} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={WIDTH} height={HEIGHT} fill={themes.dark.colors.background} />
      <Ellipse cx={WIDTH / 2} cy={HORIZON_Y} rx={340} ry={250} fill={`url(#${idPrefix}stage)`} />
      {BEAM_TIP_POSITIONS.map(x => (
        <Path
          key={x}
          d={`M${WIDTH / 2} ${HORIZON_Y}L${x - 20} 0H${x + 20}Z`}
          fill={mediaColors.text}
          opacity={0.06}
        />
      ))}
      {CROWD_LIGHTS.map((light, index) => (
        <Circle key={index} {...light} fill={getGlowFill(index)} />
      ))}
      {LIGHTSTICK_TRANSFORMS.map((transform, index) => (
        <Lightstick key={transform} index={index} glowFill={getGlowFill(index)} />
      ))}
    </Svg>
  );
}
