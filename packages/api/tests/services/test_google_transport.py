from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest

from chipmark_api.services.google_verifier import create_caching_transport
from dev.ports import LOOPBACK_HOST


class CertificateHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_count += 1
        self.send_response(200)
        self.send_header("Cache-Control", "public, max-age=3600")
        self.send_header("Content-Length", "2")
        self.end_headers()
        self.wfile.write(b"{}")


@pytest.fixture
def certificate_server():
    with HTTPServer((LOOPBACK_HOST, 0), CertificateHandler) as server:
        server.request_count = 0
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


def test_transport_caches_the_certificates(certificate_server):
    transport = create_caching_transport()
    url = f"http://{LOOPBACK_HOST}:{certificate_server.server_port}/certs"

    bodies = [transport(url, method="GET").data for _ in range(2)]

    assert (bodies, certificate_server.request_count) == ([b"{}", b"{}"], 1)
