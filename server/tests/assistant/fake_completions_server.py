import json

from tests.recording_server import RecordingServer


class FakeCompletionsServer(RecordingServer):
    def __init__(self):
        super().__init__()
        self.url += "/v1"
        self.set_completion("From the model")

    def set_completion(self, content=None, **arguments_by_tool):
        tool_calls = [
            {"type": "function", "function": {"name": name, "arguments": json.dumps(arguments)}}
            for name, arguments in arguments_by_tool.items()
        ]
        message = {"role": "assistant", "content": content, "tool_calls": tool_calls}
        self.response_body = json.dumps({"choices": [{"message": message}]}).encode()
