from dev.seed.company import Company


def seed_inspections(company: Company) -> None:
    """Seed inspections, defects and campaigns."""
