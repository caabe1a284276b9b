from typing import TypedDict

from django.db import models

from siteway.accounts.models import User
from siteway.core.constants import MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from siteway.core.models import BaseModel
from siteway.fleet.models import Vehicle
from siteway.inspections.constants import MAX_ITEM_CODE_LENGTH, MAX_ITEM_LABEL_LENGTH
from siteway.photos.models import Photo


class OwnerDepartment(models.TextChoices):
    WORKSHOP = "workshop", "Workshop"
    HSE = "hse", "HSE"


class CampaignStatus(models.TextChoices):
    DRAFT = "draft"
    ACTIVE = "active"
    ENDED = "ended"


class InspectionKind(models.TextChoices):
    ROUTINE = "routine"
    CAMPAIGN = "campaign"


class ItemResult(models.TextChoices):
    PASS = "pass"
    FAIL = "fail"
    NOT_APPLICABLE = "na"


class VehicleEffect(models.TextChoices):
    """What an inspection did to its vehicle's service status at its `inspected_at`."""

    KEPT_IN_SERVICE = "kept_in_service"
    TAKEN_OUT_OF_SERVICE = "taken_out_of_service"
    KEPT_OUT_OF_SERVICE = "kept_out_of_service"
    RETURNED_TO_SERVICE = "returned_to_service"


class ChecklistItem(TypedDict):
    """`code` identifies the inspected part in every template, so a pass on one closes a defect from another."""

    code: str
    label: str
    is_critical: bool


class ChecklistTemplate(BaseModel):
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    # A list of ChecklistItem, in form order.
    items = models.JSONField()
    is_routine = models.BooleanField(default=False)
    is_active = models.BooleanField(default=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["is_routine"], condition=models.Q(is_routine=True), name="one_routine_template"
            ),
            models.CheckConstraint(
                condition=models.Q(is_routine=False) | models.Q(is_active=True), name="routine_template_is_active"
            ),
        ]

    def __str__(self) -> str:
        return self.name


class ChecklistRevision(models.Model):
    """The items that a template had until `replaced_at`. An offline phone may still submit answers to them."""

    template = models.ForeignKey(ChecklistTemplate, on_delete=models.PROTECT, related_name="revisions")
    items = models.JSONField()
    replaced_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Template {self.template_id} until {self.replaced_at}"


class Campaign(BaseModel):
    title = models.CharField(max_length=MAX_NAME_LENGTH)
    focus = models.CharField(max_length=MAX_NOTE_LENGTH)
    owner_department = models.CharField(max_length=10, choices=OwnerDepartment.choices)
    owner = models.ForeignKey(User, on_delete=models.PROTECT, related_name="owned_campaigns")
    start_date = models.DateField()
    end_date = models.DateField(help_text="Inclusive.")
    template = models.ForeignKey(ChecklistTemplate, on_delete=models.PROTECT, related_name="campaigns")
    inspectors = models.ManyToManyField(User, related_name="assigned_campaigns")
    # Such a campaign has no targets until publication adds every active vehicle.
    is_for_all_vehicles = models.BooleanField(default=False)
    status = models.CharField(max_length=10, choices=CampaignStatus.choices, default=CampaignStatus.DRAFT)
    is_discarded = models.BooleanField(default=False)

    class Meta:
        indexes = [models.Index(fields=["status", "end_date"], name="campaign_status_end_date")]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(end_date__gte=models.F("start_date")), name="campaign_dates_in_order"
            ),
            models.CheckConstraint(
                condition=models.Q(is_discarded=False) | models.Q(status=CampaignStatus.DRAFT),
                name="discarded_campaign_is_draft",
            ),
        ]

    def __str__(self) -> str:
        return self.title


class CampaignTarget(models.Model):
    """A vehicle that a campaign covers. The set is fixed at publication."""

    campaign = models.ForeignKey(Campaign, on_delete=models.PROTECT, related_name="targets", db_index=False)
    vehicle = models.ForeignKey(Vehicle, on_delete=models.PROTECT, related_name="campaign_targets")
    inspected_at = models.DateTimeField(null=True, help_text="The vehicle's first inspection in the campaign.")

    class Meta:
        indexes = [models.Index(fields=["campaign", "inspected_at"], name="campaign_target_coverage")]
        constraints = [models.UniqueConstraint(fields=["campaign", "vehicle"], name="campaign_target_unique")]

    def __str__(self) -> str:
        return f"Vehicle {self.vehicle_id} in campaign {self.campaign_id}"


