from typing import TYPE_CHECKING, cast

from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from siteway.core.errors import RoleRequiredError

if TYPE_CHECKING:
    from rest_framework.views import APIView

    from siteway.core.views import ApiView


class HasRequiredRole(BasePermission):
    """Checks the roles that the handler declares with @endpoint."""

    def has_permission(self, request: Request, view: "APIView") -> bool:
        api_view = cast("ApiView", view)
        if set(api_view.get_allowed_roles()).isdisjoint(api_view.user.roles):
            raise RoleRequiredError
        return True
