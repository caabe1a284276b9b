from django.db.models import TextChoices
from django.utils.functional import SimpleLazyObject


def collect_enums() -> dict[str, type[TextChoices]]:
    return {enum.__name__: enum for enum in TextChoices.__subclasses__() if enum.__module__.startswith("siteway.")}


# Names each OpenAPI enum after its TextChoices class. Lazy, because settings load before the apps.
ENUM_NAME_OVERRIDES = SimpleLazyObject(collect_enums)
