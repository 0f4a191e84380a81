import { useNavigation } from '@react-navigation/native';
import type { TargetPreview } from '../../services/api/generated';
import { useOpenContentItem } from '../content/useOpenContentItem';

export function useOpenTarget(): (target: TargetPreview) => void {
  const navigation = useNavigation();
  const openContentItem = useOpenContentItem();

  return ({ id, sourceType }) => {
    if (sourceType) openContentItem({ id, sourceType });
    else navigation.navigate('PostDetail', { postId: id });
  };
}
