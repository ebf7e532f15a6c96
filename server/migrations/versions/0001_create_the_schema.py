"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "price_index_values",
        sa.Column("region_code", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("quarter", sa.Integer(), nullable=False),
        sa.Column("value", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint(
            "region_code", "year", "quarter", name=op.f("pk_price_index_values")
        ),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "homes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("nickname", sa.Text(), nullable=False),
        sa.Column("address_text", sa.Text(), nullable=True),
        sa.Column("year_built", sa.Integer(), nullable=True),
        sa.Column("sqft", sa.Integer(), nullable=True),
        sa.Column("purchase_price", sa.Integer(), nullable=True),
        sa.Column("purchase_date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("purchase_price > 0", name=op.f("ck_homes_positive_price")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_homes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_homes")),
    )
    op.create_index(op.f("ix_homes_user_id"), "homes", ["user_id"], unique=False)
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("result_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_idempotency_records_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_table(
        "login_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("used_token_hash", sa.Text(), nullable=True),
        sa.Column("successor_token_hashes", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_login_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_login_sessions")),
    )
    op.create_index(op.f("ix_login_sessions_user_id"), "login_sessions", ["user_id"], unique=False)
    op.create_table(
        "openid_identities",
        sa.Column("issuer", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_openid_identities_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("issuer", "subject", name=op.f("pk_openid_identities")),
    )
    op.create_index(
        op.f("ix_openid_identities_user_id"), "openid_identities", ["user_id"], unique=False
    )
    op.create_table(
        "password_reset_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_password_reset_codes_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_password_reset_codes")),
    )
    op.create_table(
        "projects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "ideas",
                "planned",
                "in_progress",
                "complete",
                "hidden",
                name="projectstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "priority",
            sa.Enum(
                "safety",
                "major",
                "moderate",
                "minor",
                "monitor",
                name="priority",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("est_low", sa.Integer(), nullable=True),
        sa.Column("est_high", sa.Integer(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("completed_at", sa.Date(), nullable=True),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "setweight(to_tsvector('simple', left(regexp_replace(replace(replace(replace(replace(replace(replace(regexp_replace(lower(normalize(coalesce(title, ''), NFKD)), '[\\u0300-\\u036f\\u0027\\u2019]', '', 'g'), 'æ', 'ae'), 'đ', 'd'), 'ł', 'l'), 'ø', 'o'), 'œ', 'oe'), 'ß', 'ss'), '[\\W_]+', ' ', 'g'), 50000)), 'A') || to_tsvector('simple', left(regexp_replace(replace(replace(replace(replace(replace(replace(regexp_replace(lower(normalize(coalesce(category, ''), NFKD)), '[\\u0300-\\u036f\\u0027\\u2019]', '', 'g'), 'æ', 'ae'), 'đ', 'd'), 'ł', 'l'), 'ø', 'o'), 'œ', 'oe'), 'ß', 'ss'), '[\\W_]+', ' ', 'g'), 50000)) || to_tsvector('simple', left(regexp_replace(replace(replace(replace(replace(replace(replace(regexp_replace(lower(normalize(coalesce(notes, ''), NFKD)), '[\\u0300-\\u036f\\u0027\\u2019]', '', 'g'), 'æ', 'ae'), 'đ', 'd'), 'ł', 'l'), 'ø', 'o'), 'œ', 'oe'), 'ß', 'ss'), '[\\W_]+', ' ', 'g'), 50000))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "est_low >= 0 AND est_high >= 0 AND est_low <= est_high", name=op.f("ck_projects_range")
        ),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_projects_home_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_projects")),
    )
    op.create_index(op.f("ix_projects_home_id"), "projects", ["home_id"], unique=False)
    op.create_index(
        "ix_projects_search_vector",
        "projects",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "value_estimates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("low", sa.BigInteger(), nullable=False),
        sa.Column("high", sa.BigInteger(), nullable=False),
        sa.Column("mid", sa.BigInteger(), nullable=False),
        sa.Column("market_change", sa.Integer(), nullable=False),
        sa.Column("invested_value", sa.BigInteger(), nullable=False),
        sa.Column("as_of", sa.Date(), nullable=False),
        sa.Column("basis", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "analysis_provider",
            sa.Enum(
                "rule_based", "chat_model", name="analysisprovider", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("low >= 0 AND low <= high", name=op.f("ck_value_estimates_range")),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_value_estimates_home_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_value_estimates")),
        sa.UniqueConstraint("home_id", "as_of", name=op.f("uq_value_estimates_home_id_as_of")),
    )
    op.create_index(
        op.f("ix_value_estimates_home_id"), "value_estimates", ["home_id"], unique=False
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "inspection",
                "quote",
                "receipt",
                "warranty",
                "permit",
                "manual",
                "photo",
                "other",
                name="documenttype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("mime_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=True),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("index_attempt_count", sa.Integer(), nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "setweight(to_tsvector('simple', left(regexp_replace(replace(replace(replace(replace(replace(replace(regexp_replace(lower(normalize(coalesce(name, ''), NFKD)), '[\\u0300-\\u036f\\u0027\\u2019]', '', 'g'), 'æ', 'ae'), 'đ', 'd'), 'ł', 'l'), 'ø', 'o'), 'œ', 'oe'), 'ß', 'ss'), '[\\W_]+', ' ', 'g'), 50000)), 'A')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_documents_home_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_documents_project_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
        sa.UniqueConstraint("storage_key", name=op.f("uq_documents_storage_key")),
    )
    op.create_index(op.f("ix_documents_home_id"), "documents", ["home_id"], unique=False)
    op.create_index(
        "ix_documents_home_id_uploaded_at", "documents", ["home_id", "uploaded_at"], unique=False
    )
    op.create_index(op.f("ix_documents_project_id"), "documents", ["project_id"], unique=False)
    op.create_index(
        "ix_documents_search_vector",
        "documents",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "history_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "created",
                "status_changed",
                "expense_added",
                "document_added",
                "edited",
                name="historyeventkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "from_status",
            sa.Enum(
                "ideas",
                "planned",
                "in_progress",
                "complete",
                "hidden",
                name="projectstatus",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "to_status",
            sa.Enum(
                "ideas",
                "planned",
                "in_progress",
                "complete",
                "hidden",
                name="projectstatus",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_history_events_project_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_history_events")),
    )
    op.create_index(
        op.f("ix_history_events_project_id"), "history_events", ["project_id"], unique=False
    )
    op.create_table(
        "idea_conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=True),
        sa.Column("messages", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "analysis_provider",
            sa.Enum(
                "rule_based", "chat_model", name="analysisprovider", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column(
            "proposal", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("suggested_replies", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["home_id"],
            ["homes.id"],
            name=op.f("fk_idea_conversations_home_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_idea_conversations_project_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_idea_conversations")),
        sa.UniqueConstraint("project_id", name=op.f("uq_idea_conversations_project_id")),
    )
    op.create_index(
        op.f("ix_idea_conversations_home_id"), "idea_conversations", ["home_id"], unique=False
    )
    op.create_table(
        "document_pages",
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "setweight(to_tsvector('simple', left(regexp_replace(replace(replace(replace(replace(replace(replace(regexp_replace(lower(normalize(coalesce(text, ''), NFKD)), '[\\u0300-\\u036f\\u0027\\u2019]', '', 'g'), 'æ', 'ae'), 'đ', 'd'), 'ł', 'l'), 'ø', 'o'), 'œ', 'oe'), 'ß', 'ss'), '[\\W_]+', ' ', 'g'), 50000)), 'A')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_document_pages_document_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("document_id", "number", name=op.f("pk_document_pages")),
    )
    op.create_index(
        "ix_document_pages_search_vector",
        "document_pages",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "expenses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("vendor", sa.Text(), nullable=True),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("document_id", sa.Uuid(), nullable=True),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "setweight(to_tsvector('simple', left(regexp_replace(replace(replace(replace(replace(replace(replace(regexp_replace(lower(normalize(coalesce(vendor, ''), NFKD)), '[\\u0300-\\u036f\\u0027\\u2019]', '', 'g'), 'æ', 'ae'), 'đ', 'd'), 'ł', 'l'), 'ø', 'o'), 'œ', 'oe'), 'ß', 'ss'), '[\\W_]+', ' ', 'g'), 50000)), 'A') || to_tsvector('simple', left(regexp_replace(replace(replace(replace(replace(replace(replace(regexp_replace(lower(normalize(coalesce(description, ''), NFKD)), '[\\u0300-\\u036f\\u0027\\u2019]', '', 'g'), 'æ', 'ae'), 'đ', 'd'), 'ł', 'l'), 'ø', 'o'), 'œ', 'oe'), 'ß', 'ss'), '[\\W_]+', ' ', 'g'), 50000))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_expenses_positive_amount")),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_expenses_document_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_expenses_project_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_expenses")),
    )
    op.create_index(op.f("ix_expenses_document_id"), "expenses", ["document_id"], unique=False)
    op.create_index(op.f("ix_expenses_project_id"), "expenses", ["project_id"], unique=False)
    op.create_index(
        "ix_expenses_search_vector",
        "expenses",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("inspection_date", sa.Date(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "uploading",
                "queued",
                "parsing",
                "ready",
                "failed",
                name="reportstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "error_code",
            sa.Enum(
                "invalid_request",
                "not_found",
                "unauthorized",
                "edit_conflict",
                "request_too_large",
                "rate_limited",
                "storage_full",
                "service_unavailable",
                "internal_error",
                "invalid_range",
                "invalid_credentials",
                "email_taken",
                "wrong_password",
                "invalid_reset_code",
                "openid_failed",
                "openid_email_taken",
                "file_empty",
                "file_unsupported",
                "file_not_pdf",
                "file_damaged",
                "file_encrypted",
                "pdf_too_large",
                "pdf_too_many_pages",
                "image_too_large",
                "image_too_many_pixels",
                "scan_too_large",
                "scan_too_many_pages",
                "analysis_failed",
                "ai_unavailable",
                "purchase_price_required",
                name="errorcode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("error_message", sa.Text(), nullable=True),
        sa.Column(
            "analysis_provider",
            sa.Enum(
                "rule_based", "chat_model", name="analysisprovider", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column("parsed_page_count", sa.Integer(), nullable=False),
        sa.Column("unreadable_pages", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("is_scanned", sa.Boolean(), nullable=False),
        sa.Column("attempt_id", sa.Uuid(), nullable=True),
        sa.Column("lost_attempt_count", sa.Integer(), nullable=False),
        sa.Column("heartbeat_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_reports_document_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_reports_home_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint("document_id", name=op.f("uq_reports_document_id")),
    )
    op.create_index(op.f("ix_reports_home_id"), "reports", ["home_id"], unique=False)
    op.create_index(op.f("ix_reports_state"), "reports", ["state"], unique=False)
    op.create_table(
        "findings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("explanation", sa.Text(), nullable=False),
        sa.Column(
            "priority",
            sa.Enum(
                "safety",
                "major",
                "moderate",
                "minor",
                "monitor",
                name="priority",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "trade",
            sa.Enum(
                "Electrician",
                "Plumber",
                "HVAC technician",
                "Roofer",
                "Gutter contractor",
                "Chimney specialist",
                "Foundation specialist",
                "Mason",
                "Carpenter",
                "Siding contractor",
                "Window and door contractor",
                "Garage door technician",
                "Painter",
                "Flooring contractor",
                "Insulation contractor",
                "Landscaper",
                "Pest control",
                "Environmental specialist",
                "Appliance technician",
                "Pool technician",
                "Handyman",
                "General contractor",
                name="trade",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("location", sa.Text(), nullable=True),
        sa.Column("cost_low", sa.Integer(), nullable=False),
        sa.Column("cost_high", sa.Integer(), nullable=False),
        sa.Column("is_dismissed", sa.Boolean(), nullable=False),
        sa.Column("evidence_quote", sa.Text(), nullable=False),
        sa.Column("evidence_page", sa.Integer(), nullable=True),
        sa.Column("evidence_region", postgresql.JSONB(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=True),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "setweight(to_tsvector('simple', left(regexp_replace(replace(replace(replace(replace(replace(replace(regexp_replace(lower(normalize(coalesce(title, ''), NFKD)), '[\\u0300-\\u036f\\u0027\\u2019]', '', 'g'), 'æ', 'ae'), 'đ', 'd'), 'ł', 'l'), 'ø', 'o'), 'œ', 'oe'), 'ß', 'ss'), '[\\W_]+', ' ', 'g'), 50000)), 'A') || to_tsvector('simple', left(regexp_replace(replace(replace(replace(replace(replace(replace(regexp_replace(lower(normalize(coalesce(trade, ''), NFKD)), '[\\u0300-\\u036f\\u0027\\u2019]', '', 'g'), 'æ', 'ae'), 'đ', 'd'), 'ł', 'l'), 'ø', 'o'), 'œ', 'oe'), 'ß', 'ss'), '[\\W_]+', ' ', 'g'), 50000)) || to_tsvector('simple', left(regexp_replace(replace(replace(replace(replace(replace(replace(regexp_replace(lower(normalize(coalesce(location, ''), NFKD)), '[\\u0300-\\u036f\\u0027\\u2019]', '', 'g'), 'æ', 'ae'), 'đ', 'd'), 'ł', 'l'), 'ø', 'o'), 'œ', 'oe'), 'ß', 'ss'), '[\\W_]+', ' ', 'g'), 50000)) || to_tsvector('simple', left(regexp_replace(replace(replace(replace(replace(replace(replace(regexp_replace(lower(normalize(coalesce(evidence_quote, ''), NFKD)), '[\\u0300-\\u036f\\u0027\\u2019]', '', 'g'), 'æ', 'ae'), 'đ', 'd'), 'ł', 'l'), 'ø', 'o'), 'œ', 'oe'), 'ß', 'ss'), '[\\W_]+', ' ', 'g'), 50000))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "cost_low >= 0 AND cost_low <= cost_high", name=op.f("ck_findings_range")
        ),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_findings_home_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_findings_project_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["report_id"], ["reports.id"], name=op.f("fk_findings_report_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_findings")),
        sa.UniqueConstraint("project_id", name=op.f("uq_findings_project_id")),
    )
    op.create_index(op.f("ix_findings_home_id"), "findings", ["home_id"], unique=False)
    op.create_index(op.f("ix_findings_report_id"), "findings", ["report_id"], unique=False)
    op.create_index(
        "ix_findings_search_vector",
        "findings",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )


def downgrade() -> None:
    op.drop_index("ix_findings_search_vector", table_name="findings", postgresql_using="gin")
    op.drop_index(op.f("ix_findings_report_id"), table_name="findings")
    op.drop_index(op.f("ix_findings_home_id"), table_name="findings")
    op.drop_table("findings")
    op.drop_index(op.f("ix_reports_state"), table_name="reports")
    op.drop_index(op.f("ix_reports_home_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index("ix_expenses_search_vector", table_name="expenses", postgresql_using="gin")
    op.drop_index(op.f("ix_expenses_project_id"), table_name="expenses")
    op.drop_index(op.f("ix_expenses_document_id"), table_name="expenses")
    op.drop_table("expenses")
    op.drop_index(
        "ix_document_pages_search_vector", table_name="document_pages", postgresql_using="gin"
    )
    op.drop_table("document_pages")
    op.drop_index(op.f("ix_idea_conversations_home_id"), table_name="idea_conversations")
    op.drop_table("idea_conversations")
    op.drop_index(op.f("ix_history_events_project_id"), table_name="history_events")
    op.drop_table("history_events")
    op.drop_index("ix_documents_search_vector", table_name="documents", postgresql_using="gin")
    op.drop_index(op.f("ix_documents_project_id"), table_name="documents")
    op.drop_index("ix_documents_home_id_uploaded_at", table_name="documents")
    op.drop_index(op.f("ix_documents_home_id"), table_name="documents")
    op.drop_table("documents")
    op.drop_index(op.f("ix_value_estimates_home_id"), table_name="value_estimates")
    op.drop_table("value_estimates")
    op.drop_index("ix_projects_search_vector", table_name="projects", postgresql_using="gin")
    op.drop_index(op.f("ix_projects_home_id"), table_name="projects")
    op.drop_table("projects")
    op.drop_table("password_reset_codes")
    op.drop_index(op.f("ix_openid_identities_user_id"), table_name="openid_identities")
    op.drop_table("openid_identities")
    op.drop_index(op.f("ix_login_sessions_user_id"), table_name="login_sessions")
    op.drop_table("login_sessions")
    op.drop_table("idempotency_records")
    op.drop_index(op.f("ix_homes_user_id"), table_name="homes")
    op.drop_table("homes")
    op.drop_table("users")
    op.drop_table("price_index_values")
