from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.hashers import UNUSABLE_PASSWORD_PREFIX
from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex, OpClass
from django.db import models
from django.db.models.functions import Lower, Upper
from django.utils import timezone

from siteway.accounts.constants import MAX_EMPLOYEE_NUMBER_LENGTH
from siteway.core.constants import MAX_NAME_LENGTH
from siteway.core.models import BaseModel
from siteway.core.roles import Role
from siteway.locations.models import Hub, Location

HAS_NO_PASSWORD = models.Q(password__startswith=UNUSABLE_PASSWORD_PREFIX)
USER_SEARCH_FIELDS = ["name", "email", "employee_number"]


class UserStatus(models.TextChoices):
    ACTIVE = "active"
    INVITED = "invited"
    INACTIVE = "inactive"


class User(BaseModel, AbstractBaseUser):
    email = models.EmailField()
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    employee_number = models.CharField(max_length=MAX_EMPLOYEE_NUMBER_LENGTH)
    roles = ArrayField(models.CharField(max_length=20, choices=Role.choices))
    hub = models.ForeignKey(Hub, null=True, blank=True, on_delete=models.PROTECT, related_name="users")
    # The sites at which a clerk records loading and unloading.
    locations = models.ManyToManyField(Location, blank=True, related_name="clerks")
    is_commute_entitled = models.BooleanField(default=False)
    is_active = models.BooleanField(default=True)

    objects = BaseUserManager()

    USERNAME_FIELD = "email"

    class Meta:
        indexes = [
            GinIndex(fields=["roles"], name="user_roles"),
            models.Index(fields=["name", "id"], name="user_name"),
            models.Index(fields=["name", "id"], condition=HAS_NO_PASSWORD, name="user_without_password"),
            models.Index(fields=["is_active"], name="user_is_active"),
            # icontains compares upper-case values.
            GinIndex(*(OpClass(Upper(field), name="gin_trgm_ops") for field in USER_SEARCH_FIELDS), name="user_search"),
        ]
        constraints = [
            models.CheckConstraint(condition=models.Q(email=Lower("email")), name="user_email_lower_case"),
            models.UniqueConstraint(
                fields=["email"],
                name="user_email_unique",
                violation_error_message="Another user has this email address.",
            ),
            models.UniqueConstraint(
                Lower("employee_number"),
                name="user_employee_number_unique",
                violation_error_message="Another user has this employee number.",
            ),
        ]

    def __str__(self) -> str:
        return self.name

    @property
    def first_name(self) -> str:
        return self.name.split()[0]

    @property
    def status(self) -> UserStatus:
        if not self.is_active:
            return UserStatus.INACTIVE
        return UserStatus.ACTIVE if self.has_usable_password() else UserStatus.INVITED

    def has_role(self, role: Role) -> bool:
        return role in self.roles

    def can_act_as(self, role: Role) -> bool:
        return self.is_active and self.has_role(role)


class SignInThrottle(models.Model):
    """The recent failed sign-ins for an email address, whether or not an account has that address."""

    email = models.EmailField(primary_key=True)
    failure_timestamps = ArrayField(models.DateTimeField(), default=list)
    updated_at = models.DateTimeField(auto_now=True)

    def __str__(self) -> str:
        return self.email


class PasswordCode(models.Model):
    """The invitation or reset code for an email address, and the durable queue entry for its email.

    A request writes this row whether or not an account has the address, so neither the reply nor its timing
    reveals which addresses exist. The code is generated when it is mailed, so only its hash is ever stored.
    """

    email = models.EmailField(primary_key=True)
    requested_at = models.DateTimeField(default=timezone.now)
    request_count = models.PositiveSmallIntegerField(default=0)
    request_count_resets_at = models.DateTimeField(default=timezone.now)
    # Null when no email is pending.
    next_send_at = models.DateTimeField(null=True)
    send_attempt_count = models.PositiveIntegerField(default=0)
    code_hash = models.CharField(max_length=64, blank=True)
    expires_at = models.DateTimeField(default=timezone.now)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        indexes = [
            models.Index(
                fields=["send_attempt_count", "-requested_at"],
                condition=models.Q(next_send_at__isnull=False),
                name="password_code_pending",
            )
        ]

    def __str__(self) -> str:
        return self.email


class PrivacyNotice(models.Model):
    """The highest version is the current notice."""

    version = models.PositiveIntegerField(primary_key=True)
    text = models.TextField()
    published_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Privacy notice {self.version}"


class PrivacyAcknowledgement(models.Model):
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="privacy_acknowledgements")
    notice = models.ForeignKey(PrivacyNotice, on_delete=models.PROTECT, related_name="acknowledgements")
    accepted_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "notice"], name="privacy_acknowledgement_unique")]

    def __str__(self) -> str:
        return f"{self.user_id} accepted version {self.notice_id}"
