import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { ARTIST_GRADIENT_PRESETS } from '../../../theme/artistGradients';
import { ArtistAvatar } from '../../catalog/ArtistAvatar';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { type ArtistFormProps, colorSchema } from './artistFormValues';

const [FALLBACK_COLORS] = ARTIST_GRADIENT_PRESETS;

export function ArtistPreview({ form }: ArtistFormProps) {
  const [name, koreanName, fandomName, image, primaryColor, secondaryColor] = useWatch({
    control: form.control,
    name: ['name', 'koreanName', 'fandomName', 'image', 'primaryColor', 'secondaryColor'],
  });
  const colors = {
    primaryColor: colorSchema.safeParse(primaryColor).data ?? FALLBACK_COLORS.primaryColor,
    secondaryColor: colorSchema.safeParse(secondaryColor).data ?? FALLBACK_COLORS.secondaryColor,
  };

  return (
    <Card style={styles.card}>
      <ArtistAvatar artist={{ ...colors, name, imageUrl: image?.url ?? null }} size={72} />
      <View style={styles.text}>
        <Text variant="title" numberOfLines={2}>
          {name || 'Artist name'}
        </Text>
        <Text color="textMuted" numberOfLines={2}>
          {[koreanName, fandomName].filter(Boolean).join(' · ') || 'As fans will see it'}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
});
