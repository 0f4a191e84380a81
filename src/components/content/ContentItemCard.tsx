import { memo } from 'react';
import { useImageFallback } from '../../hooks/content/useImageFallback';
import { useOpenContentItem } from '../../hooks/content/useOpenContentItem';
import { useIsTextEnlarged } from '../../hooks/useTextBreakpoints';
import type { ContentItemOutput } from '../../services/api/generated';
import { openMuteSourceSheet } from '../../stores/muteSourceStore';
import { EngagementBar } from '../engagement/EngagementBar';
import { Card } from '../ui/Card';
import { MediaCardBody, MusicCardBody, NewsCardBody, TextCardBody } from './ContentCardBodies';

const BODY_BY_MEDIA_KIND = {
  news: NewsCardBody,
  photo: MediaCardBody,
  gif: MediaCardBody,
  video: MediaCardBody,
  music: MusicCardBody,
};

/** FlashList's getItemType, so that a row is recycled only for the same layout. */
export function getContentCardType(item: ContentItemOutput): string {
  return item.thumbUrl ? item.mediaKind : 'text';
}

export const ContentItemCard = memo(function ContentItemCard({
  item,
}: {
  item: ContentItemOutput;
}) {
  const openContentItem = useOpenContentItem();
  const { url, onError } = useImageFallback(item.thumbUrl);
  const Body = useIsTextEnlarged() ? MediaCardBody : BODY_BY_MEDIA_KIND[item.mediaKind];
  const onPress = () => openContentItem(item);
  const onLongPress = item.sourceId ? () => openMuteSourceSheet(item) : undefined;
  const pressProps = { onPress, onLongPress };

  return (
    <Card role="article" isPadded={false} testID={`content-item-${item.id}`}>
      {url ? (
        <Body item={item} image={{ url, onError }} pressProps={pressProps} />
      ) : (
        <TextCardBody item={item} pressProps={pressProps} />
      )}
      <EngagementBar targetType="content" target={item} onPressComments={onPress} />
    </Card>
  );
});
