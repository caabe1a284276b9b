from typing import Any
from uuid import UUID

from django.db.models import Case, Count, F, Func, IntegerField, OuterRef, Prefetch, Q, QuerySet, Subquery, Value, When
from django.shortcuts import get_object_or_404
from django.utils import timezone

from siteway.accounts.models import User
from siteway.core.errors import RuleViolationError
from siteway.core.roles import Role
from siteway.fleet.models import Vehicle
from siteway.fleet.selectors import list_vehicles
from siteway.inspections.models import Campaign, CampaignStatus, CampaignTarget
from siteway.inspections.selectors.defects import list_defects
from siteway.inspections.selectors.inspections import list_inspections


def select_assigned_campaigns(inspector: User) -> Q:
    return Q(inspectors=inspector) & ~Q(status=CampaignStatus.DRAFT)


def list_visible_campaigns(user: User) -> QuerySet[Campaign]:
    """Annotates `current_status`, which is "ended" after the end date even if the scheduled job has not run."""
    scope = Q(is_discarded=False) if user.has_role(Role.CAMPAIGN_OWNER) else select_assigned_campaigns(user)
    current_status = Case(
        When(status=CampaignStatus.ACTIVE, end_date__lt=timezone.localdate(), then=Value(CampaignStatus.ENDED)),
        default=F("status"),
    )
    return Campaign.objects.filter(scope).annotate(current_status=current_status)


def build_row_count(queryset: QuerySet[Any]) -> Subquery:
    """Count in a subquery, which PostgreSQL evaluates only for the campaigns of one page."""
    return Subquery(queryset.values(row_count=Func(Value(1), function="COUNT", output_field=IntegerField())))


def list_campaigns(*, user: User, search: str = "", status: str | None = None) -> QuerySet[Campaign]:
    """List active campaigns, then drafts, then ended campaigns, with their coverage."""
    campaigns = list_visible_campaigns(user).filter(title__icontains=search)
    if status:
        campaigns = campaigns.filter(Q(current_status=status))
    targets = CampaignTarget.objects.filter(campaign=OuterRef("id"))
    active_vehicle_count = build_row_count(Vehicle.objects.filter(is_active=True))
    return (
        campaigns.select_related("template", "owner")
        .annotate(
            target_count=Case(
                When(status=CampaignStatus.DRAFT, is_for_all_vehicles=True, then=active_vehicle_count),
                default=build_row_count(targets),
            ),
            inspected_count=build_row_count(targets.filter(inspected_at__isnull=False)),
            rank=Case(
                When(current_status=CampaignStatus.ACTIVE, then=0),
                When(current_status=CampaignStatus.DRAFT, then=1),
                default=2,
            ),
        )
        .order_by("rank", "-end_date", "id")
    )


def get_campaign(campaign_id: UUID, *, user: User) -> Campaign:
    inspectors = User.objects.select_related("hub").order_by("name", "id")
    campaigns = list_campaigns(user=user).prefetch_related(Prefetch("inspectors", inspectors))
    return get_object_or_404(campaigns, id=campaign_id)


def count_campaigns(user: User) -> dict[str, int]:
    return list_visible_campaigns(user).aggregate(
        active_count=Count("id", filter=Q(current_status=CampaignStatus.ACTIVE)),
        draft_count=Count("id", filter=Q(current_status=CampaignStatus.DRAFT)),
        ended_count=Count("id", filter=Q(current_status=CampaignStatus.ENDED)),
    )


def get_campaign_findings(campaign: Campaign) -> dict[str, Any]:
    """Return the defects that the campaign's inspections reported, and its targets that are out of service now."""
    defect_counts = list_defects(campaign_id=campaign.id).aggregate(
        defect_count=Count("id"), open_defect_count=Count("id", filter=Q(is_open=True))
    )
    vehicles = list_vehicles().filter(campaign_targets__campaign=campaign, is_out_of_service=True)
    return {**defect_counts, "out_of_service_vehicles": vehicles}


def get_chosen_vehicle_ids(campaign: Campaign) -> list[UUID] | None:
    """Return the sorted ids, or None for a campaign on all vehicles."""
    return None if campaign.is_for_all_vehicles else sorted(campaign.targets.values_list("vehicle_id", flat=True))


def list_campaign_targets(
    *, campaign: Campaign, search: str = "", is_inspected: bool | None = None
) -> QuerySet[CampaignTarget]:
    targets = campaign.targets.select_related("vehicle__hub")
    if search:
        targets = targets.filter(vehicle__in=list_vehicles(search=search).values("id"))
    if is_inspected is not None:
        targets = targets.filter(inspected_at__isnull=not is_inspected)
    latest_inspection = list_inspections(campaign_id=campaign.id).filter(vehicle=OuterRef("vehicle_id"))[:1]
    return targets.annotate(
        plate=F("vehicle__plate"),
        inspection_id=Subquery(latest_inspection.values("id")),
        defect_count=Subquery(latest_inspection.values("defect_count")),
    ).order_by("plate")


def get_assigned_campaign(campaign_id: UUID, *, inspector: User, vehicle: Vehicle) -> Campaign:
    """Resolve an id from a request to a published campaign of `inspector` that targets `vehicle`."""
    campaign = Campaign.objects.filter(select_assigned_campaigns(inspector), id=campaign_id).first()
    if campaign is None:
        raise RuleViolationError("campaign_unavailable", "You are not assigned to this campaign.", field="campaign_id")
    if not campaign.targets.filter(vehicle=vehicle).exists():
        raise RuleViolationError(
            "vehicle_not_in_campaign", f"{vehicle.plate} is not part of {campaign.title}.", field="campaign_id"
        )
    return campaign


def list_inspectors(*, search: str = "") -> QuerySet[User]:
    inspectors = User.objects.filter(roles__contains=[Role.INSPECTOR], is_active=True, name__icontains=search)
    return inspectors.select_related("hub").order_by("name", "id")
