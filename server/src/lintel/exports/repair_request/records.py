"""Loads what a repair request prints."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from lintel.core.errors import NotFoundError
from lintel.core.storage import Storage
from lintel.documents.models import Document
from lintel.exports.schemas import RepairRequestCreate
from lintel.reports.findings.service import FINDING_ORDER
from lintel.reports.models import Finding, Report


@dataclass(frozen=True)
class RepairRequest:
    """Has neither the home's nickname nor the report's file name: both are often the address."""

    inspection_date: date
    report_path: Path
    findings: Sequence[Finding]
    include_costs: bool


async def load_repair_request(
    session: AsyncSession, *, report: Report, body: RepairRequestCreate, storage: Storage
) -> RepairRequest:
    query = (
        select(Finding)
        .where(Finding.report_id == report.id, Finding.id.in_(body.finding_ids))
        .options(undefer(Finding.evidence_region))
        .order_by(*FINDING_ORDER)
    )
    findings = (await session.scalars(query)).all()
    if missing_ids := set(body.finding_ids) - {finding.id for finding in findings}:
        raise NotFoundError(Finding, missing_ids.pop())
    document = await session.get_one(Document, report.document_id)
    return RepairRequest(
        inspection_date=report.inspection_date,
        report_path=storage.get_path(document.storage_key),
        findings=findings,
        include_costs=body.include_costs,
    )
