from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from chipmark_api.config import Settings
from chipmark_api.main import create_app
from chipmark_api.services.google_verifier import GoogleIdTokenVerifier
from dev.fakes import ConsoleMailer, FakeGoogleVerifier


def create_dev_app(settings: Settings) -> FastAPI:
    google_verifier = GoogleIdTokenVerifier(settings.google_client_ids) if settings.google_client_ids else FakeGoogleVerifier()
    app = create_app(settings=settings, mailer=ConsoleMailer(), google_verifier=google_verifier)
    # Only the browser preview needs CORS.
    app.add_middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"])
    return app
