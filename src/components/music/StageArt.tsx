import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useArtworkColors } from '../../hooks/music/useArtworkColors';
import { mediaColors } from '../../theme';
import { createRandom } from '../../utils/seeds';

const WIDTH = 160;
const HEIGHT = 100;
const STAGE = { x: 80, y: 46 };

/** Builds one path of dots that grow from the stage toward the viewer. */
function buildLightstickPath(seed: number, dotCount: number): string {
  const random = createRandom(seed);
  return Array.from({ length: dotCount }, () => {
    const proximity = random() ** 1.8;
    const x = (random() * WIDTH).toFixed(1);
    const y = (STAGE.y + 4 + proximity * (HEIGHT - STAGE.y)).toFixed(1);
    const radius = (0.22 + proximity * (0.4 + random() * 0.7)).toFixed(2);
    return `M${x} ${y}a${radius} ${radius} 0 1 0 0.01 0z`;
  }).join('');
}

const COLORED_LIGHTSTICKS = buildLightstickPath(1, 520);
const WHITE_LIGHTSTICKS = buildLightstickPath(2, 160);

function buildBeamPath(beamCount: number): string {
  return Array.from({ length: beamCount }, (_, index) => {
    const spread = (2 * index) / (beamCount - 1) - 1;
    return `M${STAGE.x + spread * 20} ${STAGE.y}l${spread * 105 - 7} ${-STAGE.y - 4}h14z`;
  }).join('');
}

/** A lit stage above a crowd of lightsticks, in the artist's colours. It fills its parent. */
export const StageArt = memo(function StageArt({
  artistId,
  seed = 0,
}: {
  artistId: string;
  seed?: number;
}) {
  const id = useId();
  const { glow, vivid, deep } = useArtworkColors(artistId, seed);
  const aroundStage = { cx: STAGE.x, cy: STAGE.y, gradientUnits: 'userSpaceOnUse' } as const;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <RadialGradient id={`${id}hall`} {...aroundStage} r={100}>
            <Stop offset={0} stopColor={vivid} />
            <Stop offset={1} stopColor={deep} />
          </RadialGradient>
          <RadialGradient id={`${id}beams`} {...aroundStage} r={95}>
            <Stop offset={0} stopColor={glow} stopOpacity={0.6} />
            <Stop offset={1} stopColor={glow} stopOpacity={0} />
          </RadialGradient>
          <RadialGradient id={`${id}stage`}>
            <Stop offset={0.35} stopColor={mediaColors.text} />
            <Stop offset={0.55} stopColor={glow} stopOpacity={0.6} />
            <Stop offset={1} stopColor={glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill={`url(#${id}hall)`} />
        <Path d={buildBeamPath(9 - (seed % 5))} fill={`url(#${id}beams)`} />
        <Path d={COLORED_LIGHTSTICKS} fill={glow} fillOpacity={0.55} />
        <Path d={WHITE_LIGHTSTICKS} fill={mediaColors.text} fillOpacity={0.8} />
        <Ellipse cx={STAGE.x} cy={STAGE.y} rx={50} ry={11} fill={`url(#${id}stage)`} />
      </Svg>
    </View>
  );
});
