import hypothesis

pytest_plugins = [
    "tests.fixtures.application",
    "tests.fixtures.clients",
    "tests.fixtures.database_faults",
    "tests.fixtures.sockets",
]

# Every run tries the same examples, and a slow machine fails none of them.
hypothesis.settings.register_profile(
    "deterministic",
    derandomize=True,
    deadline=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("deterministic")
