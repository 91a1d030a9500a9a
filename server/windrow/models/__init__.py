"""The database tables. Importing this package registers each of them on Base.metadata."""

from windrow.models.applied_sync_item import AppliedSyncItem
from windrow.models.attempt_counter import AttemptCounter
from windrow.models.base import Base, SyncedModel
from windrow.models.change_counter import ChangeCounter
from windrow.models.company import Company
from windrow.models.customer import Customer
from windrow.models.field import Field
from windrow.models.invitation import Invitation
from windrow.models.master_data import Machine, Product, Staff
from windrow.models.media import Media
from windrow.models.membership import Membership
from windrow.models.order import Order
from windrow.models.refresh_token import RefreshToken
from windrow.models.task_template import TaskTemplate
from windrow.models.user import User
from windrow.models.verification_code import VerificationCode
from windrow.models.work_entry import QuantityLine, TimeLine, WorkEntry

__all__ = [
    "AppliedSyncItem",
    "AttemptCounter",
    "Base",
    "ChangeCounter",
    "Company",
    "Customer",
    "Field",
    "Invitation",
    "Machine",
    "Media",
    "Membership",
    "Order",
    "Product",
    "QuantityLine",
    "RefreshToken",
    "Staff",
    "SyncedModel",
    "TaskTemplate",
    "TimeLine",
    "User",
    "VerificationCode",
    "WorkEntry",
]
