import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DigestSectionCard } from '../../components/home/DigestSectionCard';
import { TodayEvents } from '../../components/home/TodayEvents';
import { QueryView } from '../../components/ui/QueryView';
import { RecyclingList } from '../../components/ui/RecyclingList';
import { Screen } from '../../components/ui/Screen';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { Text } from '../../components/ui/Text';
import { useDigest } from '../../hooks/home/useDigest';
import { markDigestRead } from '../../stores/absenceStore';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

/** The server limits the digest to this many days. */
const MAXIMUM_DAY_COUNT = 7;

function formatPeriod(since: string): string {
  return differenceInCalendarDays(new Date(), since) < MAXIMUM_DAY_COUNT
    ? `since ${format(since, 'EEEE, h:mm a')}`
    : 'of the past week';
}

export function DigestScreen({ navigation, route }: ScreenProps<'Digest'>) {
  const { since } = route.params;
  const insets = useSafeAreaInsets();
  const query = useDigest(since);

  useEffect(() => {
    if (query.isSuccess) markDigestRead();
  }, [query.isSuccess]);

  return (
    <Screen title="While you were away">
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {sections => (
          <RecyclingList
            data={sections}
            keyExtractor={section => section.artistId}
            renderItem={({ item }) => (
              <View style={styles.section}>
                <DigestSectionCard section={item} />
              </View>
            )}
            ListHeaderComponent={
              <Text color="textMuted" style={styles.introduction}>
                {`Your highlights ${formatPeriod(since)}.`}
              </Text>
            }
            ListFooterComponent={
              <>
                <TodayEvents />
                <StatusMessage
                  icon={CheckCheck}
                  title="You’re all caught up"
                  message="Everything else is waiting in your feed."
                  action={{ label: 'Back to my feed', onPress: () => navigation.goBack() }}
                />
              </>
            }
            contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: insets.bottom }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xs, paddingBottom: spacing.lg },
  section: { paddingBottom: spacing.lg },
});
