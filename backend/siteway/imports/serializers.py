from rest_framework import serializers

from siteway.core.serializers import CreateSerializer, InputSerializer, ModelOutputSerializer, OutputSerializer
from siteway.imports.models import ImportJob, ImportKind, ImportOutcome, ImportRow
from siteway.imports.template_files import TemplateFormat


class ImportUploadSerializer(CreateSerializer):
    kind = serializers.ChoiceField(ImportKind.choices)
    file = serializers.FileField()


class ImportConfirmationSerializer(InputSerializer):
    preview_version = serializers.IntegerField(
        min_value=0, max_value=1_000_000, help_text="That of the preview on screen."
    )
    can_skip_refused_rows = serializers.BooleanField(
        default=False, help_text="Save the other rows. Without this, a refused row blocks the import."
    )


class ImportJobQuerySerializer(InputSerializer):
    kind = serializers.ChoiceField(ImportKind.choices, required=False)


class ImportJobSerializer(ModelOutputSerializer[ImportJob]):
    progress_percent = serializers.IntegerField(
        source="progress.percent", help_text="Of the current step, while the status is checking or saving."
    )

    class Meta:
        model = ImportJob
        fields = [
            "id",
            "kind",
            "file_name",
            "created_at",
            "status",
            "progress_percent",
            "error_message",
            "preview_version",
            "ignored_columns",
            "created_count",
            "updated_count",
            "unchanged_count",
            "refused_count",
            "affected_work_count",
        ]


class ImportRowQuerySerializer(InputSerializer):
    outcome = serializers.ChoiceField(ImportOutcome.choices, required=False)


class ImportCellChangeSerializer(OutputSerializer):
    column = serializers.CharField()
    old_value = serializers.CharField()
    new_value = serializers.CharField()


class ImportCellErrorSerializer(OutputSerializer):
    column = serializers.CharField(allow_null=True, help_text="Null for an error on the whole row.")
    value = serializers.CharField()
    message = serializers.CharField()


class ImportRowSerializer(ModelOutputSerializer[ImportRow]):
    cell_changes = ImportCellChangeSerializer(many=True, help_text="Only for an updated record.")
    cell_errors = ImportCellErrorSerializer(many=True)

    class Meta:
        model = ImportRow
        fields = ["row_number", "outcome", "label", "summary", "cell_changes", "cell_errors", "affected_work_count"]


class ImportGuideQuerySerializer(InputSerializer):
    kind = serializers.ChoiceField(ImportKind.choices)


class ImportTemplateQuerySerializer(ImportGuideQuerySerializer):
    file_format = serializers.ChoiceField(TemplateFormat.choices, default=TemplateFormat.XLSX.value)


class ImportColumnSerializer(OutputSerializer):
    header = serializers.CharField()
    is_required = serializers.BooleanField(help_text="For a new record.")
    example = serializers.CharField()
    description = serializers.CharField()


class ImportGuideSerializer(OutputSerializer):
    columns = ImportColumnSerializer(many=True, help_text="Rows are matched by the first.")
    max_file_bytes = serializers.IntegerField()
    max_row_count = serializers.IntegerField()
