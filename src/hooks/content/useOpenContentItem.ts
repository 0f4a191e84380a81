import { useNavigation } from '@react-navigation/native';
import type { ContentItemOutput } from '../../services/api/generated';

export function useOpenContentItem(): (item: Pick<ContentItemOutput, 'id' | 'sourceType'>) => void {
  const navigation = useNavigation();

  return item => {
    // An editorial item has the id of its article.
    if (item.sourceType === 'editorial') navigation.navigate('Article', { articleId: item.id });
    else navigation.navigate('ContentDetail', { itemId: item.id });
  };
}
