from drf_spectacular.plumbing import get_lib_doc_excludes

from siteway.core import serializers


def list_undocumented_base_classes() -> list[type]:
    """List the classes whose docstrings subclasses do not inherit in the OpenAPI file."""
    return [
        *get_lib_doc_excludes(),  # type: ignore[no-untyped-call]
        serializers.InputSerializer,
        serializers.CreateSerializer,
        serializers.OutputSerializer,
        serializers.ModelOutputSerializer,
    ]
