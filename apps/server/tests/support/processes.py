"""Starts the real commands, and servers that a test can stop."""

import os
import signal
import socket
import subprocess
import sys
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from pathlib import Path

GRAFTLINE_COMMAND = str(Path(sys.executable).with_name("graftline"))
WAIT_TIMEOUT_SECONDS = 60


def wait_until(condition):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition is still false after {WAIT_TIMEOUT_SECONDS} seconds"
        time.sleep(0.02)


def run_in_parallel(functions):
    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(lambda function: function(), functions))


def run_in_thread(function):
    """Wait for `function` on another thread, so that it can send a request from inside a running one."""
    [result] = run_in_parallel([function])
    return result


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


def build_environment(**setting_overrides):
    return os.environ | {f"GRAFTLINE_{name.upper()}": str(value) for name, value in setting_overrides.items()}


@contextmanager
def run_process(command, **setting_overrides):
    with subprocess.Popen(
        command, env=build_environment(**setting_overrides), start_new_session=True
    ) as process:
        try:
            yield process
        finally:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)


def run_worker(**setting_overrides):
    return run_process([GRAFTLINE_COMMAND, "worker"], **setting_overrides)


@contextmanager
def run_api(**setting_overrides):
    """Yield the port of a `graftline serve` process."""
    port = find_free_port()
    with run_process([GRAFTLINE_COMMAND, "serve", "--port", str(port)], **setting_overrides):
        wait_until(lambda: is_port_open(port))
        yield port


@contextmanager
def run_hung_server():
    """Yield a port that accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield listener.getsockname()[1]
