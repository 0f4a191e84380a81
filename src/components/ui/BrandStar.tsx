import Svg, { Path } from 'react-native-svg';
import { brandColors } from '../../theme';

export function BrandStar({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d="M12 0Q14 10 24 12Q14 14 12 24Q10 14 0 12Q10 10 12 0Z" fill={brandColors.star} />
    </Svg>
  );
}
