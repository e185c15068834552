import socket
import threading
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer

from sqlalchemy import make_url

from tests.support.servers import LOOPBACK_HOST

CHUNK_BYTES = 65_536


class TcpProxy(ThreadingTCPServer):
    """Simulates an outage of a server without disturbing its other clients."""

    daemon_threads = True
    request_queue_size = socket.SOMAXCONN

    def __init__(self, target_url, default_port):
        super().__init__((LOOPBACK_HOST, 0), _ForwardingHandler)
        url = make_url(target_url)
        host, port = self.server_address
        self.url = url.set(host=host, port=port).render_as_string(hide_password=False)
        self.target_address = (url.host, url.port or default_port)
        self.is_available = True
        self.client_sockets = set()

    def drop_connections(self):
        for client_socket in self.client_sockets.copy():
            _shut_down_socket(client_socket)

    @contextmanager
    def simulate_outage(self):
        self.is_available = False
        self.drop_connections()
        try:
            yield
        finally:
            self.is_available = True


class _ForwardingHandler(BaseRequestHandler):
    def setup(self):
        self.server.client_sockets.add(self.request)

    def handle(self):
        if not self.server.is_available:
            return
        with socket.create_connection(self.server.target_address) as target:
            reply_thread = threading.Thread(target=_forward_bytes, args=(target, self.request))
            reply_thread.start()
            _forward_bytes(self.request, target)
            reply_thread.join()

    def finish(self):
        self.server.client_sockets.discard(self.request)


def _forward_bytes(source, destination):
    with suppress(OSError):
        destination.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, True)
        while chunk := source.recv(CHUNK_BYTES):
            destination.sendall(chunk)
    _shut_down_socket(destination)


def _shut_down_socket(open_socket):
    with suppress(OSError):
        open_socket.shutdown(socket.SHUT_RDWR)


@contextmanager
def run_proxy(target_url, default_port):
    with TcpProxy(target_url, default_port) as proxy:
        threading.Thread(target=proxy.serve_forever, daemon=True).start()
        try:
            yield proxy
        finally:
            proxy.shutdown()
