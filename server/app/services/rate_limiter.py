"""Counts requests in the memory of the server's one process."""

from math import ceil
from time import time

from limits import parse_many
from limits.storage import MemoryStorage
from limits.strategies import MovingWindowRateLimiter

from app.errors import RateLimitedError


class RateLimiter:
    def __init__(self) -> None:
        self._strategy = MovingWindowRateLimiter(MemoryStorage())

    def count_request(self, rate_limit: str, *, scope: str, key: str) -> None:
        """Raises `RateLimitedError` once `key` exceeds `rate_limit`, such as "5/hour;15/day"."""
        for window in parse_many(rate_limit):
            if not self._strategy.hit(window, scope, key):
                reset_time = self._strategy.get_window_stats(window, scope, key).reset_time
                raise RateLimitedError(retry_after_seconds=max(ceil(reset_time - time()), 1))
