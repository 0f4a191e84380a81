import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { RemoteImage } from '../ui/RemoteImage';
import { StatusTag, type StatusTagProps } from '../ui/StatusTag';
import { Text } from '../ui/Text';

interface EditorRecordCardProps extends PropsWithChildren {
  title: string;
  detail?: string;
  imageUrl?: string | null;
  /** A picture of 56 dp for a record without imageUrl. */
  leading?: ReactNode;
  status?: StatusTagProps;
  onPress: () => void;
}

/** One row of an editor's list. children follow the row, inside the card. */
export function EditorRecordCard({
  title,
  detail,
  imageUrl,
  leading,
  status,
  onPress,
  children,
}: EditorRecordCardProps) {
  return (
    <Pressable onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.row}>
          {imageUrl ? <RemoteImage url={imageUrl} style={styles.image} /> : leading}
          <View style={styles.text}>
            <Text variant="subheading" numberOfLines={2}>
              {title}
            </Text>
            <View style={styles.details}>
              {status && <StatusTag {...status} />}
              <Text variant="caption" color="textMuted" numberOfLines={2} style={styles.detail}>
                {detail}
              </Text>
            </View>
          </View>
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </View>
        {children}
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  image: { width: 56, height: 56, borderRadius: radii.md },
  text: { flex: 1, gap: spacing.xs, paddingLeft: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  detail: { flexShrink: 1 },
});
