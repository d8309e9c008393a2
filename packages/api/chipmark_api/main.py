import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from chipmark_api import schemas
from chipmark_api.config import Settings, SmtpSettings
from chipmark_api.context import AppContext
from chipmark_api.database import Database, create_database_engine
from chipmark_api.middleware.body_limit import BodyLimitMiddleware
from chipmark_api.middleware.error_handlers import register_error_handlers
from chipmark_api.middleware.no_store import NoStoreMiddleware
from chipmark_api.routes import auth, data, health, sync
from chipmark_api.services.google_verifier import GoogleIdTokenVerifier, GoogleVerifier
from chipmark_api.services.hashing import PasswordHasher
from chipmark_api.services.mailer import Mailer, SmtpMailer

# The default, 9, takes several times as long for a reply that is about a tenth smaller.
GZIP_LEVEL = 4
# At Python's default, the collector repeatedly scans the shots of a large reply while it is being built.
GC_ALLOCATION_THRESHOLD = 50_000


@asynccontextmanager
async def close_database_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.context.database.engine.dispose()


def create_base_app() -> FastAPI:
    """Returns the routes and middleware without an AppContext, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Chipmark API",
        version="1.0.0",
        lifespan=close_database_on_shutdown,
        responses={"default": {"model": schemas.ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        openapi_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(NoStoreMiddleware)
    register_error_handlers(app)
    for router in (auth.router, sync.router, data.router, health.router):
        app.include_router(router)
    return app


def create_app(*, settings: Settings, mailer: Mailer, google_verifier: GoogleVerifier) -> FastAPI:
    app = create_base_app()
    app.state.context = AppContext(
        settings=settings,
        database=Database(create_database_engine(settings.database_url, pool_size=settings.database_pool_size)),
        password_hasher=PasswordHasher(rounds=settings.bcrypt_rounds),
        mailer=mailer,
        google_verifier=google_verifier,
    )
    return app


def create_production_app() -> FastAPI:
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    settings = Settings()
    return create_app(
        settings=settings,
        mailer=SmtpMailer(SmtpSettings()),
        google_verifier=GoogleIdTokenVerifier(settings.google_client_ids),
    )
