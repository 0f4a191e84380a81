from pydantic import Field

from fanchant.api.schemas import ApiInput, ApiOutput
from fanchant.models.media import MediaPurpose


class CreateUploadInput(ApiInput):
    purpose: MediaPurpose
    content_type: str = Field(max_length=100)
    byte_count: int = Field(gt=0)


class UploadOutput(ApiOutput):
    key: str
    upload_url: str
