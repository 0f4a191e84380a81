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
                {`The best from each of your artists since ${format(since, 'EEEE, h:mm a')}.`}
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
