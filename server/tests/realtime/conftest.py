import os
import socket
import subprocess
import sys

import pytest

APP_FACTORY = "tests.support.api_app:create_test_app"


@pytest.fixture(scope="package")
def events_url(settings):
    """The socket address of a second API process on the test database. Pushes go to the first."""
    environment = {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }
    # Connections wait in this socket's backlog until uvicorn has started.
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        descriptor = server_socket.fileno()
        command = [sys.executable, "-m", "uvicorn", APP_FACTORY, "--factory", f"--fd={descriptor}"]
        with subprocess.Popen(command, env=environment, pass_fds=[descriptor]) as process:
            yield f"ws://127.0.0.1:{server_socket.getsockname()[1]}/sync/events"
            process.terminate()
