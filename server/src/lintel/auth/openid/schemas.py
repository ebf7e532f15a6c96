from lintel.core.schemas import LongText, Schema, ShortText


class OpenIdProviderRead(Schema):
    name: str
    issuer: str
    client_id: str


class NonceRead(Schema):
    nonce: str


class OpenIdSessionCreate(Schema):
    id_token: LongText
    nonce: ShortText
