from collections.abc import AsyncIterator
from uuid import UUID

from lintel.auth.sessions import get_session_user
from lintel.auth.tokens import AccessTokenClaims, UnauthorizedError
from lintel.core.context import Context
from lintel.core.events import get_report_channel
from lintel.core.ownership import find_owned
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
            report = await _find_report(report_id, claims=claims, context=context)
            if report is None:
                return
            yield ReportRead.model_validate(report).model_dump_json(by_alias=True)
            if report.state in (ReportState.READY, ReportState.FAILED):
                return
            await subscription.get_message(timeout=min(remaining_seconds, MAX_IDLE_SECONDS))


async def _find_report(
    report_id: UUID, *, claims: AccessTokenClaims, context: Context
) -> Report | None:
    """Return None once the report is deleted or the login session is revoked."""
    async with context.database.begin() as session:
        try:
            user = await get_session_user(session, login_session_id=claims.login_session_id)
        except UnauthorizedError:
            return None
        return await find_owned(session, Report, report_id, user_id=user.id)
