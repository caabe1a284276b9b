from rest_framework import serializers

from siteway.core.serializers import BoundedDateTimeField, InputSerializer, OutputSerializer
from siteway.trips.serializers.planning import ReasonSerializer
from siteway.trips.serializers.trips import TripSerializer
from siteway.trips.services.outcomes import DriverOutcome


class DriverActionSerializer(InputSerializer):
    occurred_at = BoundedDateTimeField(required=False, help_text="Defaults to the time of receipt.")


class OutcomeReportSerializer(DriverActionSerializer):
    outcome = serializers.ChoiceField(DriverOutcome.choices)


class TripCloseSerializer(DriverActionSerializer, ReasonSerializer):
    pass


class TodayTripsSerializer(OutputSerializer):
    trips = TripSerializer(many=True, help_text="By planned start. Includes the trips that closed today.")


class DailyScoreSerializer(OutputSerializer):
    date = serializers.DateField()
    average_score = serializers.IntegerField()
    trip_count = serializers.IntegerField()


class ScoreSummarySerializer(OutputSerializer):
    """Covers the 30 days that end today."""

    start_date = serializers.DateField()
    end_date = serializers.DateField()
    trip_count = serializers.IntegerField()
    average_score = serializers.IntegerField(allow_null=True)
    average_score_change = serializers.IntegerField(allow_null=True, help_text="Against the preceding 30 days.")
    series = DailyScoreSerializer(many=True, help_text="Only the days with a closed trip.")
