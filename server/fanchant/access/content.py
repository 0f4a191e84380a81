from sqlmodel import col

from fanchant.models.content import ContentItem, ContentStatus

IS_CONTENT_ITEM_VISIBLE = col(ContentItem.status) == ContentStatus.LIVE
