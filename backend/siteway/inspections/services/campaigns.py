from datetime import date
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from siteway.accounts.models import User
from siteway.core.errors import RuleViolationError
from siteway.core.saving import assign_fields
from siteway.inspections import messages
from siteway.inspections.models import Campaign, CampaignStatus, ChecklistTemplate
from siteway.inspections.selectors.campaigns import get_chosen_vehicle_ids
from siteway.inspections.services import events
from siteway.inspections.services.campaign_assignments import (
    finalize_targets,
    get_inspector_ids,
    set_inspectors,
    set_targets,
    validate_has_inspector,
)

FIELDS_FIXED_AT_PUBLICATION = ["owner_department", "start_date", "end_date", "template_id"]


@transaction.atomic
def create_campaign(
    *,
    record_id: UUID,
    owner: User,
    title: str,
    focus: str,
    owner_department: str,
    start_date: date,
    end_date: date,
    template_id: UUID,
    inspector_ids: list[UUID],
    vehicle_ids: list[UUID] | None,
) -> None:
    """Create a draft. `vehicle_ids` is None for all vehicles."""
    campaign = Campaign(
        id=record_id,
        owner=owner,
        title=title,
        focus=focus,
        owner_department=owner_department,
        start_date=start_date,
        end_date=end_date,
        template_id=template_id,
        is_for_all_vehicles=vehicle_ids is None,
    )
    validate_dates(campaign)
    validate_template_is_active(template_id)
    campaign.save()
    set_inspectors(campaign, set(inspector_ids))
    set_targets(campaign, set(vehicle_ids or []))
    events.publish_draft_change()


@transaction.atomic
def update_campaign(*, campaign_id: UUID, changes: dict[str, Any]) -> None:
    campaign = lock_campaign(campaign_id)
    if campaign.status == CampaignStatus.DRAFT:
        update_draft(campaign, changes)
    else:
        update_published_campaign(campaign, changes)


def update_draft(campaign: Campaign, changes: dict[str, Any]) -> None:
    if "template_id" in changes:
        validate_template_is_active(changes["template_id"])
    if "vehicle_ids" in changes:
        campaign.is_for_all_vehicles = changes["vehicle_ids"] is None
        set_targets(campaign, set(changes["vehicle_ids"] or []))
    save_changes(campaign, changes)
    events.publish_draft_change()


def update_published_campaign(campaign: Campaign, changes: dict[str, Any]) -> None:
    if has_window_ended(campaign):
        raise RuleViolationError("campaign_ended", "This campaign has ended, so it can no longer be changed.")
    if field := find_changed_fixed_field(campaign, changes):
        message = "After publication, only the title, focus and inspectors can change."
        raise RuleViolationError("campaign_published", message, field=field)
    previous_inspector_ids = get_inspector_ids(campaign)
    save_changes(campaign, changes)
    inspector_ids = get_inspector_ids(campaign)
    validate_has_inspector(inspector_ids)
    messages.notify_assigned_inspectors(campaign, inspector_ids - previous_inspector_ids)
    events.publish_campaign_change(inspector_ids | previous_inspector_ids)


def find_changed_fixed_field(campaign: Campaign, changes: dict[str, Any]) -> str | None:
    """Ignore a field that repeats its stored value, because the editor sends its whole form."""
    for field in FIELDS_FIXED_AT_PUBLICATION:
        if field in changes and changes[field] != getattr(campaign, field):
            return field
    if "vehicle_ids" in changes:
        vehicle_ids = None if changes["vehicle_ids"] is None else sorted(changes["vehicle_ids"])
        if vehicle_ids != get_chosen_vehicle_ids(campaign):
            return "vehicle_ids"
    return None


def save_changes(campaign: Campaign, changes: dict[str, Any]) -> None:
    field_names = changes.keys() - {"inspector_ids", "vehicle_ids"}
    assign_fields(campaign, {name: changes[name] for name in field_names})
    validate_dates(campaign)
    campaign.save()
    if "inspector_ids" in changes:
        set_inspectors(campaign, set(changes["inspector_ids"]))


@transaction.atomic
def publish_campaign(*, campaign_id: UUID) -> None:
    campaign = lock_campaign(campaign_id)
    if campaign.status != CampaignStatus.DRAFT:
        return
    validate_template_is_active(campaign.template_id)
    inspector_ids = get_inspector_ids(campaign)
    validate_has_inspector(inspector_ids)
    finalize_targets(campaign)
    campaign.status = CampaignStatus.ENDED if has_window_ended(campaign) else CampaignStatus.ACTIVE
    campaign.save(update_fields=["status"])
    if campaign.status == CampaignStatus.ACTIVE:
        messages.notify_assigned_inspectors(campaign, inspector_ids)
    events.publish_campaign_change(inspector_ids)


@transaction.atomic
def discard_campaign(*, campaign_id: UUID) -> None:
    campaign = get_object_or_404(Campaign.objects.select_for_update(no_key=True), id=campaign_id)
    if campaign.status != CampaignStatus.DRAFT:
        raise RuleViolationError("campaign_published", "This campaign is published, so it cannot be discarded.")
    campaign.is_discarded = True
    campaign.save(update_fields=["is_discarded"])
    events.publish_draft_change()


@transaction.atomic
def end_expired_campaigns() -> None:
    expired_campaigns = Campaign.objects.filter(status=CampaignStatus.ACTIVE, end_date__lt=timezone.localdate())
    for campaign in expired_campaigns.select_for_update(no_key=True).order_by("id"):
        campaign.status = CampaignStatus.ENDED
        campaign.save(update_fields=["status"])
        messages.notify_campaign_ended(campaign)
        events.publish_campaign_change(get_inspector_ids(campaign))


def lock_campaign(campaign_id: UUID) -> Campaign:
    return get_object_or_404(Campaign.objects.select_for_update(no_key=True), id=campaign_id, is_discarded=False)


def has_window_ended(campaign: Campaign) -> bool:
    return campaign.end_date < timezone.localdate()


def validate_dates(campaign: Campaign) -> None:
    if campaign.end_date < campaign.start_date:
        raise RuleViolationError("end_before_start", "The end date cannot be before the start date.", field="end_date")


def validate_template_is_active(template_id: UUID) -> None:
    if not ChecklistTemplate.objects.filter(id=template_id, is_active=True).exists():
        raise RuleViolationError(
            "template_unavailable", "This checklist is not in use. Choose another.", field="template_id"
        )
