from graftline.clock import get_system_time


class FakeClock:
    """Stands still at the time of its last reset until a test moves it."""

    def __init__(self):
        self.reset()

    def __call__(self):
        return self.now

    def reset(self):
        self.now = get_system_time()

    def advance(self, duration):
        self.now += duration
