import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { LucideIcon } from 'lucide-react-native';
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

const TILE_COUNT = 4;

interface CountTileProps {
  label: string;
  count: number;
  icon: LucideIcon;
  onPress: () => void;
}

function CountTile({ label, count, icon, onPress }: CountTileProps) {
  const color = count > 0 ? 'link' : 'textMuted';

  return (
    <Pressable aria-label={`${label}: ${count}`} onPress={onPress} style={styles.cell}>
      <Card style={styles.card}>
        <View style={styles.countRow}>
          <Text variant="display" color={color}>
            {count}
          </Text>
          <Icon icon={icon} color={color} />
        </View>
        <Text variant="label">{label}</Text>
      </Card>
    </Pressable>
  );
}

export function PendingTaskTiles({ overview }: { overview: EditorOverview }) {
  const navigation = useNavigation();
  const openGiveaways = () => navigation.navigate('EditorGiveaways');

  return (
    <>
      <View style={styles.grid}>
        <CountTile
          label="Open reports"
          count={overview.reportedTargetCount}
          icon={Flag}
          onPress={() => navigation.navigate('EditorReports')}
        />
        <CountTile
          label="Failing sources"
          count={overview.failingSourceCount}
          icon={Rss}
          onPress={() => navigation.navigate('EditorSources', { status: 'failing' })}
        />
        <CountTile
          label="Ready to draw"
          count={overview.giveawaysToDrawCount}
          icon={Dices}
          onPress={openGiveaways}
        />
        <CountTile
          label="Prizes to send"
          count={overview.prizesToSendCount}
          icon={Package}
          onPress={openGiveaways}
        />
      </View>
      {overview.weekWithoutGiveaway && (
        <ListGroup>
          <ListRow
            icon={CalendarX}
            label={`No giveaway in the week of ${format(parseISO(overview.weekWithoutGiveaway), 'MMM d')}`}
            description="Open one, or repeat the last one"
            onPress={openGiveaways}
          />
        </ListGroup>
      )}
    </>
  );
}

export function PendingTaskTilesSkeleton() {
  return (
    <Skeleton style={styles.grid}>
      {Array.from({ length: TILE_COUNT }, (_, index) => (
        <View key={index} style={styles.cell}>
          <SkeletonBlock height={92} radius={radii.xl} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexBasis: '40%', flexGrow: 1 },
  card: { flexGrow: 1 },
  countRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
