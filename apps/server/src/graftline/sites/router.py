from typing import Annotated

from fastapi import APIRouter, Path

from graftline.auth.dependencies import CurrentAdmin, CurrentUser
from graftline.auth.schemas import Session
from graftline.auth.sessions import start_session
from graftline.dependencies import AppSettings, CurrentTime, Database
from graftline.schemas import UuidString
from graftline.sites import service, studies
from graftline.sites.editor import open_member_editor
from graftline.sites.schemas import SiteRequest, Study, StudyRequest

router = APIRouter(tags=["sites"])

StudyId = Annotated[UuidString, Path(alias="studyId")]


@router.post("/sites")
def create_site(
    body: SiteRequest, caller: CurrentUser, database: Database, settings: AppSettings, now: CurrentTime
) -> Session:
    """Create a site with the caller as its admin. Repeating the same request changes nothing."""
    with database.begin() as session:
        admin = service.create_site(session, caller.id, body, now)
        return start_session(session, admin, settings.secret_key, now)


@router.post("/studies")
def create_study(body: StudyRequest, admin: CurrentAdmin, database: Database, now: CurrentTime) -> Study:
    with database.begin() as session:
        editor = open_member_editor(session, admin, now)
        return Study.model_validate(studies.create_study(editor, body))


@router.patch("/studies/{studyId}")
def update_study(
    study_id: StudyId, body: StudyRequest, admin: CurrentAdmin, database: Database, now: CurrentTime
) -> Study:
    with database.begin() as session:
        editor = open_member_editor(session, admin, now)
        return Study.model_validate(studies.update_study(editor, study_id, body))
