from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any, ClassVar
from uuid import UUID


@dataclass(frozen=True)
class PushMessage:
    user_id: UUID
    title: str
    body: str


class FakePushGateway:
    """A PushGateway that records its calls."""

    messages: ClassVar[list[PushMessage]] = []
    user_id_by_token: ClassVar[dict[str, UUID]] = {}
    is_failing: ClassVar[bool] = False

    @classmethod
    def reset_state(cls) -> None:
        cls.messages.clear()
        cls.user_id_by_token.clear()
        cls.is_failing = False

    def register(self, *, user_id: UUID, token: str) -> None:
        self.user_id_by_token[token] = user_id

    def send(self, *, user_id: UUID, title: str, body: str, data: Mapping[str, Any]) -> None:
        if self.is_failing:
            raise ConnectionError("FakePushGateway.is_failing is True")
        self.messages.append(PushMessage(user_id=user_id, title=title, body=body))
