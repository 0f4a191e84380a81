"""Keeps released media for editors, and for nobody else, while a report of it is open."""

from contextlib import suppress

from sqlalchemy import any_, exists
from sqlmodel import col

from fanchant.adapters.storage import MediaStorage, MissingObjectError
from fanchant.features.media.objects import (
    DOWNLOAD_URL_LIFETIME,
    ObjectNames,
    build_media_output,
    build_object_names,
    get_object_names,
)
from fanchant.features.media.schemas import MediaOutput
from fanchant.models.media import Media, MediaStatus
from fanchant.models.reports import Report, ReportStatus

HAS_OPEN_REPORT = exists().where(
    # target_author_id is indexed; snapshot_media_keys is not.
    col(Report.target_author_id) == Media.owner_id,
    col(Report.status) == ReportStatus.OPEN,
    col(Media.key) == any_(col(Report.snapshot_media_keys)),
)


def get_evidence_names(media: Media) -> ObjectNames:
    return build_object_names(media, prefix="evidence/")


async def move_to_evidence(storage: MediaStorage, media: Media) -> None:
    """Rename the objects, which invalidates every URL that fans hold. It is idempotent."""
    names = get_object_names(media)
    evidence_names = get_evidence_names(media)
    # An object is missing only after an earlier call copied both.
    with suppress(MissingObjectError):
        await storage.copy_object(names.file, evidence_names.file)
        await storage.copy_object(names.thumb, evidence_names.thumb)
    await storage.delete_objects(names)


def build_evidence_output(storage: MediaStorage, media: Media) -> MediaOutput:
    """Describe reported media to an editor, also after its release."""
    output = build_media_output(storage, media)
    if media.status is not MediaStatus.RELEASED:
        return output
    names = get_evidence_names(media)
    url = storage.sign_download_url(names.file, lifetime=DOWNLOAD_URL_LIFETIME)
    thumb_url = storage.sign_download_url(names.thumb, lifetime=DOWNLOAD_URL_LIFETIME)
    return output.model_copy(update={"url": url, "thumb_url": thumb_url})
