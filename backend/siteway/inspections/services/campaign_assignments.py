"""The inspectors and the target vehicles of a campaign."""

from uuid import UUID

from siteway.accounts.models import User
from siteway.core.errors import RuleViolationError
from siteway.fleet.models import Vehicle
from siteway.inspections.models import Campaign, CampaignTarget
from siteway.inspections.selectors.campaigns import list_inspectors


def get_inspector_ids(campaign: Campaign) -> set[UUID]:
    """Return the assigned users who are still active inspectors."""
    return set(list_inspectors().filter(assigned_campaigns=campaign).values_list("id", flat=True))


def validate_has_inspector(inspector_ids: set[UUID]) -> None:
    if not inspector_ids:
        raise RuleViolationError("inspectors_required", "Choose at least one active inspector.", field="inspector_ids")


def set_inspectors(campaign: Campaign, inspector_ids: set[UUID]) -> None:
    """Validate only the added ids, so that a user who was deactivated since does not block other edits."""
    added_ids = inspector_ids - set(campaign.inspectors.values_list("id", flat=True))
    if list_inspectors().filter(id__in=added_ids).count() != len(added_ids):
        raise RuleViolationError(
            "inspector_unavailable", "One of these people is not an active inspector.", field="inspector_ids"
        )
    campaign.inspectors.set(User.objects.filter(id__in=inspector_ids))


def set_targets(campaign: Campaign, vehicle_ids: set[UUID]) -> None:
    added_ids = vehicle_ids - set(campaign.targets.values_list("vehicle_id", flat=True))
    if Vehicle.objects.filter(id__in=added_ids, is_active=True).count() != len(added_ids):
        raise RuleViolationError(
            "vehicle_unavailable", "One of these vehicles is no longer in the fleet.", field="vehicle_ids"
        )
    campaign.targets.exclude(vehicle_id__in=vehicle_ids).delete()
    CampaignTarget.objects.bulk_create(
        CampaignTarget(campaign=campaign, vehicle_id=vehicle_id) for vehicle_id in added_ids
    )


def finalize_targets(campaign: Campaign) -> None:
    """Set the targets to those of the draft's vehicles that are active now."""
    vehicles = Vehicle.objects.filter(is_active=True)
    if not campaign.is_for_all_vehicles:
        vehicles = vehicles.filter(campaign_targets__campaign=campaign)
    vehicle_ids = set(vehicles.values_list("id", flat=True))
    if not vehicle_ids:
        raise RuleViolationError("vehicles_required", "Choose at least one vehicle of the fleet.", field="vehicle_ids")
    set_targets(campaign, vehicle_ids)
