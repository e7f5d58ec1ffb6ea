import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from app.api.body_limit import BodyLimitMiddleware
from app.api.error_handlers import register_error_handlers
from app.api.routes import account, auth, files, health, sync
from app.core.config import get_settings


@asynccontextmanager
async def configure_worker(_: FastAPI) -> AsyncIterator[None]:
    # A full push allocates thousands of objects that reference counting frees. At the default
    # threshold of 700, the cycle collector would traverse them repeatedly.
    gc.set_threshold(20_000)
    yield


app = FastAPI(
    lifespan=configure_worker,
    title="Roadtally API",
    version="1.0.0",
    generate_unique_id_function=lambda route: route.name,
)
app.add_middleware(BodyLimitMiddleware)
app.add_middleware(GZipMiddleware, compresslevel=4, exclude_content_types=("application/pdf",))
app.add_middleware(
    CORSMiddleware,
    allow_origins=get_settings().cors_origins,
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["Retry-After"],
)
register_error_handlers(app)
app.include_router(auth.router)
app.include_router(account.router)
app.include_router(sync.push_router)
app.include_router(sync.pull_router)
app.include_router(files.router)
app.include_router(health.router)
