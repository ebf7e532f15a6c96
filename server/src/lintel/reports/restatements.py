"""Finds the open findings of a home's older reports that a newer report states again."""

from collections.abc import Sequence
from functools import cache
from itertools import product
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from rapidfuzz import fuzz
from rapidfuzz.utils import default_process
from sqlalchemy import select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from lintel.ai.catalog import match_repair
from lintel.reports.models import Finding, Report
from lintel.reports.schemas import RestatedFindingRead

# RapidFuzz scores run from 0 to 100.
MIN_TEXT_SCORE = 85
MIN_LOCATION_SCORE = 90


async def list_restated_findings(
    session: AsyncSession, report: Report
) -> list[RestatedFindingRead]:
    is_older = tuple_(Report.inspection_date, Report.created_at) < (
        report.inspection_date,
        report.created_at,
    )
    findings = await session.scalars(
        select(Finding).filter_by(report_id=report.id, is_dismissed=False)
    )
    older_findings = await session.scalars(
        select(Finding)
        .join(Report)
        .where(Report.home_id == report.home_id, is_older, Finding.is_open())
    )
    return await run_in_threadpool(_pair_findings, findings.all(), older_findings.all())


def _pair_findings(
    findings: Sequence[Finding], older_findings: Sequence[Finding]
) -> list[RestatedFindingRead]:
    """Pair each finding with at most one older one, the most similar pairs first."""
    get_repair_title = cache(_get_repair_title)
    candidates = []
    for finding, older_finding in product(findings, older_findings):
        if finding.trade != older_finding.trade or _have_different_locations(
            finding, older_finding
        ):
            continue
        score = _score_text(finding, older_finding)
        # Two inspectors word one defect differently, but it still needs the same repair.
        repair_title = get_repair_title(finding)
        is_same_repair = repair_title and repair_title == get_repair_title(older_finding)
        if is_same_repair or score >= MIN_TEXT_SCORE:
            candidates.append((score, finding.id, older_finding.id))

    pairs = []
    paired_ids: set[UUID] = set()
    for _, finding_id, older_id in sorted(candidates, reverse=True):
        if paired_ids.isdisjoint((finding_id, older_id)):
            paired_ids.update((finding_id, older_id))
            pairs.append(RestatedFindingRead(finding_id=finding_id, older_finding_id=older_id))
    return pairs


def _have_different_locations(first: Finding, second: Finding) -> bool:
    if not (first.location and second.location):
        return False
    score = fuzz.token_set_ratio(first.location, second.location, processor=default_process)
    return score < MIN_LOCATION_SCORE


def _score_text(first: Finding, second: Finding) -> float:
    return fuzz.token_sort_ratio(
        f"{first.title} {first.evidence_quote}",
        f"{second.title} {second.evidence_quote}",
        processor=default_process,
    )


def _get_repair_title(finding: Finding) -> str | None:
    repair = match_repair(finding.evidence_quote or finding.title, title=finding.title)
    return repair.title if repair.is_specific else None
