import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { StatusTag, type StatusTagProps } from '../ui/StatusTag';
import { Text } from '../ui/Text';

interface EditorRecordCardProps extends PropsWithChildren {
  title: string;
  /** A line above the title. */
  overline?: string;
  detail: string;
  /** A picture of RECORD_THUMBNAIL_SIZE. */
  thumbnail: ReactNode;
  status?: StatusTagProps;
  onPress: () => void;
}

/** One row of an editor's list. children follow the row, inside the card. */
export function EditorRecordCard({
  title,
  overline,
  detail,
  thumbnail,
  status,
  onPress,
  children,
}: EditorRecordCardProps) {
  return (
    <Pressable onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.row}>
          {thumbnail}
          <View style={styles.text}>
            {overline && (
              <Text variant="label" color="textMuted" numberOfLines={1}>
                {overline}
              </Text>
            )}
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
  text: { flex: 1, gap: spacing.xs, paddingLeft: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  detail: { flexShrink: 1 },
});
