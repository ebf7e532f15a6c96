from lintel.ai.chat_model.client import ChatClient
from lintel.ai.chat_model.provider import ChatModelProvider
from lintel.ai.provider import AiProvider
from lintel.ai.rule_based.provider import RuleBasedProvider
from lintel.core.settings import Settings


def create_ai_provider(settings: Settings) -> AiProvider:
    if settings.ai_base_url is None or settings.ai_model is None:
        return RuleBasedProvider()
    client = ChatClient(
        base_url=str(settings.ai_base_url),
        model=settings.ai_model,
        api_key=settings.ai_api_key.get_secret_value() if settings.ai_api_key else None,
        timeout_seconds=settings.ai_timeout_seconds,
    )
    return ChatModelProvider(client)
