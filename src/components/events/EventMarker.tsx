import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import type { EventKind } from '../../services/api/generated';
import { brandColors, radii, spacing } from '../../theme';
import type { Option } from '../../types/options';
import { Text } from '../ui/Text';

export const EVENT_KIND_OPTIONS: Option<EventKind>[] = [
  { value: 'birthday', label: 'Birthday' },
  { value: 'comeback', label: 'Comeback' },
  { value: 'other', label: 'Other' },
];

/** Each kind has its own shape as well as its own colour. */
export function EventMarker({ kind }: { kind: EventKind }) {
  return <View style={useStyles()[kind]} />;
}

export function EventMarkerLegend() {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.legend}>
      {EVENT_KIND_OPTIONS.map(({ value, label }) => (
        <View key={value} style={styles.legendEntry}>
          <EventMarker kind={value} />
          <Text variant="small" color="textMuted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  birthday: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.like },
  comeback: {
    width: 6,
    height: 6,
    transform: [{ rotate: '45deg' }],
    backgroundColor: brandColors.star,
  },
  other: { width: 8, height: 3, borderRadius: 1, backgroundColor: colors.success },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.lg },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
