import Feather from 'lucide-react-native/icons/feather';
import { ArticleListItem, ArticleListSkeleton } from '../../components/articles/ArticleListItem';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { useArticles } from '../../hooks/discover/useFeatured';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

export function ArticlesScreen({ navigation }: ScreenProps<'Articles'>) {
  const articles = useArticles();

  return (
    <Screen title="All stories">
      <PagedList
        query={articles}
        renderItem={({ item }) => <ArticleListItem article={item} />}
        rowGap={spacing.md}
        skeleton={<ArticleListSkeleton />}
        failureTitle="Couldn’t load stories"
        emptyState={
          <StatusMessage
            icon={Feather}
            title="No stories yet"
            message="Our editors are writing the next one."
            action={{ label: 'Back to Discover', onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}
