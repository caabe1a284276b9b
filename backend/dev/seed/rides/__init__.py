from dev.seed.company import Company


def seed_rides(company: Company) -> None:
    """Seed commute requests and trips."""
