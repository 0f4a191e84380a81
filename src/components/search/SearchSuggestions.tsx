import { useSearchSuggestions } from '../../hooks/search/useSearchSuggestions';
import { ArtistLinkTiles } from '../catalog/ArtistLinkTiles';
import { HashtagChips } from '../content/HashtagChips';
import { SearchSection } from './SearchSection';

export function SearchSuggestions() {
  const { artists, hashtags } = useSearchSuggestions();

  return (
    <>
      {artists.length > 0 && (
        <SearchSection title="Hot right now">
          <ArtistLinkTiles artists={artists} />
        </SearchSection>
      )}
      {hashtags.length > 0 && (
        <SearchSection title="Popular hashtags">
          <HashtagChips hashtags={hashtags} />
        </SearchSection>
      )}
    </>
  );
}
