from lintel.ai.factory import create_ai_provider


def test_rule_based_provider_is_the_default(settings):
    assert create_ai_provider(settings).name == "rule_based"


def test_base_url_selects_the_chat_model_provider(settings):
    settings.ai_base_url = "http://model.example/v1"
    settings.ai_model = "test-model"

    assert create_ai_provider(settings).name == "chat_model"
