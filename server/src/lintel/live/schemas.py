from typing import Literal

from lintel.core.schemas import Schema


class AuthenticationMessage(Schema):
    access_token: str


class ReadyEvent(Schema):
    type: Literal["ready"] = "ready"
