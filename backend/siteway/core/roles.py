from django.db.models import TextChoices


class Role(TextChoices):
    REQUESTOR = "requestor", "Employee"
    PLANNER = "planner", "Logistics planner"
    DRIVER = "driver", "Driver"
    CLERK = "clerk", "Loading clerk"
    INSPECTOR = "inspector", "Vehicle inspector"
    CAMPAIGN_OWNER = "campaign_owner", "Campaign owner"
    MANAGER = "manager", "Manager"
    ADMINISTRATOR = "administrator", "Administrator"


ALL_ROLES = list(Role)
