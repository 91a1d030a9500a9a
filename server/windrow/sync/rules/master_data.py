from typing import ClassVar

from windrow.models.master_data import Product, Resource
from windrow.sync.rules.base import TableRules


class ResourceRules(TableRules[Resource]):
    defaults: ClassVar = {"cost_per_hour": 0, "bill_per_hour": 0, "active": True}


class ProductRules(TableRules[Product]):
    defaults: ClassVar = {"purchase_price": 0, "sale_price": 0, "active": True}
    immutable_names = ("kind", "unit")
