from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from app.api.body_limit import BodyLimitMiddleware
from app.api.error_handlers import register_error_handlers
from app.api.routes import account, auth, files, health, sync
from app.core.config import get_settings

app = FastAPI(
    title="Roadtally API", version="1.0.0", generate_unique_id_function=lambda route: route.name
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
app.include_router(sync.router)
app.include_router(files.router)
app.include_router(health.router)
