"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("home_lat", sa.Double(), nullable=True),
        sa.Column("home_lng", sa.Double(), nullable=True),
        sa.Column(
            "detail_level",
            sa.Enum(
                "basic", "standard", "full", name="detaillevel", native_enum=False, create_constraint=True, length=20
            ),
            nullable=False,
        ),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column("season_start_month", sa.Integer(), nullable=False),
        sa.Column("share_costs_with_workers", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("abs(home_lat) <= 90 AND abs(home_lng) <= 180", name=op.f("ck_companies_home_position")),
        sa.CheckConstraint("season_start_month BETWEEN 1 AND 12", name=op.f("ck_companies_season_start_month")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "de", name="language", native_enum=False, create_constraint=True, length=20),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "applied_sync_items",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_applied_sync_items_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_applied_sync_items")),
    )
    op.create_table(
        "change_counters",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("restore_epoch", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_change_counters_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("company_id", name=op.f("pk_change_counters")),
    )
    op.create_table(
        "customers",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("contact_name", sa.String(length=200), nullable=True),
        sa.Column("phone", sa.String(length=200), nullable=True),
        sa.Column("email", sa.String(length=200), nullable=True),
        sa.Column("street", sa.String(length=200), nullable=True),
        sa.Column("town", sa.String(length=200), nullable=False),
        sa.Column("postcode", sa.String(length=200), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("abs(lat) <= 90 AND abs(lng) <= 180", name=op.f("ck_customers_position")),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_customers_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_customers")),
    )
    op.create_index(
        op.f("ix_customers_company_id_change_number"),
        "customers",
        ["company_id", "change_number"],
        unique=False,
        postgresql_where="change_number IS NOT NULL",
    )
    op.create_table(
        "machines",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(length=200), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("cost_per_hour", sa.Numeric(precision=12, scale=4), nullable=False),
        sa.Column("bill_per_hour", sa.Numeric(precision=12, scale=4), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("cost_per_hour >= 0 AND bill_per_hour >= 0", name=op.f("ck_machines_rates")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_machines_company_id"), initially="DEFERRED", deferrable=True
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_machines")),
    )
    op.create_index(
        op.f("ix_machines_company_id_change_number"),
        "machines",
        ["company_id", "change_number"],
        unique=False,
        postgresql_where="change_number IS NOT NULL",
    )
    op.create_table(
        "media",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("unreferenced_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_media_company_id"), initially="DEFERRED", deferrable=True
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_media")),
    )
    op.create_table(
        "products",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "consumable", "production", name="productkind", native_enum=False, create_constraint=True, length=20
            ),
            nullable=False,
        ),
        sa.Column(
            "unit",
            sa.Enum(
                "l", "kg", "t", "piece", "m3", "bale", name="unit", native_enum=False, create_constraint=True, length=20
            ),
            nullable=False,
        ),
        sa.Column("purchase_price", sa.Numeric(precision=12, scale=4), nullable=False),
        sa.Column("sale_price", sa.Numeric(precision=12, scale=4), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("purchase_price >= 0 AND sale_price >= 0", name=op.f("ck_products_prices")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_products_company_id"), initially="DEFERRED", deferrable=True
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_products")),
    )
    op.create_index(
        op.f("ix_products_company_id_change_number"),
        "products",
        ["company_id", "change_number"],
        unique=False,
        postgresql_where="change_number IS NOT NULL",
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_refresh_tokens_user_id"), initially="DEFERRED", deferrable=True
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refresh_tokens")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_refresh_tokens_token_hash")),
    )
    op.create_index(op.f("ix_refresh_tokens_user_id"), "refresh_tokens", ["user_id"], unique=False)
    op.create_table(
        "staff",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("cost_per_hour", sa.Numeric(precision=12, scale=4), nullable=False),
        sa.Column("bill_per_hour", sa.Numeric(precision=12, scale=4), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("cost_per_hour >= 0 AND bill_per_hour >= 0", name=op.f("ck_staff_rates")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_staff_company_id"), initially="DEFERRED", deferrable=True
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_staff")),
    )
    op.create_index(
        op.f("ix_staff_company_id_change_number"),
        "staff",
        ["company_id", "change_number"],
        unique=False,
        postgresql_where="change_number IS NOT NULL",
    )
    op.create_table(
        "task_templates",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column(
            "unit_basis",
            sa.Enum(
                "ha", "hour", "piece", "tonne", name="unitbasis", native_enum=False, create_constraint=True, length=20
            ),
            nullable=False,
        ),
        sa.Column("price_per_unit", sa.Numeric(precision=12, scale=4), nullable=False),
        sa.Column("default_machine_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column("default_consumable_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column("default_production_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column(
            "origin",
            sa.Enum("office", "phone", name="templateorigin", native_enum=False, create_constraint=True, length=20),
            nullable=False,
        ),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("notes", sa.String(length=10000), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "origin = 'office' OR parent_id IS NOT NULL", name=op.f("ck_task_templates_phone_origin_has_parent")
        ),
        sa.CheckConstraint("price_per_unit >= 0", name=op.f("ck_task_templates_price_per_unit")),
        sa.ForeignKeyConstraint(
            ["company_id", "parent_id"],
            ["task_templates.company_id", "task_templates.id"],
            name=op.f("fk_task_templates_company_id_parent_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_task_templates_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_task_templates")),
    )
    op.create_index(
        op.f("ix_task_templates_company_id_change_number"),
        "task_templates",
        ["company_id", "change_number"],
        unique=False,
        postgresql_where="change_number IS NOT NULL",
    )
    op.create_table(
        "fields",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("boundary", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("area_ha", sa.Numeric(precision=8, scale=2), nullable=False),
        sa.Column(
            "area_source",
            sa.Enum("computed", "manual", name="areasource", native_enum=False, create_constraint=True, length=20),
            nullable=False,
        ),
        sa.Column("centroid_lat", sa.Double(), nullable=False),
        sa.Column("centroid_lng", sa.Double(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "boundary IS NOT NULL OR area_source = 'manual'", name=op.f("ck_fields_computed_area_has_boundary")
        ),
        sa.CheckConstraint("abs(centroid_lat) <= 90 AND abs(centroid_lng) <= 180", name=op.f("ck_fields_centroid")),
        sa.CheckConstraint("area_ha >= 0", name=op.f("ck_fields_area_ha")),
        sa.ForeignKeyConstraint(
            ["company_id", "customer_id"],
            ["customers.company_id", "customers.id"],
            name=op.f("fk_fields_company_id_customer_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_fields_company_id"), initially="DEFERRED", deferrable=True
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_fields")),
    )
    op.create_index(
        op.f("ix_fields_company_id_change_number"),
        "fields",
        ["company_id", "change_number"],
        unique=False,
        postgresql_where="change_number IS NOT NULL",
    )
    op.create_index(op.f("ix_fields_customer_id"), "fields", ["customer_id"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "worker", name="role", native_enum=False, create_constraint=True, length=20),
            nullable=False,
        ),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("display_name", sa.String(length=200), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id", "staff_id"],
            ["staff.company_id", "staff.id"],
            name=op.f("fk_memberships_company_id_staff_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_memberships_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), initially="DEFERRED", deferrable=True
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_memberships")),
        sa.UniqueConstraint("user_id", "company_id", name=op.f("uq_memberships_user_id_company_id")),
    )
    op.create_index(
        op.f("ix_memberships_company_id_change_number"),
        "memberships",
        ["company_id", "change_number"],
        unique=False,
        postgresql_where="change_number IS NOT NULL",
    )
    op.create_table(
        "orders",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("task_template_id", sa.Uuid(), nullable=False),
        sa.Column("field_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column("planned_date", sa.Date(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "in_progress",
                "done",
                "invoiced",
                name="orderstatus",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("notes", sa.String(length=10000), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id", "customer_id"],
            ["customers.company_id", "customers.id"],
            name=op.f("fk_orders_company_id_customer_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "task_template_id"],
            ["task_templates.company_id", "task_templates.id"],
            name=op.f("fk_orders_company_id_task_template_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_orders_company_id"), initially="DEFERRED", deferrable=True
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_orders")),
    )
    op.create_index(
        op.f("ix_orders_company_id_change_number"),
        "orders",
        ["company_id", "change_number"],
        unique=False,
        postgresql_where="change_number IS NOT NULL",
    )
    op.create_index(op.f("ix_orders_customer_id"), "orders", ["customer_id"], unique=False)
    op.create_table(
        "work_entries",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("field_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column("area_ha", sa.Numeric(precision=8, scale=2), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "submitted",
                "accepted",
                name="workentrystatus",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("notes", sa.String(length=10000), nullable=True),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column("billing_rates", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("cost_rates", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("review_note", sa.String(length=10000), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("area_ha >= 0", name=op.f("ck_work_entries_area_ha")),
        sa.ForeignKeyConstraint(
            ["company_id", "created_by"],
            ["memberships.company_id", "memberships.user_id"],
            name=op.f("fk_work_entries_company_id_created_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "order_id"],
            ["orders.company_id", "orders.id"],
            name=op.f("fk_work_entries_company_id_order_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_work_entries_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_work_entries")),
    )
    op.create_index(
        op.f("ix_work_entries_company_id_change_number"),
        "work_entries",
        ["company_id", "change_number"],
        unique=False,
        postgresql_where="change_number IS NOT NULL",
    )
    op.create_index(op.f("ix_work_entries_order_id"), "work_entries", ["order_id"], unique=False)
    op.create_table(
        "quantity_lines",
        sa.Column("work_entry_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "consumable", "production", name="productkind", native_enum=False, create_constraint=True, length=20
            ),
            nullable=False,
        ),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column(
            "unit",
            sa.Enum(
                "l", "kg", "t", "piece", "m3", "bale", name="unit", native_enum=False, create_constraint=True, length=20
            ),
            nullable=False,
        ),
        sa.Column("line_index", sa.Integer(), nullable=False),
        sa.CheckConstraint("quantity >= 0", name=op.f("ck_quantity_lines_quantity")),
        sa.ForeignKeyConstraint(
            ["company_id", "product_id"],
            ["products.company_id", "products.id"],
            name=op.f("fk_quantity_lines_company_id_product_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "work_entry_id"],
            ["work_entries.company_id", "work_entries.id"],
            name=op.f("fk_quantity_lines_company_id_work_entry_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("work_entry_id", "company_id", "id", name=op.f("pk_quantity_lines")),
    )
    op.create_table(
        "time_lines",
        sa.Column("work_entry_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("staff", "machine", name="resourcekind", native_enum=False, create_constraint=True, length=20),
            nullable=False,
        ),
        sa.Column("resource_id", sa.Uuid(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pause_minutes", sa.Integer(), nullable=False),
        sa.Column("paused_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pause_remainder_seconds", sa.Integer(), nullable=False),
        sa.Column("line_index", sa.Integer(), nullable=False),
        sa.Column(
            "staff_id",
            sa.Uuid(),
            sa.Computed("CASE WHEN kind = 'staff' THEN resource_id END", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "machine_id",
            sa.Uuid(),
            sa.Computed("CASE WHEN kind = 'machine' THEN resource_id END", persisted=True),
            nullable=True,
        ),
        sa.CheckConstraint(
            "end_at - start_at >= make_interval(mins => pause_minutes)", name=op.f("ck_time_lines_minutes")
        ),
        sa.CheckConstraint(
            "pause_minutes >= 0 AND pause_remainder_seconds BETWEEN 0 AND 59", name=op.f("ck_time_lines_pause")
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "machine_id"],
            ["machines.company_id", "machines.id"],
            name=op.f("fk_time_lines_company_id_machine_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "staff_id"],
            ["staff.company_id", "staff.id"],
            name=op.f("fk_time_lines_company_id_staff_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "work_entry_id"],
            ["work_entries.company_id", "work_entries.id"],
            name=op.f("fk_time_lines_company_id_work_entry_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("work_entry_id", "company_id", "id", name=op.f("pk_time_lines")),
    )
    op.create_table(
        "attempt_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_attempt_counters")),
    )
    op.create_table(
        "verification_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "registration",
                "password_reset",
                name="codepurpose",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", "purpose", "code_hash", name=op.f("pk_verification_codes")),
    )
    op.create_table(
        "invitations",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("inviter_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.String(length=200), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "worker", name="role", native_enum=False, create_constraint=True, length=20),
            nullable=False,
        ),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("en", "de", name="language", native_enum=False, create_constraint=True, length=20),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "inviter_id"],
            ["memberships.company_id", "memberships.id"],
            name=op.f("fk_invitations_company_id_inviter_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "staff_id"],
            ["staff.company_id", "staff.id"],
            name=op.f("fk_invitations_company_id_staff_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_invitations_company_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("email", "company_id", name=op.f("uq_invitations_email_company_id")),
    )


def downgrade() -> None:
    op.drop_table("invitations")
    op.drop_table("verification_codes")
    op.drop_table("attempt_counters")
    op.drop_table("time_lines")
    op.drop_table("quantity_lines")
    op.drop_index(op.f("ix_work_entries_order_id"), table_name="work_entries")
    op.drop_index(op.f("ix_work_entries_company_id_change_number"), table_name="work_entries")
    op.drop_table("work_entries")
    op.drop_index(op.f("ix_orders_customer_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_company_id_change_number"), table_name="orders")
    op.drop_table("orders")
    op.drop_index(op.f("ix_memberships_company_id_change_number"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_fields_customer_id"), table_name="fields")
    op.drop_index(op.f("ix_fields_company_id_change_number"), table_name="fields")
    op.drop_table("fields")
    op.drop_index(op.f("ix_task_templates_company_id_change_number"), table_name="task_templates")
    op.drop_table("task_templates")
    op.drop_index(op.f("ix_staff_company_id_change_number"), table_name="staff")
    op.drop_table("staff")
    op.drop_index(op.f("ix_refresh_tokens_user_id"), table_name="refresh_tokens")
    op.drop_table("refresh_tokens")
    op.drop_index(op.f("ix_products_company_id_change_number"), table_name="products")
    op.drop_table("products")
    op.drop_table("media")
    op.drop_index(op.f("ix_machines_company_id_change_number"), table_name="machines")
    op.drop_table("machines")
    op.drop_index(op.f("ix_customers_company_id_change_number"), table_name="customers")
    op.drop_table("customers")
    op.drop_table("change_counters")
    op.drop_table("applied_sync_items")
    op.drop_table("users")
    op.drop_table("companies")
