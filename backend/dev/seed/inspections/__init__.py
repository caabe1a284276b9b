from dev.seed.company import Company
from dev.seed.inspections.campaigns import seed_active_campaign, seed_draft_campaign, seed_ended_campaign
from dev.seed.inspections.routine import seed_routine_inspections
from siteway.inspections.services.vehicle_state import update_vehicle_state


def seed_inspections(company: Company) -> None:
    """Seed inspections, defects and campaigns."""
    seed_routine_inspections(company)
    seed_ended_campaign(company)
    seed_active_campaign(company)
    seed_draft_campaign(company)
    for vehicle in company.vehicle_by_plate.values():
        update_vehicle_state(vehicle)
