from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from app.api.error_handlers import register_error_handlers
from app.api.routes import auth, health
from app.core.config import get_settings

MAX_BODY_BYTES = 5 * 1024 * 1024

app = FastAPI(
    title="Roadtally API", version="1.0.0", generate_unique_id_function=lambda route: route.name
)
app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
app.add_middleware(
    CORSMiddleware,
    allow_origins=get_settings().cors_origins,
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["Retry-After"],
)
register_error_handlers(app)
app.include_router(auth.router)
app.include_router(health.router)
