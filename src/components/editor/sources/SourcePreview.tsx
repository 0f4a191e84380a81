import { useArtists } from '../../../hooks/catalog/useArtistCatalog';
import type { EntryPreviewOutput, SourcePreviewOutput } from '../../../services/api/generated';
import { formatAge } from '../../../utils/dates';
import { formatQuantity } from '../../../utils/numbers';
import { MEDIA_KIND_LABELS } from '../../content/mediaKindLabels';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ItemSummary } from './ItemSummary';

function EntryRow({ entry }: { entry: EntryPreviewOutput }) {
  const artistNames = useArtists(entry.artistIds).map(artist => artist.name);

  return (
    <ItemSummary
      item={entry}
      details={[MEDIA_KIND_LABELS[entry.mediaKind], ...artistNames, formatAge(entry.publishedAt)]}
    />
  );
}

/** The first entries of a feed, as they would be classified and tagged. */
export function SourcePreview({ preview }: { preview: SourcePreviewOutput }) {
  return (
    <ListGroup title={`${formatQuantity(preview.entryCount, 'item')} found`}>
      {preview.entries.map(entry => (
        <EntryRow key={entry.url} entry={entry} />
      ))}
      {preview.entryCount === 0 && (
        <ListRow
          label="The feed works, but has nothing to add yet"
          description="It is empty, or the options below skip all of its items."
        />
      )}
    </ListGroup>
  );
}
