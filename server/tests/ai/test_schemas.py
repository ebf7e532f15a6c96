import pytest
from pydantic import ValidationError

from lintel.ai.schemas import CostRange, IdeaReply


def test_cost_low_above_cost_high_is_invalid():
    with pytest.raises(ValidationError, match="cost_low=500 exceeds cost_high=300"):
        CostRange(cost_low=500, cost_high=300)


def test_negative_cost_is_invalid():
    with pytest.raises(ValidationError, match="greater than or equal to 0"):
        CostRange(cost_low=-1, cost_high=300)


@pytest.mark.parametrize("text", ["", " \n", "Hello\x00"])
def test_text_that_is_blank_or_has_a_nul_character_is_invalid(text):
    with pytest.raises(ValidationError, match="should match pattern"):
        IdeaReply(reply=text)


def test_validation_error_omits_the_input():
    with pytest.raises(ValidationError) as error:
        IdeaReply(reply="12 Oak Street\x00")

    assert "Oak" not in str(error.value)
