import socket
import ssl
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx2

_SERVER_DIRECTORY = Path(__file__).parent.parent
# Unused over HTTP. Without it, each client loads the system's certificates, which is slow.
_SSL_CONTEXT = ssl.SSLContext(ssl.PROTOCOL_TLS_CLIENT)


@dataclass(frozen=True)
class LocalServer:
    url: str
    process: subprocess.Popen[bytes]

    def create_client(self) -> httpx2.Client:
        return httpx2.Client(base_url=self.url, timeout=60, trust_env=False, verify=_SSL_CONTEXT)


@contextmanager
def run_local_server(log_path: Path) -> Iterator[LocalServer]:
    """Run one uvicorn worker on a free loopback port, with this process's DATABASE_URL."""
    port = _find_free_port()
    command = [sys.executable, "-m", "uvicorn", "app.main:app", "--port", str(port)]
    with (
        log_path.open("ab") as log_file,
        subprocess.Popen(
            command, cwd=_SERVER_DIRECTORY, stdout=log_file, stderr=log_file
        ) as process,
    ):
        try:
            server = LocalServer(f"http://127.0.0.1:{port}", process)
            wait_until(lambda: _is_healthy(server))
            yield server
        finally:
            process.kill()


def wait_until(condition: Callable[[], object], timeout_seconds: float = 30) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was not met within {timeout_seconds} seconds.")
        time.sleep(0.02)


def _find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def _is_healthy(server: LocalServer) -> bool:
    try:
        with server.create_client() as http_client:
            return http_client.get("/health").is_success
    except httpx2.TransportError:
        return False
