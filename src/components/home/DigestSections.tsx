import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import CheckCheck from 'lucide-react-native/icons/check-check';
import MoonStar from 'lucide-react-native/icons/moon-star';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DigestSection } from '../../services/api/generated';
import { spacing } from '../../theme';
import { RecyclingList } from '../ui/RecyclingList';
import { StatusMessage } from '../ui/StatusMessage';
import { Text } from '../ui/Text';
import { DigestSectionCard } from './DigestSectionCard';
import { TodayEvents } from './TodayEvents';

/** The server limits the digest to this many days. */
const MAXIMUM_DAY_COUNT = 7;

const END_STATUS = {
  icon: CheckCheck,
  title: 'You’re all caught up',
  message: 'Everything else is waiting in your feed.',
};
const EMPTY_STATUS = {
  icon: MoonStar,
  title: 'You didn’t miss a thing',
  message: 'Your artists were quiet while you were away.',
};

function formatPeriod(since: string): string {
  return differenceInCalendarDays(new Date(), since) < MAXIMUM_DAY_COUNT
    ? `since ${format(since, 'EEEE, h:mm a')}`
    : 'of the past week';
}

export function DigestSections({ sections, since }: { sections: DigestSection[]; since: string }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const hasSections = sections.length > 0;

  return (
    <RecyclingList
      data={sections}
      keyExtractor={section => section.artistId}
      renderItem={({ item }) => (
        <View style={styles.section}>
          <DigestSectionCard section={item} />
        </View>
      )}
      ListHeaderComponent={
        hasSections ? (
          <Text color="textMuted" style={styles.introduction}>
            {`Your highlights ${formatPeriod(since)}.`}
          </Text>
        ) : null
      }
      ListFooterComponent={
        <>
          <TodayEvents />
          <StatusMessage
            {...(hasSections ? END_STATUS : EMPTY_STATUS)}
            action={{ label: 'Back to my feed', onPress: () => navigation.goBack() }}
          />
        </>
      }
      contentContainerStyle={{
        paddingTop: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingBottom: insets.bottom,
      }}
    />
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xs, paddingBottom: spacing.lg },
  section: { paddingBottom: spacing.lg },
});
