from enum import StrEnum


class Topic(StrEnum):
    """A kind of data. It is both an OpenAPI tag and the cache tag that a socket event invalidates in the app."""

    AUTH = "auth"
    PROFILE = "profile"
    PRIVACY = "privacy"
    USERS = "users"
    HUBS = "hubs"
    LOCATIONS = "locations"
    NOTIFICATIONS = "notifications"
    PHOTOS = "photos"
    VEHICLES = "vehicles"
    AVAILABILITY = "availability"
    REQUESTS = "requests"
    TRIPS = "trips"
    TRACKING = "tracking"
    JOURNEYS = "journeys"
    INSPECTIONS = "inspections"
    CAMPAIGNS = "campaigns"
    CHECKLISTS = "checklists"
    ANALYTICS = "analytics"
    SUGGESTIONS = "suggestions"
    IMPORTS = "imports"
    SYSTEM = "system"
