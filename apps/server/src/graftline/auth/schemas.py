from graftline.auth.models import Role
from graftline.schemas import ApiModel


class User(ApiModel):
    id: str
    email: str
    display_name: str
    site_id: str | None
    role: Role | None


class Session(ApiModel):
    access_token: str
    refresh_token: str
    user: User
