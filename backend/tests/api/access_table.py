"""Who may call each route. It states the product's access rules independently of the views' declarations."""

from siteway.core.roles import Role

REQUESTOR = {Role.REQUESTOR}
PLANNER = {Role.PLANNER}
DRIVER = {Role.DRIVER}
CLERK = {Role.CLERK}
INSPECTOR = {Role.INSPECTOR}
CAMPAIGN_OWNER = {Role.CAMPAIGN_OWNER}
MANAGER = {Role.MANAGER}
ADMINISTRATOR = {Role.ADMINISTRATOR}

# The pseudo-role of a caller without a token.
ANONYMOUS = "anonymous"
AUTHENTICATED = set(Role)
PUBLIC = {*AUTHENTICATED, ANONYMOUS}

ROLES_BY_ROUTE = {
    "GET /health": PUBLIC,
    "POST /auth/login": PUBLIC,
    "POST /auth/refresh": PUBLIC,
    "POST /auth/logout": PUBLIC,
    "POST /auth/password-code": PUBLIC,
    "POST /auth/password": PUBLIC,
    # The caller's own account
    "GET /me": AUTHENTICATED,
    "POST /me/password": AUTHENTICATED,
    "GET /privacy/notice": AUTHENTICATED,
    "POST /privacy/ack": AUTHENTICATED,
    "GET /notifications": AUTHENTICATED,
    "GET /notifications/summary": AUTHENTICATED,
    "POST /notifications/read": AUTHENTICATED,
    "POST /push/registrations": AUTHENTICATED,
    # The options of pickers and filters
    "GET /hubs": AUTHENTICATED,
    "GET /locations": AUTHENTICATED,
    "GET /vehicles": PLANNER | INSPECTOR | CAMPAIGN_OWNER | ADMINISTRATOR,
    "GET /vehicles/{vehicle_id}": PLANNER | INSPECTOR | CAMPAIGN_OWNER | ADMINISTRATOR,
    "GET /availability/vehicles": PLANNER,
    "GET /availability/drivers": PLANNER,
    "GET /inspectors": CAMPAIGN_OWNER,
    # Commute requests
    "GET /requests": REQUESTOR | PLANNER,
    "POST /requests": REQUESTOR,
    "GET /requests/open": REQUESTOR,
    "GET /requests/queue-summary": PLANNER,
    "GET /requests/{request_id}": REQUESTOR | PLANNER,
    "POST /requests/{request_id}/cancel": REQUESTOR | PLANNER,
    # Trips
    "GET /trips": PLANNER,
    "POST /trips": PLANNER,
    "POST /trips/proposal": PLANNER,
    "GET /trips/board": PLANNER,
    "GET /trips/today": DRIVER,
    "GET /trips/scores": DRIVER,
    "GET /trips/scores/summary": DRIVER,
    "GET /drivers/{driver_id}/score": PLANNER,
    "GET /trips/{trip_id}": PLANNER | DRIVER,
    "PUT /trips/{trip_id}": PLANNER,
    "POST /trips/{trip_id}/reassign": PLANNER,
    "POST /trips/{trip_id}/cancel": PLANNER,
    "POST /trips/{trip_id}/start": DRIVER,
    "POST /trips/{trip_id}/stops/{sequence}/arrive": DRIVER,
    "POST /trips/{trip_id}/passengers/{request_id}/outcome": DRIVER,
    "POST /trips/{trip_id}/positions": DRIVER,
    "POST /trips/{trip_id}/close": PLANNER | DRIVER,
    "GET /trips/{trip_id}/live": REQUESTOR | PLANNER | DRIVER,
    "POST /suggestion-runs": PLANNER,
    "GET /suggestion-runs/{run_id}": PLANNER,
    "POST /suggestion-runs/{run_id}/trips": PLANNER,
    # Journeys
    "GET /journeys": PLANNER,
    "POST /journeys": PLANNER,
    "GET /journeys/counts": PLANNER,
    "GET /journeys/assigned": DRIVER | CLERK,
    "GET /journeys/{journey_id}": PLANNER | DRIVER | CLERK,
    "PUT /journeys/{journey_id}": PLANNER,
    "DELETE /journeys/{journey_id}": PLANNER,
    "POST /journeys/{journey_id}/send": PLANNER,
    "POST /journeys/{journey_id}/reassign": PLANNER,
    "POST /journeys/{journey_id}/cancel": PLANNER,
    "POST /journeys/{journey_id}/review": PLANNER,
    "POST /segments/{segment_id}/events": DRIVER | CLERK,
    "POST /segments/{segment_id}/corrections": PLANNER,
    "GET /segment-events/{event_id}/photo": PLANNER | DRIVER | CLERK,
    "PUT /segment-events/{event_id}/photo": DRIVER | CLERK,
    "POST /photos": DRIVER | CLERK | INSPECTOR,
    # Inspections
    "GET /inspection-worklist/vehicles": INSPECTOR,
    "GET /inspection-worklist/campaigns": INSPECTOR,
    "GET /vehicles/{vehicle_id}/checklist": INSPECTOR,
    "GET /vehicles/{vehicle_id}/inspection-status": INSPECTOR | CAMPAIGN_OWNER,
    "GET /inspections": INSPECTOR | CAMPAIGN_OWNER,
    "POST /inspections": INSPECTOR,
    "GET /inspections/{inspection_id}": INSPECTOR | CAMPAIGN_OWNER,
    "GET /inspections/{inspection_id}/photos/{photo_id}": INSPECTOR | CAMPAIGN_OWNER,
    "GET /defects": INSPECTOR | CAMPAIGN_OWNER,
    "GET /defects/counts": INSPECTOR | CAMPAIGN_OWNER,
    "GET /defects/{defect_id}": INSPECTOR | CAMPAIGN_OWNER,
    # Campaigns and templates
    "GET /campaigns": INSPECTOR | CAMPAIGN_OWNER,
    "POST /campaigns": CAMPAIGN_OWNER,
    "GET /campaigns/counts": CAMPAIGN_OWNER,
    "GET /campaigns/{campaign_id}": INSPECTOR | CAMPAIGN_OWNER,
    "PATCH /campaigns/{campaign_id}": CAMPAIGN_OWNER,
    "POST /campaigns/{campaign_id}/publish": CAMPAIGN_OWNER,
    "POST /campaigns/{campaign_id}/discard": CAMPAIGN_OWNER,
    "GET /campaigns/{campaign_id}/targets": INSPECTOR | CAMPAIGN_OWNER,
    "GET /checklist-templates": CAMPAIGN_OWNER,
    "POST /checklist-templates": CAMPAIGN_OWNER,
    "GET /checklist-templates/routine": INSPECTOR | CAMPAIGN_OWNER,
    "GET /checklist-templates/{template_id}": CAMPAIGN_OWNER,
    "PUT /checklist-templates/{template_id}": CAMPAIGN_OWNER,
    # Analytics
    "GET /analytics": MANAGER | PLANNER | CAMPAIGN_OWNER,
    "GET /analytics/export": MANAGER | PLANNER | CAMPAIGN_OWNER,
    # Administration
    "GET /setup/summary": ADMINISTRATOR,
    "GET /users": ADMINISTRATOR,
    "POST /users": ADMINISTRATOR,
    "GET /users/summary": ADMINISTRATOR,
    "GET /users/{user_id}": ADMINISTRATOR,
    "PATCH /users/{user_id}": ADMINISTRATOR,
    "POST /users/{user_id}/invitation": ADMINISTRATOR,
    "GET /users/{user_id}/planned-work": ADMINISTRATOR,
    "POST /hubs": ADMINISTRATOR,
    "GET /hubs/{hub_id}": ADMINISTRATOR,
    "PATCH /hubs/{hub_id}": ADMINISTRATOR,
    "POST /locations": ADMINISTRATOR,
    "GET /locations/{location_id}": ADMINISTRATOR,
    "PATCH /locations/{location_id}": ADMINISTRATOR,
    "GET /locations/{location_id}/planned-work": ADMINISTRATOR,
    "POST /vehicles": ADMINISTRATOR,
    "PATCH /vehicles/{vehicle_id}": ADMINISTRATOR,
    "GET /vehicles/{vehicle_id}/planned-work": ADMINISTRATOR,
    "POST /privacy/notices": ADMINISTRATOR,
    "GET /imports": ADMINISTRATOR,
    "POST /imports": ADMINISTRATOR,
    "GET /imports/guide": ADMINISTRATOR,
    "GET /imports/template": ADMINISTRATOR,
    "GET /imports/{job_id}": ADMINISTRATOR,
    "GET /imports/{job_id}/rows": ADMINISTRATOR,
    "POST /imports/{job_id}/confirm": ADMINISTRATOR,
}
