"""A chat-completions server on loopback that records requests and returns a set response."""

import json
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event


class CompletionsHandler(BaseHTTPRequestHandler):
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


class FakeCompletionsServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), CompletionsHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/v1"
        self.requests = []
        self.status = 200
        self.is_stalled = False
        self.shutdown_event = Event()
        self.set_completion("From the model")

    def set_completion(self, content=None, **arguments_by_tool):
        tool_calls = [
            {"type": "function", "function": {"name": name, "arguments": json.dumps(arguments)}}
            for name, arguments in arguments_by_tool.items()
        ]
        message = {"role": "assistant", "content": content, "tool_calls": tool_calls}
        self.response_body = json.dumps({"choices": [{"message": message}]}).encode()

    def shutdown(self):
        self.shutdown_event.set()
        super().shutdown()
