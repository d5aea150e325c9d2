import hashlib
import hmac


def calculate_keyed_hash(secret_key: str, value: str) -> str:
    """Return a digest of value that cannot be brute-forced from a database dump alone."""
    return hmac.new(secret_key.encode(), value.encode(), hashlib.sha256).hexdigest()
