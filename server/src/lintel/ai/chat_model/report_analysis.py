import asyncio
import json
from collections.abc import Sequence
from itertools import groupby

from lintel.ai.catalog import find_related_repairs
from lintel.ai.chat_model.chunks import Chunk, create_chunks, split_chunk
from lintel.ai.chat_model.client import ChatClient, TruncatedOutputError
from lintel.ai.chat_model.prompts import REPORT_INSTRUCTIONS
from lintel.ai.chat_model.repeats import merge_repeats
from lintel.ai.provider import AiProviderError
from lintel.ai.schemas import AiSchema, FindingDraft
from lintel.extraction.models import Page
from lintel.extraction.running_headers import drop_running_headers

MAX_CONCURRENT_REQUESTS = 4
MAX_SPLIT_DEPTH = 3
REFERENCE_PRICE_COUNT = 10


class ReportOutput(AiSchema):
    findings: list[FindingDraft]


async def analyze_pages(client: ChatClient, pages: Sequence[Page]) -> list[FindingDraft]:
    """Analyze the chunks concurrently. One failure fails all: a partial list would mislead."""
    body_pages = drop_running_headers(pages)
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_REQUESTS)

    async def analyze_with_limit(chunk: Chunk) -> list[FindingDraft]:
        async with semaphore:
            return await _analyze_chunk(client, chunk)

    try:
        async with asyncio.TaskGroup() as task_group:
            tasks = [
                task_group.create_task(analyze_with_limit(chunk))
                for chunk in create_chunks(body_pages)
            ]
    except* AiProviderError as errors:
        raise errors.exceptions[0] from None
    return merge_repeats([draft for task in tasks for draft in task.result()], body_pages)


async def _analyze_chunk(client: ChatClient, chunk: Chunk, depth: int = 0) -> list[FindingDraft]:
    can_split = depth < MAX_SPLIT_DEPTH and len(chunk) > 1
    try:
        output = await client.generate_output(
            ReportOutput,
            instructions=REPORT_INSTRUCTIONS,
            messages=[{"role": "user", "content": _serialize_chunk(chunk)}],
            should_retry_truncation=not can_split,
        )
    except TruncatedOutputError:
        if not can_split:
            raise
        halves = [await _analyze_chunk(client, half, depth + 1) for half in split_chunk(chunk)]
        return [draft for drafts in halves for draft in drafts]
    return output.findings


def _serialize_chunk(chunk: Chunk) -> str:
    pages = [
        {"number": page_number, "text": "\n".join(line.text for line in lines)}
        for page_number, lines in groupby(chunk, key=lambda line: line.page_number)
    ]
    chunk_text = " ".join(line.text for line in chunk)
    prices = [
        f"{repair.title}: ${repair.cost_low} to ${repair.cost_high}"
        for repair in find_related_repairs(chunk_text, limit=REFERENCE_PRICE_COUNT)
    ]
    return json.dumps({"pages": pages, "referencePrices": prices}, ensure_ascii=False)