class Inspection(BaseModel):
    """A submitted checklist. `created_at` is the time of receipt."""

    vehicle = models.ForeignKey(Vehicle, on_delete=models.PROTECT, related_name="inspections", db_index=False)
    inspector = models.ForeignKey(User, on_delete=models.PROTECT, related_name="inspections", db_index=False)
    template = models.ForeignKey(ChecklistTemplate, on_delete=models.PROTECT, related_name="inspections")
    campaign = models.ForeignKey(
        Campaign, null=True, on_delete=models.PROTECT, related_name="inspections", db_index=False
    )
    odometer_km = models.PositiveIntegerField()
    signature_name = models.CharField(max_length=MAX_NAME_LENGTH)
    inspected_at = models.DateTimeField()
    # The timestamp that the phone sent, before a future value was clamped to the time of receipt.
    reported_inspected_at = models.DateTimeField(null=True)
    defect_count = models.PositiveSmallIntegerField(default=0, help_text="The number of failed items.")
    critical_defect_count = models.PositiveSmallIntegerField(default=0)
    # Derived from the vehicle's history, so the late upload of an earlier inspection can change it.
    vehicle_effect = models.CharField(
        max_length=30, choices=VehicleEffect.choices, default=VehicleEffect.KEPT_IN_SERVICE
    )

    class Meta:
        indexes = [
            models.Index(fields=["-inspected_at", "id"], name="inspection_latest"),
            models.Index(fields=["vehicle", "-inspected_at", "id"], name="inspection_by_vehicle"),
            models.Index(fields=["inspector", "-inspected_at", "id"], name="inspection_by_inspector"),
            models.Index(fields=["campaign", "-inspected_at", "id"], name="inspection_by_campaign"),
        ]

    def __str__(self) -> str:
        return f"Vehicle {self.vehicle_id} at {self.inspected_at}"

    @property
    def kind(self) -> InspectionKind:
        return InspectionKind.CAMPAIGN if self.campaign_id else InspectionKind.ROUTINE


class InspectionResult(models.Model):
    """One answer, with the label that the inspector saw."""

    inspection = models.ForeignKey(Inspection, on_delete=models.PROTECT, related_name="results", db_index=False)
    sequence = models.PositiveSmallIntegerField()
    code = models.CharField(max_length=MAX_ITEM_CODE_LENGTH)
    label = models.CharField(max_length=MAX_ITEM_LABEL_LENGTH)
    result = models.CharField(max_length=4, choices=ItemResult.choices)
    is_critical = models.BooleanField(default=False, help_text="True only for a critical fail.")
    remark = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    photo = models.ForeignKey(Photo, null=True, on_delete=models.PROTECT, related_name="inspection_results")
    defect = models.ForeignKey("Defect", null=True, on_delete=models.PROTECT, related_name="failed_results")

    class Meta:
        ordering = ["sequence"]
        constraints = [
            models.UniqueConstraint(fields=["inspection", "code"], name="inspection_result_unique"),
            models.CheckConstraint(
                condition=~models.Q(result=ItemResult.FAIL) | (models.Q(photo__isnull=False) & ~models.Q(remark="")),
                name="fail_has_remark_and_photo",
            ),
            models.CheckConstraint(
                condition=models.Q(result=ItemResult.FAIL) | models.Q(is_critical=False), name="only_fail_is_critical"
            ),
        ]

    def __str__(self) -> str:
        return f"{self.label}: {self.result}"


class Defect(BaseModel):
    """An item of a vehicle from its first fail until a later pass. Derived from the vehicle's inspections."""

    vehicle = models.ForeignKey(Vehicle, on_delete=models.PROTECT, related_name="defects")
    # The most recent fail, which supplies the code, label, remark and photo.
    latest_result = models.OneToOneField(InspectionResult, on_delete=models.PROTECT, related_name="+")
    is_critical = models.BooleanField()
    opened_at = models.DateTimeField()
    closed_at = models.DateTimeField(null=True)
    closing_inspection = models.ForeignKey(
        Inspection, null=True, on_delete=models.PROTECT, related_name="closed_defects"
    )
    is_open = models.GeneratedField(
        expression=models.Q(closed_at__isnull=True), output_field=models.BooleanField(), db_persist=True
    )

    class Meta:
        indexes = [models.Index(fields=["-is_open", "-is_critical", "-opened_at", "id"], name="defect_priority")]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(closed_at__gt=models.F("opened_at")), name="defect_closed_after_opened"
            )
        ]

    def __str__(self) -> str:
        return f"Vehicle {self.vehicle_id} since {self.opened_at}"
