import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { useRecommendationRecipients } from '../../hooks/engagement/useRecommendations';
import type { TargetInput } from '../../services/api/generated';
import { radii, spacing } from '../../theme';
import { Button } from '../ui/Button';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { RECIPIENT_AVATAR_SIZE, RecipientButton } from './RecipientButton';

const EMPTY_MESSAGES = {
  loaded: 'Fans you follow appear here once they follow you back.',
  offline: 'Reconnect to recommend this to your mutuals.',
  failed: 'Couldn’t load your mutuals.',
};

function RecipientsSkeleton() {
  return (
    <Skeleton style={[styles.status, styles.skeleton]}>
      {Array.from({ length: 3 }, (_, index) => (
        <SkeletonBlock
          key={index}
          width={RECIPIENT_AVATAR_SIZE}
          height={RECIPIENT_AVATAR_SIZE}
          radius={radii.pill}
        />
      ))}
    </Skeleton>
  );
}

/** The share sheet's row of mutual follows. A tap sends that fan a recommendation. */
export function RecommendationRow({ reference }: { reference: TargetInput }) {
  const { items, status, loadNextPage, refresh } = useRecommendationRecipients(reference);

  return (
    <View style={styles.section}>
      <Text role="heading" variant="overline" color="textMuted" style={styles.title}>
        Recommend to
      </Text>
      {status === 'loading' && <RecipientsSkeleton />}
      {status !== 'loading' && items.length === 0 && (
        <View style={styles.status}>
          <Text variant="caption" color="textMuted" style={styles.message}>
            {EMPTY_MESSAGES[status]}
          </Text>
          {status === 'failed' && (
            <Button variant="outline" size="small" label="Retry" onPress={refresh} />
          )}
        </View>
      )}
      {items.length > 0 && (
        <FlatList
          horizontal
          data={items}
          renderItem={({ item }) => <RecipientButton recipient={item} reference={reference} />}
          onEndReached={loadNextPage}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.recipients}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  title: { paddingHorizontal: spacing.lg },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  skeleton: { paddingBottom: spacing.xl },
  message: { flex: 1 },
  recipients: { paddingHorizontal: spacing.xs },
});
