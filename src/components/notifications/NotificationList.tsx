import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { useOpenCommunity } from '../../hooks/community/useOpenCommunity';
import { useNotifications } from '../../hooks/notifications/useNotifications';
import type { NotificationType } from '../../services/api/generated';
import { zNotificationType } from '../../services/api/generated/zod.gen';
import { spacing } from '../../theme';
import { CardRowsSkeleton } from '../ui/CardRowsSkeleton';
import { ChipTabs } from '../ui/ChipTabs';
import { PagedList } from '../ui/PagedList';
import { StatusMessage } from '../ui/StatusMessage';
import { Text } from '../ui/Text';
import { NotificationCard } from './NotificationCard';
import { PUSH_TYPES } from './pushTypes';

type NotificationFilter = NotificationType | 'all';

const FILTER_OPTIONS: { value: NotificationFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...zNotificationType.options.map(type => ({ value: type, label: PUSH_TYPES[type].label })),
];

export function NotificationList() {
  const openCommunity = useOpenCommunity();
  const [filter, setFilter] = useState<NotificationFilter>('all');
  const notifications = useNotifications(filter === 'all' ? undefined : filter);

  const emptyState =
    filter === 'all' ? (
      <StatusMessage
        icon={Bell}
        title="No notifications yet"
        message="Post, comment and follow other fans, and you’ll hear back here."
        action={{ label: 'Explore Community', onPress: openCommunity }}
      />
    ) : (
      <StatusMessage
        icon={PUSH_TYPES[filter].icon}
        title={`Nothing in ${PUSH_TYPES[filter].label}`}
        message="New ones will appear here as they happen."
        action={{ label: 'Show all', variant: 'outline', onPress: () => setFilter('all') }}
      />
    );

  return (
    <>
      <ChipTabs options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      <PagedList
        key={filter}
        query={notifications}
        rowGap={spacing.sm}
        skeleton={<CardRowsSkeleton />}
        emptyState={emptyState}
        failureTitle="Couldn’t load notifications"
        endMarker={
          <Text variant="caption" color="textMuted" align="center">
            Notifications are kept for 90 days.
          </Text>
        }
        renderItem={({ item }) => <NotificationCard notification={item} />}
      />
    </>
  );
}
