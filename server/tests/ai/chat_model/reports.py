from lintel.extraction.models import Box, Page, TextLine
from tests.ai.chat_model.model_server import build_completion


def build_page(number, *texts):
    lines = tuple(TextLine(text, Box(72, 400, 540, 412), font_size=11) for text in texts)
    return Page(number=number, width=612, height=792, lines=lines)


def build_findings_completion(*drafts):
    return build_completion({"findings": [draft.model_dump(by_alias=True) for draft in drafts]})


def change_draft(draft, **values):
    return draft.model_copy(update=values)
