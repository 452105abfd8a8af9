from django.utils.crypto import salted_hmac


def compute_keyed_hash(purpose: str, value: str) -> str:
    """Hash `value` with SECRET_KEY, so that the database alone cannot be searched for it."""
    return salted_hmac(purpose, value, algorithm="sha256").hexdigest()
