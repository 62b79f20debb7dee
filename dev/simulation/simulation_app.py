"""The real app, with routes that give each seed its own site without a password hash, mail or new process."""

import secrets
from collections.abc import Sequence
from datetime import timedelta
from io import StringIO

from fastapi import APIRouter, FastAPI
from sqlalchemy import RowMapping, Table, text

from graftline.app import create_production_app
from graftline.audit.restore import mark_site_restored
from graftline.audit.verify import verify_site
from graftline.auth.models import Role, User
from graftline.auth.schemas import Session
from graftline.auth.service import create_user
from graftline.auth.sessions import start_session
from graftline.database.columns import generate_id
from graftline.database.metadata import load_metadata
from graftline.dependencies import AppSettings, CurrentTime, Database
from graftline.sites.editor import SiteEditor
from graftline.sites.models import Site
from graftline.sites.schemas import StudyRequest
from graftline.sites.studies import create_study

SITE_ID_COLUMNS = {
    table: table.c.id if table.name == "sites" else table.c.site_id
    for table in load_metadata().sorted_tables
    if table.name == "sites" or "site_id" in table.c
}

router = APIRouter(prefix="/simulation")
backups_by_site_id: dict[str, dict[Table, Sequence[RowMapping]]] = {}


@router.post("/sites")
def create_site(roles: list[Role], database: Database, settings: AppSettings, now: CurrentTime) -> object:
    with database.begin() as session:
        site = Site(id=generate_id(), name="Simulated Site", created_at=now)
        session.add(site)
        sessions = []
        for role in roles:
            user = create_user(session, f"{secrets.token_hex(8)}@example.org", "no password", role, now)
            editor = SiteEditor(session, site.id, user.id, now)
            editor.add_member(user, role)
            sessions.append(start_session(session, user, settings.secret_key, now))
        study = create_study(editor, StudyRequest(name="Simulated Study"))
    return {"id": site.id, "studyId": study.id, "sessions": sessions}


@router.post("/users/{user_id}/sessions")
def create_session(
    user_id: str, age_minutes: int, database: Database, settings: AppSettings, now: CurrentTime
) -> Session:
    with database.begin() as session:
        user = session.get_one(User, user_id)
        return start_session(session, user, settings.secret_key, now - timedelta(minutes=age_minutes))


@router.post("/sites/{site_id}/backup")
def back_up_site(site_id: str, database: Database) -> None:
    with database() as session:
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        backups_by_site_id[site_id] = {
            table: session.execute(table.select().where(column == site_id)).mappings().all()
            for table, column in SITE_ID_COLUMNS.items()
        }


@router.post("/sites/{site_id}/restore")
def restore_site(site_id: str, database: Database, now: CurrentTime) -> None:
    with database.begin() as session:
        # Refresh tokens are not in the backup, and refer to the users that are replaced.
        session.execute(text("SET FOREIGN_KEY_CHECKS = 0"))
        for table, rows in backups_by_site_id[site_id].items():
            session.execute(table.delete().where(SITE_ID_COLUMNS[table] == site_id))
            if rows:
                session.execute(table.insert(), [dict(row) for row in rows])
        session.execute(text("SET FOREIGN_KEY_CHECKS = 1"))
        mark_site_restored(session, site_id, now)


@router.post("/sites/{site_id}/verify")
def list_audit_problems(site_id: str, database: Database) -> list[str]:
    output = StringIO()
    return output.getvalue().splitlines() if verify_site(database, site_id, output) else []


def create_simulation_app() -> FastAPI:
    app = create_production_app()
    app.include_router(router)
    return app
