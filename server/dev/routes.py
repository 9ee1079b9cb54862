"""Routes that only the development server mounts."""

from fastapi import APIRouter

from app.dependencies import CurrentUserId, DatabaseDependency
from app.models.subscription import PlanName, SubscriptionStatus
from app.schemas.base import ApiModel, Instant
from app.schemas.billing import SubscriptionState
from app.services.mailer import Mail
from app.services.subscriptions import set_subscription
from dev.fake_mailer import FakeMailer


class SubscriptionRequest(ApiModel):
    plan: PlanName
    status: SubscriptionStatus = "active"
    period_end: Instant | None = None


def create_dev_router(mailer: FakeMailer) -> APIRouter:
    router = APIRouter(prefix="/dev", tags=["dev"])

    @router.get("/mail")
    def list_mail(to: str) -> list[Mail]:
        """Returns the mail sent to `to` since the server started, oldest first."""
        return mailer.list_mail(to)

    @router.post("/subscription")
    def replace_subscription(
        body: SubscriptionRequest, database: DatabaseDependency, user_id: CurrentUserId
    ) -> SubscriptionState:
        with database.begin_write() as session:
            subscription = set_subscription(session, user_id=user_id, **dict(body))
            return SubscriptionState.model_validate(subscription)

    return router
