from typing import TYPE_CHECKING, cast

from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from siteway.accounts.authentication import has_accepted_privacy_notice
from siteway.accounts.models import User
from siteway.core.errors import AccessDeniedError

if TYPE_CHECKING:
    from rest_framework.views import APIView


class HasAcceptedPrivacyNotice(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        if not has_accepted_privacy_notice(cast(User, request.user)):
            raise AccessDeniedError("privacy_notice_required", "Accept the privacy notice to continue.")
        return True
