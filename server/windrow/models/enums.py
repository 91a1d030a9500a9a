from enum import StrEnum


class Role(StrEnum):
    OWNER = "owner"
    WORKER = "worker"


class Language(StrEnum):
    ENGLISH = "en"
    GERMAN = "de"


class CodePurpose(StrEnum):
    REGISTRATION = "registration"
    PASSWORD_RESET = "password_reset"


class DetailLevel(StrEnum):
    BASIC = "basic"
    STANDARD = "standard"
    FULL = "full"


class AreaSource(StrEnum):
    COMPUTED = "computed"
    MANUAL = "manual"


class UnitBasis(StrEnum):
    HECTARE = "ha"
    HOUR = "hour"
    PIECE = "piece"
    TONNE = "tonne"


class TemplateOrigin(StrEnum):
    OFFICE = "office"
    PHONE = "phone"


class OrderStatus(StrEnum):
    OPEN = "open"
    IN_PROGRESS = "in_progress"
    DONE = "done"
    INVOICED = "invoiced"


class WorkEntryStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    ACCEPTED = "accepted"


class ResourceKind(StrEnum):
    STAFF = "staff"
    MACHINE = "machine"


class ProductKind(StrEnum):
    CONSUMABLE = "consumable"
    PRODUCTION = "production"


class Unit(StrEnum):
    LITRE = "l"
    KILOGRAM = "kg"
    TONNE = "t"
    PIECE = "piece"
    CUBIC_METRE = "m3"
    BALE = "bale"
