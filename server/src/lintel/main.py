"""The API's entry point: `uvicorn lintel.main:app`."""

import gc
from collections.abc import AsyncIterator, Callable
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from lintel.account.router import router as account_router
from lintel.ai.factory import create_ai_provider
from lintel.auth.router import router as auth_router
from lintel.core.body_limit import MAX_JSON_BODY_BYTES, BodyLimitErrorMiddleware
from lintel.core.context import Context, open_context
from lintel.core.error_handlers import ERROR_HANDLERS
from lintel.core.health import router as health_router
from lintel.core.schemas import ErrorResponse
from lintel.core.settings import Settings
from lintel.core.task_queue import CeleryTaskQueue, create_celery
from lintel.documents.router import router as documents_router
from lintel.expenses.router import router as expenses_router
from lintel.exports.router import router as exports_router
from lintel.homes.router import router as homes_router
from lintel.ideas.router import router as ideas_router
from lintel.live.router import router as live_router
from lintel.projects.router import router as projects_router
from lintel.reports.findings.router import router as findings_router
from lintel.reports.router import router as reports_router
from lintel.search.router import router as search_router
from lintel.sync.dependencies import RepeatedRequestError, handle_repeated_request
from lintel.valuation.router import router as valuation_router
from lintel.valuation.service import correct_estimates

ROUTERS = (
    health_router,
    auth_router,
    homes_router,
    projects_router,
    documents_router,
    expenses_router,
    reports_router,
    findings_router,
    ideas_router,
    valuation_router,
    search_router,
    exports_router,
    live_router,
    account_router,
)

ContextFactory = Callable[[], AbstractAsyncContextManager[Context]]


def create_app(context_factory: ContextFactory) -> FastAPI:
    """Build the API. `context_factory` supplies its collaborators, and runs at startup."""

    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with context_factory() as context:
            app.state.context = context
            yield

    app = FastAPI(
        title="Lintel",
        version=version("lintel"),
        # Both pages would load their scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
        lifespan=run_lifespan,
        exception_handlers={**ERROR_HANDLERS, RepeatedRequestError: handle_repeated_request},
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.on_home_updated = correct_estimates
    for router in ROUTERS:
        app.include_router(router)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES)
    app.add_middleware(BodyLimitErrorMiddleware)
    return app


def open_configured_context() -> AbstractAsyncContextManager[Context]:
    # A long list triggers full collections, each of which would traverse every imported module.
    gc.freeze()
    settings = Settings()
    task_queue = CeleryTaskQueue(create_celery(settings.redis_url))
    return open_context(settings, task_queue=task_queue, ai_provider=create_ai_provider(settings))


app = create_app(open_configured_context)
