import { StackActions, useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import type { StoryItemOutput } from '../../services/api/generated';
import { radii, spacing } from '../../theme';
import { formatAge } from '../../utils/dates';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { StatusTag } from '../ui/StatusTag';
import { Text } from '../ui/Text';
import { SOURCE_TYPE_DISPLAY } from './SourceLine';

interface StoryCoverageRowProps {
  item: StoryItemOutput;
  /** The item that the screen shows. */
  isCurrent: boolean;
  isFirst: boolean;
  isLast: boolean;
}

export function StoryCoverageRow({ item, isCurrent, isFirst, isLast }: StoryCoverageRowProps) {
  const styles = useStyles();
  const navigation = useNavigation();

  const content = (
    <View style={styles.row}>
      <View style={styles.timeline}>
        <View style={[styles.marker, isCurrent && styles.currentMarker]}>
          <Icon
            icon={SOURCE_TYPE_DISPLAY[item.sourceType].icon}
            size={15}
            color={isCurrent ? 'onPrimary' : 'textMuted'}
          />
        </View>
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={styles.text}>
        <View style={styles.byline}>
          <Text variant="labelStrong">{item.sourceName}</Text>
          <Text variant="caption" color="textMuted">
            {formatAge(item.publishedAt)}
          </Text>
          {item.sourceType === 'official' && <StatusTag label="Official" color="success" />}
          {isFirst && <StatusTag label="First" color="link" />}
        </View>
        <Text color={isCurrent ? 'textMuted' : 'text'} numberOfLines={3}>
          {isCurrent ? 'You’re reading this one' : item.title}
        </Text>
      </View>
      {!isCurrent && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </View>
      )}
    </View>
  );

  if (isCurrent) return content;
  return (
    <Pressable
      role="link"
      // navigate would replace the current item, and Back could not return to it.
      onPress={() => navigation.dispatch(StackActions.push('ContentDetail', { itemId: item.id }))}
    >
      {content}
    </Pressable>
  );
}

const MARKER_SIZE = 28;

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  timeline: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  currentMarker: { backgroundColor: colors.primary },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  text: { flex: 1, paddingBottom: spacing.lg },
  byline: {
    minHeight: MARKER_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 6,
  },
  chevron: { alignSelf: 'center', paddingBottom: spacing.lg },
}));
