from rest_framework import serializers

from siteway.analytics.constants import DEFAULT_DAY_COUNT, MAX_DAY_COUNT
from siteway.analytics.periods import BucketSize
from siteway.core.serializers import BoundedDateField, InputSerializer, OutputSerializer


class AnalyticsQuerySerializer(InputSerializer):
    hub_id = serializers.UUIDField(required=False, help_text="Defaults to all hubs.")
    start_date = BoundedDateField(required=False)
    end_date = BoundedDateField(required=False, help_text="Inclusive. Defaults to today in the company's time zone.")
    day_count = serializers.IntegerField(
        min_value=1,
        max_value=MAX_DAY_COUNT,
        default=DEFAULT_DAY_COUNT,
        help_text="The length of the range when start_date is omitted.",
    )


class PeriodSerializer(OutputSerializer):
    start_date = serializers.DateField(source="period.start_date")
    end_date = serializers.DateField(source="period.end_date", help_text="Inclusive.")


class AnalyticsFiguresSerializer(PeriodSerializer):
    """The measures of one period. Null means no data. Defects and campaigns are as they stood at its end."""

    request_count = serializers.IntegerField(help_text="By pickup date, in any status.")
    requests_per_day = serializers.FloatField()
    pickup_count = serializers.IntegerField(help_text="Requests whose pickup stop the vehicle reached.")
    on_time_pickup_count = serializers.IntegerField()
    on_time_pickup_percent = serializers.FloatField(allow_null=True)
    unserved_request_count = serializers.IntegerField(help_text="Never served, and so not part of pickup_count.")
    scored_trip_count = serializers.IntegerField()
    average_trip_score = serializers.FloatField(allow_null=True)
    open_defect_count = serializers.IntegerField(allow_null=True, help_text="Null for a period in the future.")
    critical_defect_count = serializers.IntegerField(allow_null=True, help_text="Part of open_defect_count.")
    active_campaign_count = serializers.IntegerField()
    campaign_target_count = serializers.IntegerField()
    campaign_inspected_count = serializers.IntegerField()
    campaign_completion_percent = serializers.FloatField(allow_null=True)


class AnalyticsChangesSerializer(OutputSerializer):
    """Each value of totals minus that of previous_totals. Null if either has no data."""

    requests_per_day = serializers.FloatField()
    on_time_pickup_percent = serializers.FloatField(allow_null=True, help_text="In percentage points.")
    average_trip_score = serializers.FloatField(allow_null=True)
    open_defect_count = serializers.IntegerField(allow_null=True)


class AnalyticsCampaignSerializer(PeriodSerializer):
    """A campaign that ran during the range, as it stood at the end of the range."""

    id = serializers.UUIDField()
    title = serializers.CharField()
    is_active = serializers.BooleanField()
    target_count = serializers.IntegerField()
    inspected_count = serializers.IntegerField()
    completion_percent = serializers.FloatField()


class AnalyticsReportSerializer(OutputSerializer):
    hub_name = serializers.CharField(allow_null=True, help_text="Null for all hubs.")
    totals = AnalyticsFiguresSerializer()
    previous_totals = AnalyticsFiguresSerializer(help_text="The same number of days, directly before the range.")
    changes = AnalyticsChangesSerializer()
    bucket_size = serializers.ChoiceField(BucketSize.choices)
    series = AnalyticsFiguresSerializer(many=True, help_text="One item for each bucket, oldest first, with no gaps.")
    campaigns = AnalyticsCampaignSerializer(many=True, source="totals.campaigns")
