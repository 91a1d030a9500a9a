from windrow.core.errors import ErrorCode
from windrow.models import Company
from windrow.sync.errors import SyncItemError
from windrow.sync.push_context import PushContext
from windrow.sync.rules.base import TableRules
from windrow.sync.upsert import Upsert


class CompanyRules(TableRules[Company]):
    def check_upsert(self, context: PushContext, upsert: Upsert[Company]) -> None:
        if upsert.stored_record is None:
            raise SyncItemError(ErrorCode.FORBIDDEN, "a push cannot create a company")
