import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  strokeWidth?: number;
}

export function Icon({ icon: Glyph, size = 20, color = 'text', isFilled, strokeWidth }: IconProps) {
  const stroke = useTheme().colors[color];
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={stroke}
        fill={isFilled ? stroke : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
