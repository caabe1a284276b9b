from random import Random

from dev.seed.company import Company
from dev.seed.rides.current import seed_current_work
from dev.seed.rides.history import seed_history
from siteway.trips.tasks import learn_travel_speeds

RANDOM_SEED = 2318


def seed_rides(company: Company) -> None:
    """Seed commute requests and trips."""
    random = Random(RANDOM_SEED)
    seed_history(company, random)
    seed_current_work(company, random)
    learn_travel_speeds()
