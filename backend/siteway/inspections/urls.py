from django.urls import path

from siteway.inspections.views import campaigns, defects, inspections, templates, worklist

urlpatterns = [
    path("checklist-templates", templates.TemplateListView.as_view()),
    path("checklist-templates/routine", templates.RoutineTemplateView.as_view()),
    path("checklist-templates/<uuid:template_id>", templates.TemplateDetailView.as_view()),
    path("campaigns", campaigns.CampaignListView.as_view()),
    path("campaigns/counts", campaigns.CampaignCountsView.as_view()),
    path("campaigns/<uuid:campaign_id>", campaigns.CampaignDetailView.as_view()),
    path("campaigns/<uuid:campaign_id>/publish", campaigns.CampaignPublishView.as_view()),
    path("campaigns/<uuid:campaign_id>/discard", campaigns.CampaignDiscardView.as_view()),
    path("campaigns/<uuid:campaign_id>/targets", campaigns.CampaignTargetListView.as_view()),
    path("inspectors", campaigns.InspectorListView.as_view()),
    path("inspection-worklist/vehicles", worklist.VehicleWorklistView.as_view()),
    path("inspection-worklist/campaigns", worklist.CampaignWorklistView.as_view()),
    path("vehicles/<uuid:vehicle_id>/inspection-status", worklist.VehicleInspectionStatusView.as_view()),
    path("vehicles/<uuid:vehicle_id>/checklist", worklist.VehicleChecklistView.as_view()),
    path("inspections", inspections.InspectionListView.as_view()),
    path("inspections/<uuid:inspection_id>", inspections.InspectionDetailView.as_view()),
    path("inspections/<uuid:inspection_id>/photos/<uuid:photo_id>", inspections.InspectionPhotoView.as_view()),
    path("defects", defects.DefectListView.as_view()),
    path("defects/counts", defects.DefectCountsView.as_view()),
    path("defects/<uuid:defect_id>", defects.DefectDetailView.as_view()),
]
