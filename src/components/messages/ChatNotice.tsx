import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface ChatNoticeProps extends PropsWithChildren {
  title: string;
  message?: string;
}

/** A card below the messages. children are its buttons. */
export function ChatNotice({ title, message, children }: ChatNoticeProps) {
  return (
    <Card style={styles.card}>
      <Text variant="subheading" align="center">
        {title}
      </Text>
      {message && (
        <Text variant="caption" color="textMuted" align="center">
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  actions: { marginTop: spacing.sm },
});
