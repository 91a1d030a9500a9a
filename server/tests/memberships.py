"""Changes to a membership that bypass the API."""

from uuid import UUID

from sqlalchemy.orm import Session

from windrow.models import Membership
from windrow.realtime.announcements import ChangeScope, announce_change
from windrow.sync.counter import lock_change_counter, stamp_record


def update_membership(device, **values):
    company_id = UUID(device.company_id)
    with Session(device.client.app.state.engine) as session, session.begin():
        counter = lock_change_counter(session, company_id)
        membership = session.get_one(Membership, (company_id, UUID(device.membership["id"])))
        for name, value in values.items():
            setattr(membership, name, value)
        stamp_record(counter, membership)
        announce_change(session, company_id, ChangeScope.ACCESS)
