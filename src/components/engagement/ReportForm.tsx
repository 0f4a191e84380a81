import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCreateReport } from '../../hooks/engagement/useCreateReport';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ReportReason } from '../../services/api/generated';
import type { ReportTarget } from '../../stores/engagementSheetStore';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { CheckMark } from '../ui/CheckMark';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Text } from '../ui/Text';

const REASON_OPTIONS: (ListRowProps & { value: ReportReason })[] = [
  { value: 'spam', icon: MegaphoneOff, label: 'Spam', description: 'Ads, scams or fake giveaways' },
  { value: 'abuse', icon: ShieldAlert, label: 'Abuse', description: 'Harassment, hate or threats' },
  {
    value: 'other',
    icon: CircleEllipsis,
    label: 'Other',
    description: 'Anything else against the rules',
  },
];

export function ReportForm({ target }: { target: ReportTarget }) {
  const [reason, setReason] = useState<ReportReason | null>(null);
  const isOnline = useIsOnline();
  const createReport = useCreateReport();

  return (
    <View style={styles.form}>
      <Text color="textMuted" style={styles.inset}>
        An editor reviews every report. No other fan sees who sent it.
      </Text>
      <View role="radiogroup" aria-label="Reason">
        {REASON_OPTIONS.map(({ value, ...rowProps }) => (
          <ListRow
            key={value}
            {...rowProps}
            role="radio"
            aria-checked={value === reason}
            accessory={<CheckMark isChecked={value === reason} />}
            onPress={() => setReason(value)}
          />
        ))}
      </View>
      <Button
        label="Send report"
        size="large"
        disabled={!reason || !isOnline}
        isLoading={createReport.isPending}
        onPress={() => reason && createReport.mutate({ body: { ...target, reason } })}
        style={styles.inset}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  inset: { marginHorizontal: spacing.lg },
});
