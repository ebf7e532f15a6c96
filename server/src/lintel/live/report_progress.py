from collections.abc import AsyncIterator
from uuid import UUID

from lintel.auth.tokens import AccessTokenClaims
from lintel.core.context import Context
from lintel.core.events import get_report_channel
from lintel.live.subscriptions import open_subscription
from lintel.reports.models import Report, ReportState
from lintel.reports.schemas import ReportRead

# Bounds the wait for a notification that never comes, as when the report's home is deleted.
MAX_IDLE_SECONDS = 30


async def stream_report_progress(
    report_id: UUID, *, claims: AccessTokenClaims, context: Context
) -> AsyncIterator[str]:
    """Yield the report as JSON now and after each change, until it is ready, failed or deleted."""
    channel = get_report_channel(report_id)
    async with open_subscription(channel, settings=context.settings) as subscription:
        while (remaining_seconds := claims.remaining_seconds) > 0:
            async with context.database.begin() as session:
                report = await session.get(Report, report_id)
            if report is None:
                return
            yield ReportRead.model_validate(report).model_dump_json(by_alias=True)
            if report.state in (ReportState.READY, ReportState.FAILED):
                return
            await subscription.get_message(timeout=min(remaining_seconds, MAX_IDLE_SECONDS))
