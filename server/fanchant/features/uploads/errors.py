from fanchant.errors import ConflictError, InvalidInputError


class UploadMissingError(ConflictError):
    code = "upload_missing"


class RejectedFileError(InvalidInputError):
    """Uploading the same file again cannot succeed."""


class UnsupportedMediaError(RejectedFileError):
    code = "unsupported_media"


class ImageTooLargeError(RejectedFileError):
    code = "image_too_large"


class VideoTooLargeError(RejectedFileError):
    code = "video_too_large"


class VideoTooLongError(RejectedFileError):
    code = "video_too_long"


class TooManyPixelsError(RejectedFileError):
    code = "too_many_pixels"
