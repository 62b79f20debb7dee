import json
from contextlib import contextmanager, suppress

from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from tests.support.processes import WAIT_TIMEOUT_SECONDS


def connect_socket(port):
    return connect(f"ws://127.0.0.1:{port}/sync/live", proxy=None)


@contextmanager
def open_socket(port, access_token):
    with connect_socket(port) as socket:
        socket.send(json.dumps({"accessToken": access_token}))
        yield socket


def receive_sequence(socket):
    return json.loads(socket.recv(WAIT_TIMEOUT_SECONDS))["sequence"]


def receive_close_code(socket):
    with suppress(ConnectionClosed):
        while True:
            receive_sequence(socket)
    return socket.close_code
