import select
import socket
import threading
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer

from sqlalchemy import make_url

POLL_INTERVAL_SECONDS = 0.02
DEFAULT_PORTS = {"mysql": 3306, "redis": 6379}


class ForwardingHandler(BaseRequestHandler):
    def handle(self):
        if not self.server.is_available:
            return
        with suppress(OSError), socket.create_connection(self.server.target_address) as target:
            peers = {self.request: target, target: self.request}
            while self.server.is_available:
                for source in select.select(peers, [], [], POLL_INTERVAL_SECONDS)[0]:
                    data = source.recv(65536)
                    if not data or not self.server.is_available:
                        return
                    peers[source].sendall(data)


class TcpProxy(ThreadingTCPServer):
    """Gives a test its own route to a shared service. Clearing `is_available` drops every connection."""

    daemon_threads = True

    def __init__(self, service_url):
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        url = make_url(str(service_url))
        self.is_available = True
        self.target_address = (url.host, url.port or DEFAULT_PORTS[url.drivername])
        self.url = url.set(host="127.0.0.1", port=self.server_address[1]).render_as_string(
            hide_password=False
        )


@contextmanager
def run_tcp_proxy(service_url):
    with TcpProxy(service_url) as proxy:
        threading.Thread(target=proxy.serve_forever, args=[POLL_INTERVAL_SECONDS]).start()
        try:
            yield proxy
        finally:
            proxy.is_available = False
            proxy.shutdown()
