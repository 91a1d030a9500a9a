"""The synced tables, by their name in the API."""

from dataclasses import dataclass
from typing import Any

from windrow import models
from windrow.core.schemas import Schema
from windrow.sync import record_schemas
from windrow.sync.rules.base import TableRules
from windrow.sync.rules.companies import CompanyRules
from windrow.sync.rules.customers import CustomerRules
from windrow.sync.rules.fields import FieldRules
from windrow.sync.rules.master_data import ProductRules, ResourceRules
from windrow.sync.rules.orders import OrderRules
from windrow.sync.rules.task_templates import TaskTemplateRules
from windrow.sync.rules.work_entries import WorkEntryRules


@dataclass(frozen=True)
class SyncedTable:
    model: type[models.SyncedModel]
    record_schema: type[Schema]


SYNCED_TABLES = {
    "companies": SyncedTable(models.Company, record_schemas.CompanyRecord),
    "staff": SyncedTable(models.Staff, record_schemas.StaffRecord),
    "memberships": SyncedTable(models.Membership, record_schemas.MembershipRecord),
    "machines": SyncedTable(models.Machine, record_schemas.MachineRecord),
    "products": SyncedTable(models.Product, record_schemas.ProductRecord),
    "taskTemplates": SyncedTable(models.TaskTemplate, record_schemas.TaskTemplateRecord),
    "customers": SyncedTable(models.Customer, record_schemas.CustomerRecord),
    "fields": SyncedTable(models.Field, record_schemas.FieldRecord),
    "orders": SyncedTable(models.Order, record_schemas.OrderRecord),
    "workEntries": SyncedTable(models.WorkEntry, record_schemas.WorkEntryRecord),
}

RULES_BY_TABLE: dict[str, TableRules[Any]] = {
    "companies": CompanyRules(),
    "staff": ResourceRules(),
    "machines": ResourceRules(),
    "products": ProductRules(),
    "taskTemplates": TaskTemplateRules(),
    "customers": CustomerRules(),
    "fields": FieldRules(),
    "orders": OrderRules(),
    "workEntries": WorkEntryRules(),
}

PULL_ONLY_TABLES = SYNCED_TABLES.keys() - RULES_BY_TABLE.keys()
