import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Dices from 'lucide-react-native/icons/dices';
import Flag from 'lucide-react-native/icons/flag';
import Package from 'lucide-react-native/icons/package';
import Rss from 'lucide-react-native/icons/rss';
import { StyleSheet, View } from 'react-native';
import type { EditorOverview } from '../../services/api/generated';
import { radii, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Pressable } from '../ui/Pressable';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';

const TILES = [
  { field: 'reportedTargetCount', label: 'Open reports', icon: Flag, route: 'EditorReports' },
  { field: 'failingSourceCount', label: 'Failing sources', icon: Rss, route: 'EditorSources' },
  { field: 'giveawaysToDrawCount', label: 'Ready to draw', icon: Dices, route: 'EditorGiveaways' },
  { field: 'prizesToSendCount', label: 'Prizes to send', icon: Package, route: 'EditorGiveaways' },
] as const;

export function AttentionTiles({ overview }: { overview: EditorOverview }) {
  const navigation = useNavigation();

  return (
    <>
      <View style={styles.grid}>
        {TILES.map(({ field, label, icon, route }) => {
          const color = overview[field] > 0 ? 'link' : 'textMuted';
          return (
            <Pressable
              key={field}
              aria-label={`${label}: ${overview[field]}`}
              onPress={() => navigation.navigate(route)}
              style={styles.cell}
            >
              <Card>
                <View style={styles.countRow}>
                  <Text variant="display" color={color}>
                    {overview[field]}
                  </Text>
                  <Icon icon={icon} color={color} />
                </View>
                <Text variant="label">{label}</Text>
              </Card>
            </Pressable>
          );
        })}
      </View>
      {overview.weekWithoutGiveaway && (
        <ListGroup>
          <ListRow
            icon={CalendarX}
            label={`No giveaway in the week of ${format(parseISO(overview.weekWithoutGiveaway), 'MMM d')}`}
            description="Open one, or repeat the last one"
            onPress={() => navigation.navigate('EditorGiveaways')}
          />
        </ListGroup>
      )}
    </>
  );
}

export function AttentionTilesSkeleton() {
  return (
    <Skeleton style={styles.grid}>
      {TILES.map(({ field }) => (
        <View key={field} style={styles.cell}>
          <SkeletonBlock height={92} radius={radii.xl} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexBasis: '40%', flexGrow: 1 },
  countRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
