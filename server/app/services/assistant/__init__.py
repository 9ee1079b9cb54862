"""The assistant: chat, proposals and the two models that write replies."""
