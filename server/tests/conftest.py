pytest_plugins = ["tests.fixtures.application", "tests.fixtures.clients", "tests.fixtures.sockets"]
