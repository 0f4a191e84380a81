from typing import Annotated

from pydantic import EmailStr

from fanchant.api.input_limits import LIMITS
from fanchant.api.schemas import ApiInput, ApiOutput, limit_text


class CreateFeedbackInput(ApiInput):
    text: Annotated[str, limit_text(LIMITS.feedback_length)]
    reply_email: EmailStr | None = None


class SupportContactOutput(ApiOutput):
    email: str
