import factory

from siteway.accounts.models import PrivacyAcknowledgement, PrivacyNotice, User
from siteway.core.roles import Role

PASSWORD = "correct-horse-battery"


class UserFactory(factory.django.DjangoModelFactory):
    """Pass has_acknowledged_notice=False for a user who has not accepted the privacy notice."""

    class Meta:
        model = User
        skip_postgeneration_save = True

    name = factory.Sequence(lambda index: f"Given{index} Family{index}")
    email = factory.Sequence(lambda index: f"user{index}@example.com")
    employee_number = factory.Sequence(lambda index: f"E-{index:05}")
    password = factory.django.Password(PASSWORD)
    roles = factory.List([Role.REQUESTOR])

    @factory.post_generation
    def has_acknowledged_notice(self, is_created, value):
        # A transactional test empties the tables, including the notice that a migration added.
        notice = PrivacyNotice.objects.order_by("version").last() or PrivacyNotice.objects.create(
            version=1, text="Text"
        )
        if value is not False:
            PrivacyAcknowledgement.objects.create(user=self, notice=notice)


class DriverFactory(UserFactory):
    roles = factory.List([Role.DRIVER])


class InvitedUserFactory(UserFactory):
    password = factory.django.Password(None)
