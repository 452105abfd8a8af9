import secrets
from pathlib import Path

SECRET_KEY_FILE = Path(__file__).parent.parent / ".secret-key"


def load_secret_key() -> str:
    """Read the git-ignored key, creating it on first use so that sessions survive a restart."""
    if not SECRET_KEY_FILE.exists():
        SECRET_KEY_FILE.touch(mode=0o600)
        SECRET_KEY_FILE.write_text(secrets.token_urlsafe(50))
    return SECRET_KEY_FILE.read_text()
