"""The production entry point: `uvicorn app.asgi:app`."""

import gc

from app.main import create_app
from app.services.accounts.apple import create_apple_key_provider
from app.services.assistant.factory import create_assistant_model
from app.services.mailer import SmtpMailer
from app.settings import Settings

settings = Settings()

app = create_app(
    settings, SmtpMailer(settings), create_apple_key_provider(), create_assistant_model(settings)
)

# Otherwise each full collection, which a large sync triggers, scans every loaded module again.
gc.freeze()
# A page of records allocates tens of thousands of objects, which reference counting frees.
gc.set_threshold(50_000)
