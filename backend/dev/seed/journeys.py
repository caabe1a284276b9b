from dev.seed.company import Company


def seed_journeys(company: Company) -> None:
    """Seed material journeys."""
