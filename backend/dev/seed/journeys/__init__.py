from dev.seed.company import Company
from dev.seed.journeys.current import seed_current_journeys
from dev.seed.journeys.history import seed_journey_history


def seed_journeys(company: Company) -> None:
    seed_journey_history(company)
    seed_current_journeys(company)
