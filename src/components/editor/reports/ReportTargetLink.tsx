import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { StyleSheet } from 'react-native';
import type { ReportGroup } from '../../../services/api/generated';
import { spacing } from '../../../theme';
import { Button } from '../../ui/Button';

/** Opens a reported post or feed item. It renders nothing for another targetType. */
export function ReportTargetLink({ group: { targetType, targetId } }: { group: ReportGroup }) {
  const navigation = useNavigation();
  if (targetType !== 'post' && targetType !== 'content') return null;

  const link = {
    post: {
      label: 'Open post',
      onPress: () => navigation.navigate('PostDetail', { postId: targetId }),
    },
    content: {
      label: 'Open item',
      onPress: () => navigation.navigate('ContentDetail', { itemId: targetId }),
    },
  }[targetType];
  return <Button variant="plain" size="small" icon={ArrowUpRight} {...link} style={styles.link} />;
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginLeft: -spacing.xs, marginBottom: -spacing.sm },
});
