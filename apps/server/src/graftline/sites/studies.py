from graftline.database.columns import generate_id
from graftline.errors import ApiError, ErrorCode
from graftline.sites.editor import SiteEditor
from graftline.sites.models import CTCAE_VERSION, Study
from graftline.sites.schemas import StudyRequest
from graftline.sites.tenancy import get_in_site, select_in_site


class DuplicateStudyNameError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, ErrorCode.DUPLICATE_STUDY_NAME, "name belongs to another study.", "name")


def find_study_by_name(editor: SiteEditor, name: str) -> Study | None:
    studies = editor.session.scalars(select_in_site(Study, editor.site.id))
    return next((study for study in studies if study.name.casefold() == name.casefold()), None)


def create_study(editor: SiteEditor, request: StudyRequest) -> Study:
    """A study cannot be deleted, so a retry after a lost reply returns the stored one."""
    stored_study = find_study_by_name(editor, request.name)
    if stored_study is not None:
        if StudyRequest.model_validate(stored_study).model_dump() != request.model_dump():
            raise DuplicateStudyNameError
        return stored_study

    study = Study(
        id=generate_id(),
        site_id=editor.site.id,
        ctcae_version=CTCAE_VERSION,
        **request.model_dump(by_alias=False),
    )
    study.sequence = editor.audit_create(
        "studies", study.id, {**request.model_dump(), "ctcaeVersion": CTCAE_VERSION}
    )
    editor.session.add(study)
    return study


def update_study(editor: SiteEditor, study_id: str, request: StudyRequest) -> Study:
    study = get_in_site(editor.session, Study, editor.site.id, study_id)
    if find_study_by_name(editor, request.name) not in (None, study):
        raise DuplicateStudyNameError
    editor.update_row("studies", study, request.model_dump(by_alias=False, exclude_unset=True))
    return study
