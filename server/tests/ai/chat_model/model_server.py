"""A Chat Completions server on loopback that answers as a test tells it to."""

import json
import threading
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


@dataclass
class Response:
    body: str = '{"error": {"message": "Request failed"}}'
    status: int = 200
    headers: dict = field(default_factory=dict)


NO_RESPONSE = Response()


def build_completion(content, *, finish_reason="stop", **message_fields):
    text = json.dumps(content) if isinstance(content, dict) else content
    message = {"role": "assistant", "content": text, **message_fields}
    choice = {"index": 0, "message": message, "finish_reason": finish_reason}
    return Response(json.dumps({"id": "1", "object": "chat.completion", "choices": [choice]}))


class ModelServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), RequestHandler)
        self.base_url = f"http://127.0.0.1:{self.server_port}/v1"
        self.responses = []
        self.request_bodies = []
        self.request_headers = []
        self.is_stopping = threading.Event()

    def create_response(self, body):
        """Return the items of `responses` in order, and then the last one again."""
        return self.responses.pop(0) if len(self.responses) > 1 else self.responses[0]


class RequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        if self.path != "/v1/chat/completions":
            self.send_error(404)
            return
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.request_bodies.append(body)
        self.server.request_headers.append(self.headers)
        response = self.server.create_response(body)
        if response is NO_RESPONSE:
            self.server.is_stopping.wait()
            return
        self.send_response(response.status)
        for name, value in {"Content-Type": "application/json", **response.headers}.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(response.body.encode())
