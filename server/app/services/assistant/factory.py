from app.services.assistant.builtin.engine import BuiltInModel
from app.services.assistant.model import AssistantModel
from app.services.assistant.remote.client import ChatCompletionsModel
from app.settings import Settings


def create_assistant_model(settings: Settings) -> AssistantModel:
    if settings.assistant_model_url is None:
        return BuiltInModel()
    return ChatCompletionsModel(settings, fallback=BuiltInModel())
