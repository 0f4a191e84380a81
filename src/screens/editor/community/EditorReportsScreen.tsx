import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { EditorListScreen } from '../../../components/editor/EditorListScreen';
import { ReportGroupCard } from '../../../components/editor/reports/ReportGroupCard';
import { useReportGroups } from '../../../hooks/editor/useModeration';
import type { ReportStatus } from '../../../services/api/generated';
import type { Option } from '../../../types/options';

const STATUS_OPTIONS: Option<ReportStatus>[] = [
  { value: 'open', label: 'Open' },
  { value: 'actioned', label: 'Actioned' },
  { value: 'dismissed', label: 'Dismissed' },
];

export function EditorReportsScreen() {
  const [status, setStatus] = useState<ReportStatus>('open');
  const groups = useReportGroups(status);

  return (
    <EditorListScreen
      title="Reports"
      tabs={{ options: STATUS_OPTIONS, value: status, onChange: setStatus }}
      query={groups}
      skeletonLayout="report"
      renderItem={({ item }) => <ReportGroupCard group={item} />}
      emptyState={{
        icon: ShieldCheck,
        title: `No ${status} reports`,
        message: 'What fans report is listed here with a copy of what they saw.',
        action: { label: 'Check again', variant: 'outline', onPress: groups.refresh },
      }}
    />
  );
}
