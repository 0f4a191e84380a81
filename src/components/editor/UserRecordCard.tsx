import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { formatUserName } from '../../utils/userNames';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface UserRecordCardProps extends PropsWithChildren {
  user: NonNullable<ComponentProps<typeof Avatar>['user']>;
  createdAt: string;
}

/** A record that one user created, under their name and its time. */
export function UserRecordCard({ user, createdAt, children }: UserRecordCardProps) {
  return (
    <Card role="article" style={styles.card}>
      <View style={styles.header}>
        <Avatar user={user} />
        <View style={styles.headerText}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {formatUserName(user)}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatDateTime(createdAt)}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headerText: { flex: 1 },
});
