import { StyleSheet, View } from 'react-native';
import { BrandStar } from './BrandStar';
import { Text, type TextProps } from './Text';

export function Wordmark({ variant = 'title', style }: Pick<TextProps, 'variant' | 'style'>) {
  return (
    <View style={styles.wordmark}>
      <Text role="heading" variant={variant} allowFontScaling={false} style={style}>
        Fanchant
      </Text>
      <BrandStar size={12} />
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row' },
});
