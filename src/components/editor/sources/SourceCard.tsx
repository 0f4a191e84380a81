import { StyleSheet } from 'react-native';
import { useArtists } from '../../../hooks/catalog/useArtistCatalog';
import type { SourceOutput } from '../../../services/api/generated';
import { spacing } from '../../../theme';
import { ArtistAvatar } from '../../catalog/ArtistAvatar';
import { SOURCE_TYPE_DISPLAY } from '../../content/SourceLine';
import { Text } from '../../ui/Text';
import { EditorRecordCard } from '../EditorRecordCard';
import { RECORD_THUMBNAIL_SIZE, RecordThumbnail } from '../RecordThumbnail';
import { describeLastError, describeLastSuccess, SOURCE_STATUS_TAGS } from './sourceDisplay';

export function SourceCard({ source, onPress }: { source: SourceOutput; onPress: () => void }) {
  const [artist] = useArtists(source.artistId ? [source.artistId] : []);
  const errorMessage = describeLastError(source);

  return (
    <EditorRecordCard
      title={source.name}
      detail={describeLastSuccess(source)}
      status={SOURCE_STATUS_TAGS[source.status]}
      thumbnail={
        artist ? (
          <ArtistAvatar artist={artist} size={RECORD_THUMBNAIL_SIZE} />
        ) : (
          <RecordThumbnail icon={SOURCE_TYPE_DISPLAY[source.sourceType].icon} />
        )
      }
      onPress={onPress}
    >
      {errorMessage && (
        <Text variant="caption" color="danger" style={styles.error}>
          {errorMessage}
        </Text>
      )}
    </EditorRecordCard>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.xs },
});
