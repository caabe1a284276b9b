"""These factories write rows directly. They derive no defect, coverage or vehicle status."""

from datetime import timedelta

import factory
from django.utils import timezone

from siteway.accounts.tests.factories import UserFactory
from siteway.core.roles import Role
from siteway.fleet.tests.factories import VehicleFactory
from siteway.inspections.models import (
    Campaign,
    CampaignStatus,
    CampaignTarget,
    ChecklistTemplate,
    Defect,
    Inspection,
    InspectionResult,
    ItemResult,
    OwnerDepartment,
)
from siteway.photos.tests.factories import PhotoFactory

BRAKES = {"code": "brakes", "label": "Brakes", "is_critical": True}
TYRES = {"code": "tyres", "label": "Tyres", "is_critical": True}
HORN = {"code": "horn", "label": "Horn", "is_critical": False}


class InspectorFactory(UserFactory):
    roles = factory.List([Role.INSPECTOR])


class ChecklistTemplateFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ChecklistTemplate

    name = factory.Sequence(lambda index: f"Checklist {index}")
    items = factory.List([BRAKES, TYRES, HORN])


class CampaignFactory(factory.django.DjangoModelFactory):
    """An active campaign whose window includes today. Takes `inspectors` and `vehicles` as lists."""

    class Meta:
        model = Campaign
        skip_postgeneration_save = True

    title = factory.Sequence(lambda index: f"Campaign {index}")
    focus = "Tread depth and pressure"
    owner_department = OwnerDepartment.HSE
    owner = factory.SubFactory(UserFactory, roles=[Role.CAMPAIGN_OWNER])
    start_date = factory.LazyFunction(lambda: timezone.localdate() - timedelta(days=7))
    end_date = factory.LazyAttribute(lambda campaign: campaign.start_date + timedelta(days=14))
    template = factory.SubFactory(ChecklistTemplateFactory)
    status = CampaignStatus.ACTIVE

    @factory.post_generation
    def inspectors(self, is_created, inspectors):
        self.inspectors.set(inspectors or [])

    @factory.post_generation
    def vehicles(self, is_created, vehicles):
        CampaignTarget.objects.bulk_create(CampaignTarget(campaign=self, vehicle=vehicle) for vehicle in vehicles or [])


class CampaignTargetFactory(factory.django.DjangoModelFactory):
    """Pass `inspected_at` for a vehicle that counts as inspected."""

    class Meta:
        model = CampaignTarget

    campaign = factory.SubFactory(CampaignFactory)
    vehicle = factory.SubFactory(VehicleFactory)


class InspectionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Inspection

    vehicle = factory.SubFactory(VehicleFactory)
    inspector = factory.SubFactory(InspectorFactory)
    template = factory.SubFactory(ChecklistTemplateFactory)
    odometer_km = 84_210
    signature_name = factory.SelfAttribute("inspector.name")
    inspected_at = factory.LazyFunction(timezone.now)


class FailedResultFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = InspectionResult

    inspection = factory.SubFactory(InspectionFactory, defect_count=1)
    sequence = 1
    code = HORN["code"]
    label = HORN["label"]
    result = ItemResult.FAIL
    remark = "Does not work"
    photo = factory.SubFactory(PhotoFactory, uploader=factory.SelfAttribute("..inspection.inspector"))


class DefectFactory(factory.django.DjangoModelFactory):
    """An open defect with its failed inspection. Pass `closed_at` for a closed one."""

    class Meta:
        model = Defect
        skip_postgeneration_save = True

    vehicle = factory.SubFactory(VehicleFactory)
    is_critical = False
    opened_at = factory.LazyFunction(lambda: timezone.now() - timedelta(days=1))
    latest_result = factory.SubFactory(
        FailedResultFactory,
        is_critical=factory.SelfAttribute("..is_critical"),
        inspection__vehicle=factory.SelfAttribute("...vehicle"),
        inspection__inspected_at=factory.SelfAttribute("...opened_at"),
    )

    @factory.post_generation
    def link_latest_result(self, is_created, value):
        self.failed_results.add(self.latest_result)
