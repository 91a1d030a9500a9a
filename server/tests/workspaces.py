"""A company's master data, and factories for the payloads that reference it."""

from uuid import uuid4

from tests.devices import build_create_item, get_confirmed_record

SQUARE_RING = [[10, 52], [10.0014561, 52], [10.0014561, 52.0008987], [10, 52.0008987], [10, 52]]
PARENT_TABLES = ["staff", "machines", "products", "taskTemplates", "customers", "fields", "orders"]
CREATABLE_TABLES = [*PARENT_TABLES, "workEntries"]


def build_boundary(*rings):
    return {"type": "Polygon", "coordinates": list(rings)}


class Workspace:
    """One record of each of PARENT_TABLES, as it was created."""

    def __init__(self):
        self.ids = {table: str(uuid4()) for table in PARENT_TABLES}
        self.records = {}

    def build_payload(self, table, **overrides):
        """Return a valid create payload for table."""
        payloads = {
            "staff": {"name": "Driver 1", "costPerHour": "21.5"},
            "machines": {"name": "Tractor 180 hp", "type": "Tractor", "costPerHour": "32.1"},
            "products": {"name": "Diesel", "kind": "consumable", "unit": "l", "purchasePrice": "1.45"},
            "taskTemplates": {"name": "Mowing", "unitBasis": "ha", "pricePerUnit": "50"},
            "customers": {"name": "Hof Birkenweg", "town": "Talstadt"},
            "fields": {
                "customerId": self.ids["customers"],
                "name": "Long Meadow",
                "boundary": build_boundary(SQUARE_RING),
                "areaHa": "1.00",
                "areaSource": "computed",
                "centroidLat": 52.00044935,
                "centroidLng": 10.00072805,
            },
            "orders": {"customerId": self.ids["customers"], "taskTemplateId": self.ids["taskTemplates"]},
            "workEntries": {"orderId": self.ids["orders"], "date": "2026-07-14"},
        }
        return {**payloads[table], **overrides}

    def build_item(self, table, **overrides):
        return build_create_item(table, self.build_payload(table, **overrides))

    def build_time_line(self, **overrides):
        return {
            "id": str(uuid4()),
            "kind": "staff",
            "resourceId": self.ids["staff"],
            "startAt": "2026-07-14T06:00:00Z",
            "endAt": "2026-07-14T07:00:00Z",
            "pauseMinutes": 0,
            "pausedAt": None,
            "pauseRemainderSeconds": 0,
            **overrides,
        }

    def build_quantity_line(self, **overrides):
        line = {
            "id": str(uuid4()),
            "kind": "consumable",
            "productId": self.ids["products"],
            "quantity": "1.000",
            "unit": "l",
        }
        return {**line, **overrides}

    def create_work_entry(self, device, **overrides):
        return device.create_record("workEntries", self.build_payload("workEntries", **overrides))


def create_workspace(owner):
    workspace = Workspace()
    items = [build_create_item(table, workspace.build_payload(table), workspace.ids[table]) for table in PARENT_TABLES]
    workspace.records = dict(zip(PARENT_TABLES, map(get_confirmed_record, owner.push_items(items)), strict=True))
    return workspace
