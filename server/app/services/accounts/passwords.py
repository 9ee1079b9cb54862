"""Password hashes. Each call is slow on purpose: keep it outside write transactions."""

from functools import cache
from unicodedata import normalize

from passlib.context import CryptContext

from app.database import Database
from app.models.user import User
from app.repositories.users import find_user_by_email
from app.services.accounts.errors import InvalidCredentialsError
from app.settings import Settings


@cache
def create_crypt_context(rounds: int) -> CryptContext:
    return CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)


def normalize_password(password: str) -> str:
    """Keyboards differ in how they encode an accented letter."""
    return normalize("NFKC", password)


def hash_password(*, settings: Settings, password: str) -> str:
    return str(create_crypt_context(settings.bcrypt_rounds).hash(normalize_password(password)))


def verify_credentials(
    database: Database, *, settings: Settings, email: str, password: str
) -> User:
    with database.begin_read() as session:
        user = find_user_by_email(session, email)

    # Given no hash, passlib verifies a dummy one, so the duration does not reveal the account.
    context = create_crypt_context(settings.bcrypt_rounds)
    is_match = context.verify(normalize_password(password), user.password_hash if user else None)
    if user is None or not is_match:
        raise InvalidCredentialsError
    return user
