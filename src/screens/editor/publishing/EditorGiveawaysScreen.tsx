import Gift from 'lucide-react-native/icons/gift';
import { StyleSheet } from 'react-native';
import { EditorListScreen } from '../../../components/editor/EditorListScreen';
import { EditorRecordCard } from '../../../components/editor/EditorRecordCard';
import { RECORD_THUMBNAIL_SIZE } from '../../../components/editor/RecordThumbnail';
import { formatRecordTime } from '../../../components/editor/recordDates';
import { GiveawayImage } from '../../../components/giveaways/GiveawayImage';
import { GIVEAWAY_STATUS_TAGS } from '../../../components/giveaways/GiveawaySummary';
import type { StatusTagProps } from '../../../components/ui/StatusTag';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import type { EditorGiveawaySummary } from '../../../services/api/generated';
import { listEditorGiveawaysInfiniteOptions } from '../../../services/api/generated/@tanstack/react-query.gen';
import { radii } from '../../../theme';
import type { ScreenProps } from '../../../types/navigation';

function getStatusTag({ status, hasPrizeToSend }: EditorGiveawaySummary): StatusTagProps {
  if (status === 'closed') return { label: 'To draw', color: 'link' };
  if (hasPrizeToSend) return { label: 'To send', color: 'link' };
  return GIVEAWAY_STATUS_TAGS[status];
}

export function EditorGiveawaysScreen({ navigation }: ScreenProps<'EditorGiveaways'>) {
  const giveaways = usePagedQuery({ ...listEditorGiveawaysInfiniteOptions(), staleTime: 0 });

  return (
    <EditorListScreen
      title="Giveaways"
      query={giveaways}
      creation={{
        label: 'New giveaway',
        onPress: () => navigation.navigate('EditorGiveawayForm', {}),
      }}
      emptyState={{
        icon: Gift,
        title: 'No giveaways yet',
        message: 'Start with a draft. Fans won’t see it until you open it for entries.',
      }}
      renderItem={({ item }) => (
        <EditorRecordCard
          title={item.title}
          thumbnail={<GiveawayImage giveaway={item} iconSize={24} style={styles.image} />}
          status={getStatusTag(item)}
          detail={formatRecordTime(item.endsAt)}
          onPress={() => navigation.navigate('EditorGiveaway', { giveawayId: item.id })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: RECORD_THUMBNAIL_SIZE, height: RECORD_THUMBNAIL_SIZE, borderRadius: radii.md },
});
