"""An HTTP server on loopback that records POST requests and returns a set response."""

from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

POLL_INTERVAL_SECONDS = 0.01


class RecordingHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"])).decode()
        self.server.requests.append({"path": self.path, "headers": self.headers, "body": body})

        if self.server.is_stalled:
            self.server.shutdown_event.wait()
            return

        self.send_response(self.server.status)
        self.send_header("Content-Length", str(len(self.server.response_body)))
        self.end_headers()
        self.wfile.write(self.server.response_body)


class RecordingServer(ThreadingHTTPServer):
    """Serves for the duration of its `with` block."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), RecordingHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.requests = []
        self.status = 200
        self.response_body = b""
        self.is_stalled = False
        self.shutdown_event = Event()

    def __enter__(self):
        Thread(target=self.serve_forever, args=(POLL_INTERVAL_SECONDS,)).start()
        return self

    def __exit__(self, *exception_info):
        self.shutdown_event.set()
        self.shutdown()
        self.server_close()
