"""The model that an operator hosts, reached by the chat-completions protocol."""
