import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTextEnlarged } from '../../hooks/useTextBreakpoints';
import { spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Pressable } from '../ui/Pressable';
import { StatusTag, type StatusTagProps } from '../ui/StatusTag';
import { Text } from '../ui/Text';

interface EditorRecordCardProps extends PropsWithChildren {
  title: string;
  /** A line above the title. */
  overline?: string;
  detail: string;
  /** A picture of RECORD_THUMBNAIL_SIZE, omitted with enlarged text. */
  thumbnail: ReactNode;
  /** Follows overline when there is one, and otherwise precedes detail. */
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
  const isTextEnlarged = useIsTextEnlarged();
  const statusTag = status && <StatusTag {...status} />;

  return (
    <Pressable onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.row}>
          {!isTextEnlarged && thumbnail}
          <View style={styles.text}>
            {overline ? (
              <View style={styles.line}>
                <Text variant="label" color="textMuted" style={styles.lineText}>
                  {overline}
                </Text>
                {statusTag}
              </View>
            ) : null}
            <Text variant="subheading" numberOfLines={2}>
              {title}
            </Text>
            <View style={styles.line}>
              {!overline && statusTag}
              <Text variant="caption" color="textMuted" style={styles.lineText}>
                {detail}
              </Text>
            </View>
          </View>
        </View>
        {children}
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  lineText: { flexShrink: 1 },
});
