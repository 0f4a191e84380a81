import { useNavigation } from '@react-navigation/native';
import type { ArtistMatch } from '../../services/api/generated';
import { ArtistAvatar } from '../catalog/ArtistAvatar';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SearchSection } from './SearchSection';

function describeMatch({ koreanName, memberName, fandomName }: ArtistMatch): string {
  return [koreanName, memberName ? `With ${memberName}` : fandomName].filter(Boolean).join(' · ');
}

export function ArtistMatches({ artists }: { artists: ArtistMatch[] }) {
  const navigation = useNavigation();

  if (artists.length === 0) return null;
  return (
    <SearchSection title="Artists">
      <ListGroup>
        {artists.map(artist => (
          <ListRow
            key={artist.id}
            role="link"
            label={artist.name}
            description={describeMatch(artist)}
            leading={<ArtistAvatar artist={artist} size={48} />}
            onPress={() => navigation.navigate('Artist', { artistId: artist.id })}
          />
        ))}
      </ListGroup>
    </SearchSection>
  );
}
