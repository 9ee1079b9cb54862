from fastapi import APIRouter

from app.dependencies import CurrentUserId, DatabaseDependency, SettingsDependency
from app.models.subscription import Subscription
from app.schemas.billing import PlanOffer, SubscriptionState

router = APIRouter(prefix="/billing", tags=["billing"])

FREE_STATE = SubscriptionState(plan="free", status="active", period_end=None, premium_until=None)


@router.get("/plans")
async def list_plans(settings: SettingsDependency) -> list[PlanOffer]:
    return [
        PlanOffer(id="monthly", price=settings.monthly_price, currency=settings.price_currency),
        PlanOffer(id="annual", price=settings.annual_price, currency=settings.price_currency),
    ]


@router.get("/subscription")
def get_subscription(database: DatabaseDependency, user_id: CurrentUserId) -> SubscriptionState:
    with database.begin_read() as session:
        subscription = session.get(Subscription, user_id)
        return SubscriptionState.model_validate(subscription) if subscription else FREE_STATE
