import { baseApi as api } from "./base-api";
export const addTagTypes = [
  "analytics",
  "auth",
  "availability",
  "campaigns",
  "inspections",
  "vehicles",
  "checklists",
  "trips",
  "system",
  "hubs",
  "locations",
  "users",
  "imports",
  "journeys",
  "photos",
  "profile",
  "notifications",
  "privacy",
  "requests",
  "tracking",
  "suggestions",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getAnalytics: build.query<GetAnalyticsApiResponse, GetAnalyticsApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/analytics`,
          params: {
            day_count: queryArg.dayCount,
            end_date: queryArg.endDate,
            hub_id: queryArg.hubId,
            start_date: queryArg.startDate,
          },
        }),
        providesTags: ["analytics"],
      }),
      exportAnalytics: build.query<ExportAnalyticsApiResponse, ExportAnalyticsApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/analytics/export`,
          params: {
            day_count: queryArg.dayCount,
            end_date: queryArg.endDate,
            hub_id: queryArg.hubId,
            start_date: queryArg.startDate,
          },
        }),
        providesTags: ["analytics"],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({ url: `/api/v1/auth/login`, method: "POST", body: queryArg.signInRequest }),
        invalidatesTags: ["auth"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: (queryArg) => ({ url: `/api/v1/auth/logout`, method: "POST", body: queryArg.refreshTokenRequest }),
        invalidatesTags: ["auth"],
      }),
      setPasswordWithCode: build.mutation<SetPasswordWithCodeApiResponse, SetPasswordWithCodeApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/auth/password`,
          method: "POST",
          body: queryArg.passwordCodeRedemptionRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      requestPasswordCode: build.mutation<RequestPasswordCodeApiResponse, RequestPasswordCodeApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/auth/password-code`,
          method: "POST",
          body: queryArg.passwordCodeRecipientRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      refreshAccessToken: build.mutation<RefreshAccessTokenApiResponse, RefreshAccessTokenApiArg>({
        query: (queryArg) => ({ url: `/api/v1/auth/refresh`, method: "POST", body: queryArg.refreshTokenRequest }),
        invalidatesTags: ["auth"],
      }),
      listDriverOptions: build.query<ListDriverOptionsApiResponse, ListDriverOptionsApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/availability/drivers`,
          params: {
            cursor: queryArg.cursor,
            ends_at: queryArg.endsAt,
            excluded_id: queryArg.excludedId,
            option_id: queryArg.optionId,
            page_size: queryArg.pageSize,
            search: queryArg.search,
            starts_at: queryArg.startsAt,
          },
        }),
        providesTags: ["availability"],
      }),
      listVehicleOptions: build.query<ListVehicleOptionsApiResponse, ListVehicleOptionsApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/availability/vehicles`,
          params: {
            cursor: queryArg.cursor,
            ends_at: queryArg.endsAt,
            excluded_id: queryArg.excludedId,
            option_id: queryArg.optionId,
            page_size: queryArg.pageSize,
            passenger_count: queryArg.passengerCount,
            search: queryArg.search,
            starts_at: queryArg.startsAt,
            weight_kg: queryArg.weightKg,
          },
        }),
        providesTags: ["availability"],
      }),
      listCampaigns: build.query<ListCampaignsApiResponse, ListCampaignsApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/campaigns`,
          params: {
            cursor: queryArg.cursor,
            page_size: queryArg.pageSize,
            search: queryArg.search,
            status: queryArg.status,
          },
        }),
        providesTags: ["campaigns"],
      }),
      createCampaign: build.mutation<CreateCampaignApiResponse, CreateCampaignApiArg>({
        query: (queryArg) => ({ url: `/api/v1/campaigns`, method: "POST", body: queryArg.campaignCreateRequest }),
        invalidatesTags: ["campaigns"],
      }),
      getCampaign: build.query<GetCampaignApiResponse, GetCampaignApiArg>({
        query: (queryArg) => ({ url: `/api/v1/campaigns/${encodeURIComponent(String(queryArg.campaignId))}` }),
        providesTags: ["campaigns"],
      }),
      updateCampaign: build.mutation<UpdateCampaignApiResponse, UpdateCampaignApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/campaigns/${encodeURIComponent(String(queryArg.campaignId))}`,
          method: "PATCH",
          body: queryArg.patchedCampaignFieldsRequest,
        }),
        invalidatesTags: ["campaigns", "inspections", "analytics"],
      }),
      discardCampaign: build.mutation<DiscardCampaignApiResponse, DiscardCampaignApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/campaigns/${encodeURIComponent(String(queryArg.campaignId))}/discard`,
          method: "POST",
        }),
        invalidatesTags: ["campaigns"],
      }),
      publishCampaign: build.mutation<PublishCampaignApiResponse, PublishCampaignApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/campaigns/${encodeURIComponent(String(queryArg.campaignId))}/publish`,
          method: "POST",
        }),
        invalidatesTags: ["campaigns", "analytics"],
      }),
      listCampaignTargets: build.query<ListCampaignTargetsApiResponse, ListCampaignTargetsApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/campaigns/${encodeURIComponent(String(queryArg.campaignId))}/targets`,
          params: {
            cursor: queryArg.cursor,
            is_inspected: queryArg.isInspected,
            page_size: queryArg.pageSize,
            search: queryArg.search,
          },
        }),
        providesTags: ["campaigns", "vehicles"],
      }),
      getCampaignCounts: build.query<GetCampaignCountsApiResponse, GetCampaignCountsApiArg>({
        query: () => ({ url: `/api/v1/campaigns/counts` }),
        providesTags: ["campaigns"],
      }),
      listChecklistTemplates: build.query<ListChecklistTemplatesApiResponse, ListChecklistTemplatesApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/checklist-templates`,
          params: {
            cursor: queryArg.cursor,
            is_active: queryArg.isActive,
            page_size: queryArg.pageSize,
            search: queryArg.search,
          },
        }),
        providesTags: ["checklists"],
      }),
      createChecklistTemplate: build.mutation<CreateChecklistTemplateApiResponse, CreateChecklistTemplateApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/checklist-templates`,
          method: "POST",
          body: queryArg.checklistTemplateCreateRequest,
        }),
        invalidatesTags: ["checklists"],
      }),
      getChecklistTemplate: build.query<GetChecklistTemplateApiResponse, GetChecklistTemplateApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/checklist-templates/${encodeURIComponent(String(queryArg.templateId))}`,
        }),
        providesTags: ["checklists"],
      }),
      updateChecklistTemplate: build.mutation<UpdateChecklistTemplateApiResponse, UpdateChecklistTemplateApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/checklist-templates/${encodeURIComponent(String(queryArg.templateId))}`,
          method: "PUT",
          body: queryArg.checklistTemplateUpdateRequest,
        }),
        invalidatesTags: ["checklists", "campaigns", "inspections"],
      }),
      getRoutineTemplate: build.query<GetRoutineTemplateApiResponse, GetRoutineTemplateApiArg>({
        query: () => ({ url: `/api/v1/checklist-templates/routine` }),
        providesTags: ["checklists"],
      }),
      listDefects: build.query<ListDefectsApiResponse, ListDefectsApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/defects`,
          params: {
            campaign_id: queryArg.campaignId,
            cursor: queryArg.cursor,
            is_critical: queryArg.isCritical,
            is_open: queryArg.isOpen,
            page_size: queryArg.pageSize,
            search: queryArg.search,
            vehicle_id: queryArg.vehicleId,
          },
        }),
        providesTags: ["inspections"],
      }),
      getDefect: build.query<GetDefectApiResponse, GetDefectApiArg>({
        query: (queryArg) => ({ url: `/api/v1/defects/${encodeURIComponent(String(queryArg.defectId))}` }),
        providesTags: ["inspections"],
      }),
      getDefectCounts: build.query<GetDefectCountsApiResponse, GetDefectCountsApiArg>({
        query: () => ({ url: `/api/v1/defects/counts` }),
        providesTags: ["inspections"],
      }),
      getDriverScore: build.query<GetDriverScoreApiResponse, GetDriverScoreApiArg>({
        query: (queryArg) => ({ url: `/api/v1/drivers/${encodeURIComponent(String(queryArg.driverId))}/score` }),
        providesTags: ["trips"],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/api/v1/health` }),
        providesTags: ["system"],
      }),
      listHubs: build.query<ListHubsApiResponse, ListHubsApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/hubs`,
          params: {
            cursor: queryArg.cursor,
            is_active: queryArg.isActive,
            page_size: queryArg.pageSize,
            search: queryArg.search,
          },
        }),
        providesTags: ["hubs"],
      }),
      createHub: build.mutation<CreateHubApiResponse, CreateHubApiArg>({
        query: (queryArg) => ({ url: `/api/v1/hubs`, method: "POST", body: queryArg.hubCreateRequest }),
        invalidatesTags: ["hubs"],
      }),
      getHub: build.query<GetHubApiResponse, GetHubApiArg>({
        query: (queryArg) => ({ url: `/api/v1/hubs/${encodeURIComponent(String(queryArg.hubId))}` }),
        providesTags: ["hubs"],
      }),
      updateHub: build.mutation<UpdateHubApiResponse, UpdateHubApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/hubs/${encodeURIComponent(String(queryArg.hubId))}`,
          method: "PATCH",
          body: queryArg.patchedHubUpdateRequest,
        }),
        invalidatesTags: ["hubs", "locations", "vehicles", "users"],
      }),
      listImportJobs: build.query<ListImportJobsApiResponse, ListImportJobsApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/imports`,
          params: {
            cursor: queryArg.cursor,
            kind: queryArg.kind,
            page_size: queryArg.pageSize,
          },
        }),
        providesTags: ["imports"],
      }),
      uploadImportFile: build.mutation<UploadImportFileApiResponse, UploadImportFileApiArg>({
        query: (queryArg) => ({ url: `/api/v1/imports`, method: "POST", body: queryArg.importUploadRequest }),
        invalidatesTags: ["imports"],
      }),
      getImportJob: build.query<GetImportJobApiResponse, GetImportJobApiArg>({
        query: (queryArg) => ({ url: `/api/v1/imports/${encodeURIComponent(String(queryArg.jobId))}` }),
        providesTags: ["imports"],
      }),
      confirmImportJob: build.mutation<ConfirmImportJobApiResponse, ConfirmImportJobApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/imports/${encodeURIComponent(String(queryArg.jobId))}/confirm`,
          method: "POST",
          body: queryArg.importConfirmationRequest,
        }),
        invalidatesTags: ["imports"],
      }),
      listImportRows: build.query<ListImportRowsApiResponse, ListImportRowsApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/imports/${encodeURIComponent(String(queryArg.jobId))}/rows`,
          params: {
            cursor: queryArg.cursor,
            outcome: queryArg.outcome,
            page_size: queryArg.pageSize,
          },
        }),
        providesTags: ["imports"],
      }),
      getImportGuide: build.query<GetImportGuideApiResponse, GetImportGuideApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/imports/guide`,
          params: {
            kind: queryArg.kind,
          },
        }),
        providesTags: ["system"],
      }),
      downloadImportTemplate: build.query<DownloadImportTemplateApiResponse, DownloadImportTemplateApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/imports/template`,
          params: {
            file_format: queryArg.fileFormat,
            kind: queryArg.kind,
          },
        }),
        providesTags: ["system"],
      }),
      getCampaignWorklist: build.query<GetCampaignWorklistApiResponse, GetCampaignWorklistApiArg>({
        query: () => ({ url: `/api/v1/inspection-worklist/campaigns` }),
        providesTags: ["campaigns", "vehicles"],
      }),
      getVehicleWorklist: build.query<GetVehicleWorklistApiResponse, GetVehicleWorklistApiArg>({
        query: () => ({ url: `/api/v1/inspection-worklist/vehicles` }),
        providesTags: ["inspections", "vehicles"],
      }),
      listInspections: build.query<ListInspectionsApiResponse, ListInspectionsApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/inspections`,
          params: {
            campaign_id: queryArg.campaignId,
            cursor: queryArg.cursor,
            inspector_id: queryArg.inspectorId,
            page_size: queryArg.pageSize,
            search: queryArg.search,
            vehicle_id: queryArg.vehicleId,
          },
        }),
        providesTags: ["inspections"],
      }),
      submitInspection: build.mutation<SubmitInspectionApiResponse, SubmitInspectionApiArg>({
        query: (queryArg) => ({ url: `/api/v1/inspections`, method: "POST", body: queryArg.inspectionCreateRequest }),
        invalidatesTags: ["inspections", "campaigns", "vehicles", "availability", "trips", "journeys", "analytics"],
      }),
      getInspection: build.query<GetInspectionApiResponse, GetInspectionApiArg>({
        query: (queryArg) => ({ url: `/api/v1/inspections/${encodeURIComponent(String(queryArg.inspectionId))}` }),
        providesTags: ["inspections"],
      }),
      getInspectionPhoto: build.query<GetInspectionPhotoApiResponse, GetInspectionPhotoApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/inspections/${encodeURIComponent(String(queryArg.inspectionId))}/photos/${encodeURIComponent(String(queryArg.photoId))}`,
          params: {
            is_thumbnail: queryArg.isThumbnail,
          },
        }),
        providesTags: ["photos"],
      }),
      listInspectors: build.query<ListInspectorsApiResponse, ListInspectorsApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/inspectors`,
          params: {
            cursor: queryArg.cursor,
            page_size: queryArg.pageSize,
            search: queryArg.search,
          },
        }),
        providesTags: ["users"],
      }),
      listJourneys: build.query<ListJourneysApiResponse, ListJourneysApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/journeys`,
          params: {
            cursor: queryArg.cursor,
            end_date: queryArg.endDate,
            is_attention_required: queryArg.isAttentionRequired,
            is_flagged: queryArg.isFlagged,
            is_open: queryArg.isOpen,
            page_size: queryArg.pageSize,
            search: queryArg.search,
            start_date: queryArg.startDate,
            status: queryArg.status,
          },
        }),
        providesTags: ["journeys"],
      }),
      createJourney: build.mutation<CreateJourneyApiResponse, CreateJourneyApiArg>({
        query: (queryArg) => ({ url: `/api/v1/journeys`, method: "POST", body: queryArg.journeyCreateRequest }),
        invalidatesTags: ["journeys"],
      }),
      getJourney: build.query<GetJourneyApiResponse, GetJourneyApiArg>({
        query: (queryArg) => ({ url: `/api/v1/journeys/${encodeURIComponent(String(queryArg.journeyId))}` }),
        providesTags: ["journeys"],
      }),
      updateJourney: build.mutation<UpdateJourneyApiResponse, UpdateJourneyApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/journeys/${encodeURIComponent(String(queryArg.journeyId))}`,
          method: "PUT",
          body: queryArg.journeyDraftRequest,
        }),
        invalidatesTags: ["journeys"],
      }),
      discardJourney: build.mutation<DiscardJourneyApiResponse, DiscardJourneyApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/journeys/${encodeURIComponent(String(queryArg.journeyId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["journeys"],
      }),
      cancelJourney: build.mutation<CancelJourneyApiResponse, CancelJourneyApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/journeys/${encodeURIComponent(String(queryArg.journeyId))}/cancel`,
          method: "POST",
          body: queryArg.journeyCancellationRequest,
        }),
        invalidatesTags: ["journeys", "availability", "vehicles"],
      }),
      reassignJourney: build.mutation<ReassignJourneyApiResponse, ReassignJourneyApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/journeys/${encodeURIComponent(String(queryArg.journeyId))}/reassign`,
          method: "POST",
          body: queryArg.journeyAssignmentRequest,
        }),
        invalidatesTags: ["journeys", "availability", "vehicles"],
      }),
      reviewJourney: build.mutation<ReviewJourneyApiResponse, ReviewJourneyApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/journeys/${encodeURIComponent(String(queryArg.journeyId))}/review`,
          method: "POST",
        }),
        invalidatesTags: ["journeys"],
      }),
      sendJourney: build.mutation<SendJourneyApiResponse, SendJourneyApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/journeys/${encodeURIComponent(String(queryArg.journeyId))}/send`,
          method: "POST",
        }),
        invalidatesTags: ["journeys", "availability", "vehicles"],
      }),
      listAssignedJourneys: build.query<ListAssignedJourneysApiResponse, ListAssignedJourneysApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/journeys/assigned`,
          params: {
            cursor: queryArg.cursor,
            page_size: queryArg.pageSize,
          },
        }),
        providesTags: ["journeys"],
      }),
      getJourneyCounts: build.query<GetJourneyCountsApiResponse, GetJourneyCountsApiArg>({
        query: () => ({ url: `/api/v1/journeys/counts` }),
        providesTags: ["journeys"],
      }),
      listLocations: build.query<ListLocationsApiResponse, ListLocationsApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/locations`,
          params: {
            cursor: queryArg.cursor,
            hub_id: queryArg.hubId,
            is_active: queryArg.isActive,
            page_size: queryArg.pageSize,
            search: queryArg.search,
          },
        }),
        providesTags: ["locations"],
      }),
      createLocation: build.mutation<CreateLocationApiResponse, CreateLocationApiArg>({
        query: (queryArg) => ({ url: `/api/v1/locations`, method: "POST", body: queryArg.locationCreateRequest }),
        invalidatesTags: ["locations", "hubs"],
      }),
      getLocation: build.query<GetLocationApiResponse, GetLocationApiArg>({
        query: (queryArg) => ({ url: `/api/v1/locations/${encodeURIComponent(String(queryArg.locationId))}` }),
        providesTags: ["locations"],
      }),
      updateLocation: build.mutation<UpdateLocationApiResponse, UpdateLocationApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/locations/${encodeURIComponent(String(queryArg.locationId))}`,
          method: "PATCH",
          body: queryArg.patchedLocationUpdateRequest,
        }),
        invalidatesTags: ["locations", "hubs", "users", "trips", "journeys"],
      }),
      getLocationPlannedWork: build.query<GetLocationPlannedWorkApiResponse, GetLocationPlannedWorkApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/locations/${encodeURIComponent(String(queryArg.locationId))}/planned-work`,
        }),
        providesTags: ["availability"],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({ url: `/api/v1/me` }),
        providesTags: ["profile"],
      }),
      changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
        query: (queryArg) => ({ url: `/api/v1/me/password`, method: "POST", body: queryArg.passwordChangeRequest }),
        invalidatesTags: ["auth"],
      }),
      listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/notifications`,
          params: {
            cursor: queryArg.cursor,
            page_size: queryArg.pageSize,
          },
        }),
        providesTags: ["notifications"],
      }),
      markNotificationsRead: build.mutation<MarkNotificationsReadApiResponse, MarkNotificationsReadApiArg>({
        query: (queryArg) => ({ url: `/api/v1/notifications/read`, method: "POST", body: queryArg.markReadRequest }),
        invalidatesTags: ["notifications"],
      }),
      getInboxSummary: build.query<GetInboxSummaryApiResponse, GetInboxSummaryApiArg>({
        query: () => ({ url: `/api/v1/notifications/summary` }),
        providesTags: ["notifications"],
      }),
      uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
        query: (queryArg) => ({ url: `/api/v1/photos`, method: "POST", body: queryArg.photoUploadRequest }),
        invalidatesTags: ["photos"],
      }),
      acknowledgePrivacyNotice: build.mutation<AcknowledgePrivacyNoticeApiResponse, AcknowledgePrivacyNoticeApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/privacy/ack`,
          method: "POST",
          body: queryArg.privacyAcknowledgementRequest,
        }),
        invalidatesTags: ["privacy", "profile"],
      }),
      getPrivacyNotice: build.query<GetPrivacyNoticeApiResponse, GetPrivacyNoticeApiArg>({
        query: () => ({ url: `/api/v1/privacy/notice` }),
        providesTags: ["privacy"],
      }),
      publishPrivacyNotice: build.mutation<PublishPrivacyNoticeApiResponse, PublishPrivacyNoticeApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/privacy/notices`,
          method: "POST",
          body: queryArg.privacyNoticePublicationRequest,
        }),
        invalidatesTags: ["privacy", "profile"],
      }),
      registerPushToken: build.mutation<RegisterPushTokenApiResponse, RegisterPushTokenApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/push/registrations`,
          method: "POST",
          body: queryArg.pushRegistrationRequest,
        }),
        invalidatesTags: ["system"],
      }),
      listRequests: build.query<ListRequestsApiResponse, ListRequestsApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/requests`,
          params: {
            cursor: queryArg.cursor,
            date: queryArg.date,
            end_hour: queryArg.endHour,
            page_size: queryArg.pageSize,
            scope: queryArg.scope,
            search: queryArg.search,
            start_hour: queryArg.startHour,
          },
        }),
        providesTags: ["requests"],
      }),
      createRequest: build.mutation<CreateRequestApiResponse, CreateRequestApiArg>({
        query: (queryArg) => ({ url: `/api/v1/requests`, method: "POST", body: queryArg.commuteRequestCreateRequest }),
        invalidatesTags: ["requests"],
      }),
      getRequest: build.query<GetRequestApiResponse, GetRequestApiArg>({
        query: (queryArg) => ({ url: `/api/v1/requests/${encodeURIComponent(String(queryArg.requestId))}` }),
        providesTags: ["requests"],
      }),
      cancelRequest: build.mutation<CancelRequestApiResponse, CancelRequestApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/requests/${encodeURIComponent(String(queryArg.requestId))}/cancel`,
          method: "POST",
          body: queryArg.reasonRequest,
        }),
        invalidatesTags: ["trips", "requests", "tracking", "availability", "vehicles", "analytics"],
      }),
      listOpenRequests: build.query<ListOpenRequestsApiResponse, ListOpenRequestsApiArg>({
        query: () => ({ url: `/api/v1/requests/open` }),
        providesTags: ["requests"],
      }),
      getQueueSummary: build.query<GetQueueSummaryApiResponse, GetQueueSummaryApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/requests/queue-summary`,
          params: {
            date: queryArg.date,
            end_hour: queryArg.endHour,
            search: queryArg.search,
            start_hour: queryArg.startHour,
          },
        }),
        providesTags: ["requests"],
      }),
      getSegmentEventPhoto: build.query<GetSegmentEventPhotoApiResponse, GetSegmentEventPhotoApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/segment-events/${encodeURIComponent(String(queryArg.eventId))}/photo`,
          params: {
            is_thumbnail: queryArg.isThumbnail,
          },
        }),
        providesTags: ["photos"],
      }),
      attachSegmentEventPhoto: build.mutation<AttachSegmentEventPhotoApiResponse, AttachSegmentEventPhotoApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/segment-events/${encodeURIComponent(String(queryArg.eventId))}/photo`,
          method: "PUT",
          body: queryArg.segmentEventPhotoRequest,
        }),
        invalidatesTags: ["journeys"],
      }),
      correctSegment: build.mutation<CorrectSegmentApiResponse, CorrectSegmentApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/segments/${encodeURIComponent(String(queryArg.segmentId))}/corrections`,
          method: "POST",
          body: queryArg.segmentCorrectionCreateRequest,
        }),
        invalidatesTags: ["journeys", "availability", "vehicles"],
      }),
      recordSegmentEvent: build.mutation<RecordSegmentEventApiResponse, RecordSegmentEventApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/segments/${encodeURIComponent(String(queryArg.segmentId))}/events`,
          method: "POST",
          body: queryArg.segmentEventCreateRequest,
        }),
        invalidatesTags: ["journeys", "availability", "vehicles"],
      }),
      getSetupSummary: build.query<GetSetupSummaryApiResponse, GetSetupSummaryApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/setup/summary`,
          params: {
            hub_id: queryArg.hubId,
          },
        }),
        providesTags: ["hubs", "locations", "vehicles", "users"],
      }),
      startSuggestionRun: build.mutation<StartSuggestionRunApiResponse, StartSuggestionRunApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/suggestion-runs`,
          method: "POST",
          body: queryArg.suggestionRunCreateRequest,
        }),
        invalidatesTags: ["suggestions"],
      }),
      getSuggestionRun: build.query<GetSuggestionRunApiResponse, GetSuggestionRunApiArg>({
        query: (queryArg) => ({ url: `/api/v1/suggestion-runs/${encodeURIComponent(String(queryArg.runId))}` }),
        providesTags: ["suggestions", "trips"],
      }),
      createSuggestedTrips: build.mutation<CreateSuggestedTripsApiResponse, CreateSuggestedTripsApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/suggestion-runs/${encodeURIComponent(String(queryArg.runId))}/trips`,
          method: "POST",
          body: queryArg.suggestionSelectionRequest,
        }),
        invalidatesTags: ["suggestions", "trips", "requests", "tracking", "availability", "vehicles"],
      }),
      listTrips: build.query<ListTripsApiResponse, ListTripsApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/trips`,
          params: {
            cursor: queryArg.cursor,
            date: queryArg.date,
            page_size: queryArg.pageSize,
            search: queryArg.search,
            status: queryArg.status,
          },
        }),
        providesTags: ["trips"],
      }),
      createTrip: build.mutation<CreateTripApiResponse, CreateTripApiArg>({
        query: (queryArg) => ({ url: `/api/v1/trips`, method: "POST", body: queryArg.tripCreateRequest }),
        invalidatesTags: ["trips", "requests", "tracking", "availability", "vehicles"],
      }),
      getTrip: build.query<GetTripApiResponse, GetTripApiArg>({
        query: (queryArg) => ({ url: `/api/v1/trips/${encodeURIComponent(String(queryArg.tripId))}` }),
        providesTags: ["trips"],
      }),
      updateTrip: build.mutation<UpdateTripApiResponse, UpdateTripApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/trips/${encodeURIComponent(String(queryArg.tripId))}`,
          method: "PUT",
          body: queryArg.tripPlanRequest,
        }),
        invalidatesTags: ["trips", "requests", "tracking", "availability", "vehicles"],
      }),
      cancelTrip: build.mutation<CancelTripApiResponse, CancelTripApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/trips/${encodeURIComponent(String(queryArg.tripId))}/cancel`,
          method: "POST",
          body: queryArg.reasonRequest,
        }),
        invalidatesTags: ["trips", "requests", "tracking", "availability", "vehicles"],
      }),
      closeTrip: build.mutation<CloseTripApiResponse, CloseTripApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/trips/${encodeURIComponent(String(queryArg.tripId))}/close`,
          method: "POST",
          body: queryArg.tripCloseRequest,
        }),
        invalidatesTags: ["trips", "requests", "tracking", "availability", "vehicles", "analytics"],
      }),
      getTripLive: build.query<GetTripLiveApiResponse, GetTripLiveApiArg>({
        query: (queryArg) => ({ url: `/api/v1/trips/${encodeURIComponent(String(queryArg.tripId))}/live` }),
        providesTags: ["tracking"],
      }),
      recordOutcome: build.mutation<RecordOutcomeApiResponse, RecordOutcomeApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/trips/${encodeURIComponent(String(queryArg.tripId))}/passengers/${encodeURIComponent(String(queryArg.requestId))}/outcome`,
          method: "POST",
          body: queryArg.outcomeReportRequest,
        }),
        invalidatesTags: ["trips", "requests", "tracking"],
      }),
      uploadPositions: build.mutation<UploadPositionsApiResponse, UploadPositionsApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/trips/${encodeURIComponent(String(queryArg.tripId))}/positions`,
          method: "POST",
          body: queryArg.positionBatchRequest,
        }),
        invalidatesTags: ["tracking"],
      }),
      reassignTrip: build.mutation<ReassignTripApiResponse, ReassignTripApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/trips/${encodeURIComponent(String(queryArg.tripId))}/reassign`,
          method: "POST",
          body: queryArg.tripAssignmentRequest,
        }),
        invalidatesTags: ["trips", "requests", "tracking", "availability", "vehicles"],
      }),
      startTrip: build.mutation<StartTripApiResponse, StartTripApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/trips/${encodeURIComponent(String(queryArg.tripId))}/start`,
          method: "POST",
        }),
        invalidatesTags: ["trips", "requests", "tracking", "availability", "vehicles"],
      }),
      recordArrival: build.mutation<RecordArrivalApiResponse, RecordArrivalApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/trips/${encodeURIComponent(String(queryArg.tripId))}/stops/${encodeURIComponent(String(queryArg.sequence))}/arrive`,
          method: "POST",
          body: queryArg.driverActionRequest,
        }),
        invalidatesTags: ["trips", "requests", "tracking"],
      }),
      getLiveBoard: build.query<GetLiveBoardApiResponse, GetLiveBoardApiArg>({
        query: () => ({ url: `/api/v1/trips/board` }),
        providesTags: ["trips"],
      }),
      proposeTrip: build.mutation<ProposeTripApiResponse, ProposeTripApiArg>({
        query: (queryArg) => ({ url: `/api/v1/trips/proposal`, method: "POST", body: queryArg.tripDraftRequest }),
        invalidatesTags: ["system"],
      }),
      listScoredTrips: build.query<ListScoredTripsApiResponse, ListScoredTripsApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/trips/scores`,
          params: {
            cursor: queryArg.cursor,
            page_size: queryArg.pageSize,
          },
        }),
        providesTags: ["trips"],
      }),
      getScoreSummary: build.query<GetScoreSummaryApiResponse, GetScoreSummaryApiArg>({
        query: () => ({ url: `/api/v1/trips/scores/summary` }),
        providesTags: ["trips"],
      }),
      listTodayTrips: build.query<ListTodayTripsApiResponse, ListTodayTripsApiArg>({
        query: () => ({ url: `/api/v1/trips/today` }),
        providesTags: ["trips"],
      }),
      listUsers: build.query<ListUsersApiResponse, ListUsersApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/users`,
          params: {
            cursor: queryArg.cursor,
            hub_id: queryArg.hubId,
            is_active: queryArg.isActive,
            page_size: queryArg.pageSize,
            role: queryArg.role,
            search: queryArg.search,
            status: queryArg.status,
          },
        }),
        providesTags: ["users"],
      }),
      createUser: build.mutation<CreateUserApiResponse, CreateUserApiArg>({
        query: (queryArg) => ({ url: `/api/v1/users`, method: "POST", body: queryArg.userCreateRequest }),
        invalidatesTags: ["users", "availability"],
      }),
      getUser: build.query<GetUserApiResponse, GetUserApiArg>({
        query: (queryArg) => ({ url: `/api/v1/users/${encodeURIComponent(String(queryArg.userId))}` }),
        providesTags: ["users"],
      }),
      updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/users/${encodeURIComponent(String(queryArg.userId))}`,
          method: "PATCH",
          body: queryArg.patchedUserUpdateRequest,
        }),
        invalidatesTags: ["users", "profile", "availability", "trips", "journeys"],
      }),
      resendInvitation: build.mutation<ResendInvitationApiResponse, ResendInvitationApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/users/${encodeURIComponent(String(queryArg.userId))}/invitation`,
          method: "POST",
        }),
        invalidatesTags: ["users"],
      }),
      getDriverPlannedWork: build.query<GetDriverPlannedWorkApiResponse, GetDriverPlannedWorkApiArg>({
        query: (queryArg) => ({ url: `/api/v1/users/${encodeURIComponent(String(queryArg.userId))}/planned-work` }),
        providesTags: ["availability"],
      }),
      getUserCounts: build.query<GetUserCountsApiResponse, GetUserCountsApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/users/summary`,
          params: {
            hub_id: queryArg.hubId,
            is_active: queryArg.isActive,
            role: queryArg.role,
            search: queryArg.search,
            status: queryArg.status,
          },
        }),
        providesTags: ["users"],
      }),
      listVehicles: build.query<ListVehiclesApiResponse, ListVehiclesApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/vehicles`,
          params: {
            cursor: queryArg.cursor,
            hub_id: queryArg.hubId,
            is_active: queryArg.isActive,
            page_size: queryArg.pageSize,
            search: queryArg.search,
            status: queryArg.status,
            type: queryArg["type"],
          },
        }),
        providesTags: ["vehicles"],
      }),
      createVehicle: build.mutation<CreateVehicleApiResponse, CreateVehicleApiArg>({
        query: (queryArg) => ({ url: `/api/v1/vehicles`, method: "POST", body: queryArg.vehicleCreateRequest }),
        invalidatesTags: ["vehicles", "availability", "inspections"],
      }),
      getVehicle: build.query<GetVehicleApiResponse, GetVehicleApiArg>({
        query: (queryArg) => ({ url: `/api/v1/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}` }),
        providesTags: ["vehicles"],
      }),
      updateVehicle: build.mutation<UpdateVehicleApiResponse, UpdateVehicleApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}`,
          method: "PATCH",
          body: queryArg.patchedVehicleUpdateRequest,
        }),
        invalidatesTags: ["vehicles", "inspections", "campaigns", "availability", "trips", "journeys"],
      }),
      getVehicleChecklist: build.query<GetVehicleChecklistApiResponse, GetVehicleChecklistApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/checklist`,
          params: {
            campaign_id: queryArg.campaignId,
          },
        }),
        providesTags: ["checklists", "inspections"],
      }),
      getVehicleInspectionStatus: build.query<GetVehicleInspectionStatusApiResponse, GetVehicleInspectionStatusApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/inspection-status`,
        }),
        providesTags: ["inspections", "vehicles"],
      }),
      getVehiclePlannedWork: build.query<GetVehiclePlannedWorkApiResponse, GetVehiclePlannedWorkApiArg>({
        query: (queryArg) => ({
          url: `/api/v1/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/planned-work`,
          params: {
            payload_kg: queryArg.payloadKg,
            seat_count: queryArg.seatCount,
          },
        }),
        providesTags: ["availability"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetAnalyticsApiResponse = /** status 200  */ AnalyticsReport;
export type GetAnalyticsApiArg = {
  /** The length of the range when start_date is omitted. */
  dayCount?: number;
  /** Inclusive. Defaults to today in the company's time zone. */
  endDate?: string;
  /** Defaults to all hubs. */
  hubId?: string;
  startDate?: string;
};
export type ExportAnalyticsApiResponse = /** status 200  */ Blob;
export type ExportAnalyticsApiArg = {
  /** The length of the range when start_date is omitted. */
  dayCount?: number;
  /** Inclusive. Defaults to today in the company's time zone. */
  endDate?: string;
  /** Defaults to all hubs. */
  hubId?: string;
  startDate?: string;
};
export type SignInApiResponse = /** status 200  */ TokenPair;
export type SignInApiArg = {
  signInRequest: SignInRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = {
  refreshTokenRequest: RefreshTokenRequest;
};
export type SetPasswordWithCodeApiResponse = /** status 200  */ TokenPair;
export type SetPasswordWithCodeApiArg = {
  passwordCodeRedemptionRequest: PasswordCodeRedemptionRequest;
};
export type RequestPasswordCodeApiResponse = unknown;
export type RequestPasswordCodeApiArg = {
  passwordCodeRecipientRequest: PasswordCodeRecipientRequest;
};
export type RefreshAccessTokenApiResponse = /** status 200  */ AccessToken;
export type RefreshAccessTokenApiArg = {
  refreshTokenRequest: RefreshTokenRequest;
};
export type ListDriverOptionsApiResponse = /** status 200  */ PaginatedDriverOptionList;
export type ListDriverOptionsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  endsAt: string;
  /** The trip or journey that is being edited. */
  excludedId?: string;
  /** List only this vehicle or driver. */
  optionId?: string;
  /** Number of results to return per page. */
  pageSize?: number;
  search?: string;
  startsAt: string;
};
export type ListVehicleOptionsApiResponse = /** status 200  */ PaginatedVehicleOptionList;
export type ListVehicleOptionsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  endsAt: string;
  /** The trip or journey that is being edited. */
  excludedId?: string;
  /** List only this vehicle or driver. */
  optionId?: string;
  /** Number of results to return per page. */
  pageSize?: number;
  passengerCount?: number;
  search?: string;
  startsAt: string;
  weightKg?: number;
};
export type ListCampaignsApiResponse = /** status 200  */ PaginatedCampaignSummaryList;
export type ListCampaignsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
  search?: string;
  status?: "draft" | "active" | "ended";
};
export type CreateCampaignApiResponse = /** status 200  */ Campaign | /** status 201  */ Campaign;
export type CreateCampaignApiArg = {
  campaignCreateRequest: CampaignCreateRequest;
};
export type GetCampaignApiResponse = /** status 200  */ Campaign;
export type GetCampaignApiArg = {
  campaignId: string;
};
export type UpdateCampaignApiResponse = /** status 200  */ Campaign;
export type UpdateCampaignApiArg = {
  campaignId: string;
  patchedCampaignFieldsRequest: PatchedCampaignFieldsRequest;
};
export type DiscardCampaignApiResponse = unknown;
export type DiscardCampaignApiArg = {
  campaignId: string;
};
export type PublishCampaignApiResponse = /** status 200  */ Campaign;
export type PublishCampaignApiArg = {
  campaignId: string;
};
export type ListCampaignTargetsApiResponse = /** status 200  */ PaginatedCampaignTargetList;
export type ListCampaignTargetsApiArg = {
  campaignId: string;
  /** The pagination cursor value. */
  cursor?: string;
  isInspected?: boolean | null;
  /** Number of results to return per page. */
  pageSize?: number;
  search?: string;
};
export type GetCampaignCountsApiResponse = /** status 200  */ CampaignCounts;
export type GetCampaignCountsApiArg = void;
export type ListChecklistTemplatesApiResponse = /** status 200  */ PaginatedChecklistTemplateSummaryList;
export type ListChecklistTemplatesApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  isActive?: boolean | null;
  /** Number of results to return per page. */
  pageSize?: number;
  search?: string;
};
export type CreateChecklistTemplateApiResponse =
  /** status 200  */ ChecklistTemplate | /** status 201  */ ChecklistTemplate;
export type CreateChecklistTemplateApiArg = {
  checklistTemplateCreateRequest: ChecklistTemplateCreateRequest;
};
export type GetChecklistTemplateApiResponse = /** status 200  */ ChecklistTemplate;
export type GetChecklistTemplateApiArg = {
  templateId: string;
};
export type UpdateChecklistTemplateApiResponse = /** status 200  */ ChecklistTemplate;
export type UpdateChecklistTemplateApiArg = {
  templateId: string;
  checklistTemplateUpdateRequest: ChecklistTemplateUpdateRequest;
};
export type GetRoutineTemplateApiResponse = /** status 200  */ ChecklistTemplate;
export type GetRoutineTemplateApiArg = void;
export type ListDefectsApiResponse = /** status 200  */ PaginatedDefectList;
export type ListDefectsApiArg = {
  campaignId?: string;
  /** The pagination cursor value. */
  cursor?: string;
  isCritical?: boolean | null;
  isOpen?: boolean | null;
  /** Number of results to return per page. */
  pageSize?: number;
  search?: string;
  vehicleId?: string;
};
export type GetDefectApiResponse = /** status 200  */ DefectDetail;
export type GetDefectApiArg = {
  defectId: string;
};
export type GetDefectCountsApiResponse = /** status 200  */ DefectCounts;
export type GetDefectCountsApiArg = void;
export type GetDriverScoreApiResponse = /** status 200  */ DriverScore;
export type GetDriverScoreApiArg = {
  driverId: string;
};
export type GetHealthApiResponse = /** status 200  */ Health;
export type GetHealthApiArg = void;
export type ListHubsApiResponse = /** status 200  */ PaginatedHubList;
export type ListHubsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  isActive?: boolean | null;
  /** Number of results to return per page. */
  pageSize?: number;
  search?: string;
};
export type CreateHubApiResponse = /** status 200  */ Hub | /** status 201  */ Hub;
export type CreateHubApiArg = {
  hubCreateRequest: HubCreateRequest;
};
export type GetHubApiResponse = /** status 200  */ Hub;
export type GetHubApiArg = {
  hubId: string;
};
export type UpdateHubApiResponse = /** status 200  */ Hub;
export type UpdateHubApiArg = {
  hubId: string;
  patchedHubUpdateRequest: PatchedHubUpdateRequest;
};
export type ListImportJobsApiResponse = /** status 200  */ PaginatedImportJobList;
export type ListImportJobsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  kind?: "users" | "locations" | "vehicles";
  /** Number of results to return per page. */
  pageSize?: number;
};
export type UploadImportFileApiResponse = /** status 200  */ ImportJob | /** status 201  */ ImportJob;
export type UploadImportFileApiArg = {
  importUploadRequest: ImportUploadRequest;
};
export type GetImportJobApiResponse = /** status 200  */ ImportJob;
export type GetImportJobApiArg = {
  jobId: string;
};
export type ConfirmImportJobApiResponse = /** status 200  */ ImportJob;
export type ConfirmImportJobApiArg = {
  jobId: string;
  importConfirmationRequest: ImportConfirmationRequest;
};
export type ListImportRowsApiResponse = /** status 200  */ PaginatedImportRowList;
export type ListImportRowsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  jobId: string;
  outcome?: "created" | "updated" | "unchanged" | "refused";
  /** Number of results to return per page. */
  pageSize?: number;
};
export type GetImportGuideApiResponse = /** status 200  */ ImportGuide;
export type GetImportGuideApiArg = {
  kind: "users" | "locations" | "vehicles";
};
export type DownloadImportTemplateApiResponse = /** status 200  */ Blob;
export type DownloadImportTemplateApiArg = {
  fileFormat?: "xlsx" | "csv";
  kind: "users" | "locations" | "vehicles";
};
export type GetCampaignWorklistApiResponse = /** status 200  */ CampaignWorklist;
export type GetCampaignWorklistApiArg = void;
export type GetVehicleWorklistApiResponse = /** status 200  */ VehicleWorklist;
export type GetVehicleWorklistApiArg = void;
export type ListInspectionsApiResponse = /** status 200  */ PaginatedInspectionSummaryList;
export type ListInspectionsApiArg = {
  campaignId?: string;
  /** The pagination cursor value. */
  cursor?: string;
  inspectorId?: string;
  /** Number of results to return per page. */
  pageSize?: number;
  search?: string;
  vehicleId?: string;
};
export type SubmitInspectionApiResponse = /** status 200  */ Inspection | /** status 201  */ Inspection;
export type SubmitInspectionApiArg = {
  inspectionCreateRequest: InspectionCreateRequest;
};
export type GetInspectionApiResponse = /** status 200  */ Inspection;
export type GetInspectionApiArg = {
  inspectionId: string;
};
export type GetInspectionPhotoApiResponse = /** status 200  */ Blob;
export type GetInspectionPhotoApiArg = {
  inspectionId: string;
  /** Scales the long side down to 320 pixels. */
  isThumbnail?: boolean;
  photoId: string;
};
export type ListInspectorsApiResponse = /** status 200  */ PaginatedInspectorList;
export type ListInspectorsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
  search?: string;
};
export type ListJourneysApiResponse = /** status 200  */ PaginatedJourneySummaryList;
export type ListJourneysApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Inclusive. */
  endDate?: string;
  isAttentionRequired?: boolean | null;
  /** Has flags, reviewed or not. */
  isFlagged?: boolean | null;
  /** Dispatched or in progress. */
  isOpen?: boolean | null;
  /** Number of results to return per page. */
  pageSize?: number;
  search?: string;
  startDate?: string;
  status?: "draft" | "dispatched" | "in_progress" | "completed" | "cancelled";
};
export type CreateJourneyApiResponse = /** status 200  */ Journey | /** status 201  */ Journey;
export type CreateJourneyApiArg = {
  journeyCreateRequest: JourneyCreateRequest;
};
export type GetJourneyApiResponse = /** status 200  */ Journey;
export type GetJourneyApiArg = {
  journeyId: string;
};
export type UpdateJourneyApiResponse = /** status 200  */ Journey;
export type UpdateJourneyApiArg = {
  journeyId: string;
  journeyDraftRequest: JourneyDraftRequest;
};
export type DiscardJourneyApiResponse = unknown;
export type DiscardJourneyApiArg = {
  journeyId: string;
};
export type CancelJourneyApiResponse = /** status 200  */ Journey;
export type CancelJourneyApiArg = {
  journeyId: string;
  journeyCancellationRequest: JourneyCancellationRequest;
};
export type ReassignJourneyApiResponse = /** status 200  */ Journey;
export type ReassignJourneyApiArg = {
  journeyId: string;
  journeyAssignmentRequest: JourneyAssignmentRequest;
};
export type ReviewJourneyApiResponse = /** status 200  */ Journey;
export type ReviewJourneyApiArg = {
  journeyId: string;
};
export type SendJourneyApiResponse = /** status 200  */ Journey;
export type SendJourneyApiArg = {
  journeyId: string;
};
export type ListAssignedJourneysApiResponse = /** status 200  */ PaginatedJourneyList;
export type ListAssignedJourneysApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
};
export type GetJourneyCountsApiResponse = /** status 200  */ JourneyCounts;
export type GetJourneyCountsApiArg = void;
export type ListLocationsApiResponse = /** status 200  */ PaginatedLocationList;
export type ListLocationsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  hubId?: string;
  isActive?: boolean | null;
  /** Number of results to return per page. */
  pageSize?: number;
  search?: string;
};
export type CreateLocationApiResponse = /** status 200  */ Location | /** status 201  */ Location;
export type CreateLocationApiArg = {
  locationCreateRequest: LocationCreateRequest;
};
export type GetLocationApiResponse = /** status 200  */ Location;
export type GetLocationApiArg = {
  locationId: string;
};
export type UpdateLocationApiResponse = /** status 200  */ Location;
export type UpdateLocationApiArg = {
  locationId: string;
  patchedLocationUpdateRequest: PatchedLocationUpdateRequest;
};
export type GetLocationPlannedWorkApiResponse = /** status 200  */ PlannedWork;
export type GetLocationPlannedWorkApiArg = {
  locationId: string;
};
export type GetProfileApiResponse = /** status 200  */ Profile;
export type GetProfileApiArg = void;
export type ChangePasswordApiResponse = /** status 200  */ TokenPair;
export type ChangePasswordApiArg = {
  passwordChangeRequest: PasswordChangeRequest;
};
export type ListNotificationsApiResponse = /** status 200  */ PaginatedNotificationList;
export type ListNotificationsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
};
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  markReadRequest: MarkReadRequest;
};
export type GetInboxSummaryApiResponse = /** status 200  */ InboxSummary;
export type GetInboxSummaryApiArg = void;
export type UploadPhotoApiResponse = /** status 200  */ Photo | /** status 201  */ Photo;
export type UploadPhotoApiArg = {
  photoUploadRequest: PhotoUploadRequest;
};
export type AcknowledgePrivacyNoticeApiResponse = /** status 200  */ PrivacyNotice;
export type AcknowledgePrivacyNoticeApiArg = {
  privacyAcknowledgementRequest: PrivacyAcknowledgementRequest;
};
export type GetPrivacyNoticeApiResponse = /** status 200  */ PrivacyNotice;
export type GetPrivacyNoticeApiArg = void;
export type PublishPrivacyNoticeApiResponse = /** status 200  */ PrivacyNotice;
export type PublishPrivacyNoticeApiArg = {
  privacyNoticePublicationRequest: PrivacyNoticePublicationRequest;
};
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  pushRegistrationRequest: PushRegistrationRequest;
};
export type ListRequestsApiResponse = /** status 200  */ PaginatedCommuteRequestList;
export type ListRequestsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Omit for every date. */
  date?: string;
  /** Exclusive. */
  endHour?: number;
  /** Number of results to return per page. */
  pageSize?: number;
  /** `own` and `past` are the caller's requests, latest first. `queue` is the hub's unassigned requests, and the only scope that the filters apply to. The default is `queue` for a planner, else `own`. */
  scope?: "own" | "past" | "queue";
  search?: string;
  startHour?: number;
};
export type CreateRequestApiResponse =
  /** status 200  */ CommuteRequestDetail | /** status 201  */ CommuteRequestDetail;
export type CreateRequestApiArg = {
  commuteRequestCreateRequest: CommuteRequestCreateRequest;
};
export type GetRequestApiResponse = /** status 200  */ CommuteRequestDetail;
export type GetRequestApiArg = {
  requestId: string;
};
export type CancelRequestApiResponse = /** status 200  */ CommuteRequestDetail;
export type CancelRequestApiArg = {
  requestId: string;
  reasonRequest: ReasonRequest;
};
export type ListOpenRequestsApiResponse = /** status 200  */ OpenRequests;
export type ListOpenRequestsApiArg = void;
export type GetQueueSummaryApiResponse = /** status 200  */ QueueSummary;
export type GetQueueSummaryApiArg = {
  /** Omit for every date. */
  date?: string;
  /** Exclusive. */
  endHour?: number;
  search?: string;
  startHour?: number;
};
export type GetSegmentEventPhotoApiResponse = /** status 200  */ Blob;
export type GetSegmentEventPhotoApiArg = {
  eventId: string;
  /** Scales the long side down to 320 pixels. */
  isThumbnail?: boolean;
};
export type AttachSegmentEventPhotoApiResponse = /** status 200  */ SegmentEvent;
export type AttachSegmentEventPhotoApiArg = {
  eventId: string;
  segmentEventPhotoRequest: SegmentEventPhotoRequest;
};
export type CorrectSegmentApiResponse = /** status 200  */ SegmentEvent | /** status 201  */ SegmentEvent;
export type CorrectSegmentApiArg = {
  segmentId: string;
  segmentCorrectionCreateRequest: SegmentCorrectionCreateRequest;
};
export type RecordSegmentEventApiResponse = /** status 200  */ SegmentEvent | /** status 201  */ SegmentEvent;
export type RecordSegmentEventApiArg = {
  segmentId: string;
  segmentEventCreateRequest: SegmentEventCreateRequest;
};
export type GetSetupSummaryApiResponse = /** status 200  */ SetupSummary;
export type GetSetupSummaryApiArg = {
  /** Count only this hub's locations, vehicles and users. */
  hubId?: string;
};
export type StartSuggestionRunApiResponse = /** status 200  */ SuggestionRun | /** status 201  */ SuggestionRun;
export type StartSuggestionRunApiArg = {
  suggestionRunCreateRequest: SuggestionRunCreateRequest;
};
export type GetSuggestionRunApiResponse = /** status 200  */ SuggestionRun;
export type GetSuggestionRunApiArg = {
  runId: string;
};
export type CreateSuggestedTripsApiResponse = /** status 200  */ SuggestionRun;
export type CreateSuggestedTripsApiArg = {
  runId: string;
  suggestionSelectionRequest: SuggestionSelectionRequest;
};
export type ListTripsApiResponse = /** status 200  */ PaginatedTripSummaryList;
export type ListTripsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** The date of the first stop. */
  date?: string;
  /** Number of results to return per page. */
  pageSize?: number;
  search?: string;
  status?: "assigned" | "in_progress" | "closed" | "cancelled";
};
export type CreateTripApiResponse = /** status 200  */ Trip | /** status 201  */ Trip;
export type CreateTripApiArg = {
  tripCreateRequest: TripCreateRequest;
};
export type GetTripApiResponse = /** status 200  */ Trip;
export type GetTripApiArg = {
  tripId: string;
};
export type UpdateTripApiResponse = /** status 200  */ Trip;
export type UpdateTripApiArg = {
  tripId: string;
  tripPlanRequest: TripPlanRequest;
};
export type CancelTripApiResponse = /** status 200  */ Trip;
export type CancelTripApiArg = {
  tripId: string;
  reasonRequest: ReasonRequest;
};
export type CloseTripApiResponse = /** status 200  */ Trip;
export type CloseTripApiArg = {
  tripId: string;
  tripCloseRequest: TripCloseRequest;
};
export type GetTripLiveApiResponse = /** status 200  */ LiveState;
export type GetTripLiveApiArg = {
  tripId: string;
};
export type RecordOutcomeApiResponse = /** status 200  */ Trip;
export type RecordOutcomeApiArg = {
  requestId: string;
  tripId: string;
  outcomeReportRequest: OutcomeReportRequest;
};
export type UploadPositionsApiResponse = /** status 200  */ PositionReceipt;
export type UploadPositionsApiArg = {
  tripId: string;
  positionBatchRequest: PositionBatchRequest;
};
export type ReassignTripApiResponse = /** status 200  */ Trip;
export type ReassignTripApiArg = {
  tripId: string;
  tripAssignmentRequest: TripAssignmentRequest;
};
export type StartTripApiResponse = /** status 200  */ Trip;
export type StartTripApiArg = {
  tripId: string;
};
export type RecordArrivalApiResponse = /** status 200  */ Trip;
export type RecordArrivalApiArg = {
  sequence: number;
  tripId: string;
  driverActionRequest: DriverActionRequest;
};
export type GetLiveBoardApiResponse = /** status 200  */ LiveBoard;
export type GetLiveBoardApiArg = void;
export type ProposeTripApiResponse = /** status 200  */ TripProposal;
export type ProposeTripApiArg = {
  tripDraftRequest: TripDraftRequest;
};
export type ListScoredTripsApiResponse = /** status 200  */ PaginatedTripSummaryList;
export type ListScoredTripsApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  /** Number of results to return per page. */
  pageSize?: number;
};
export type GetScoreSummaryApiResponse = /** status 200  */ ScoreSummary;
export type GetScoreSummaryApiArg = void;
export type ListTodayTripsApiResponse = /** status 200  */ TodayTrips;
export type ListTodayTripsApiArg = void;
export type ListUsersApiResponse = /** status 200  */ PaginatedUserList;
export type ListUsersApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  hubId?: string;
  isActive?: boolean | null;
  /** Number of results to return per page. */
  pageSize?: number;
  role?: "requestor" | "planner" | "driver" | "clerk" | "inspector" | "campaign_owner" | "manager" | "administrator";
  search?: string;
  status?: "active" | "invited" | "inactive";
};
export type CreateUserApiResponse = /** status 200  */ User | /** status 201  */ User;
export type CreateUserApiArg = {
  userCreateRequest: UserCreateRequest;
};
export type GetUserApiResponse = /** status 200  */ User;
export type GetUserApiArg = {
  userId: string;
};
export type UpdateUserApiResponse = /** status 200  */ User;
export type UpdateUserApiArg = {
  userId: string;
  patchedUserUpdateRequest: PatchedUserUpdateRequest;
};
export type ResendInvitationApiResponse = unknown;
export type ResendInvitationApiArg = {
  userId: string;
};
export type GetDriverPlannedWorkApiResponse = /** status 200  */ PlannedWork;
export type GetDriverPlannedWorkApiArg = {
  userId: string;
};
export type GetUserCountsApiResponse = /** status 200  */ UserCounts;
export type GetUserCountsApiArg = {
  hubId?: string;
  isActive?: boolean | null;
  role?: "requestor" | "planner" | "driver" | "clerk" | "inspector" | "campaign_owner" | "manager" | "administrator";
  search?: string;
  status?: "active" | "invited" | "inactive";
};
export type ListVehiclesApiResponse = /** status 200  */ PaginatedVehicleList;
export type ListVehiclesApiArg = {
  /** The pagination cursor value. */
  cursor?: string;
  hubId?: string;
  isActive?: boolean | null;
  /** Number of results to return per page. */
  pageSize?: number;
  search?: string;
  status?: "available" | "in_use" | "out_of_service";
  type?: "bus" | "van" | "car" | "truck";
};
export type CreateVehicleApiResponse = /** status 200  */ Vehicle | /** status 201  */ Vehicle;
export type CreateVehicleApiArg = {
  vehicleCreateRequest: VehicleCreateRequest;
};
export type GetVehicleApiResponse = /** status 200  */ Vehicle;
export type GetVehicleApiArg = {
  vehicleId: string;
};
export type UpdateVehicleApiResponse = /** status 200  */ Vehicle;
export type UpdateVehicleApiArg = {
  vehicleId: string;
  patchedVehicleUpdateRequest: PatchedVehicleUpdateRequest;
};
export type GetVehicleChecklistApiResponse = /** status 200  */ VehicleChecklist;
export type GetVehicleChecklistApiArg = {
  campaignId?: string;
  vehicleId: string;
};
export type GetVehicleInspectionStatusApiResponse = /** status 200  */ WorklistVehicle;
export type GetVehicleInspectionStatusApiArg = {
  vehicleId: string;
};
export type GetVehiclePlannedWorkApiResponse = /** status 200  */ PlannedWork;
export type GetVehiclePlannedWorkApiArg = {
  payloadKg?: number;
  seatCount?: number;
  vehicleId: string;
};
export type AnalyticsFigures = {
  start_date: string;
  /** Inclusive. */
  end_date: string;
  /** By pickup date, in any status. */
  request_count: number;
  requests_per_day: number;
  /** Requests whose pickup stop the vehicle reached. */
  pickup_count: number;
  on_time_pickup_count: number;
  on_time_pickup_percent: number | null;
  /** Never served, and so not part of pickup_count. */
  unserved_request_count: number;
  scored_trip_count: number;
  average_trip_score: number | null;
  /** Null for a period in the future. */
  open_defect_count: number | null;
  /** Part of open_defect_count. */
  critical_defect_count: number | null;
  active_campaign_count: number;
  campaign_target_count: number;
  campaign_inspected_count: number;
  campaign_completion_percent: number | null;
};
export type AnalyticsChanges = {
  requests_per_day: number;
  /** In percentage points. */
  on_time_pickup_percent: number | null;
  average_trip_score: number | null;
  open_defect_count: number | null;
};
export type BucketSize = "day" | "week" | "month";
export type AnalyticsCampaign = {
  start_date: string;
  /** Inclusive. */
  end_date: string;
  id: string;
  title: string;
  is_active: boolean;
  target_count: number;
  inspected_count: number;
  completion_percent: number;
};
export type AnalyticsReport = {
  /** Null for all hubs. */
  hub_name: string | null;
  totals: AnalyticsFigures;
  /** The same number of days, directly before the range. */
  previous_totals: AnalyticsFigures;
  changes: AnalyticsChanges;
  bucket_size: BucketSize;
  /** One item for each bucket, oldest first, with no gaps. */
  series: AnalyticsFigures[];
  campaigns: AnalyticsCampaign[];
};
export type ErrorBody = {
  code: string;
  message: string;
  field_errors: {
    [key: string]: string[];
  };
};
export type TokenPair = {
  access: string;
  refresh: string;
};
export type SignInRequest = {
  email: string;
  password: string;
};
export type RefreshTokenRequest = {
  refresh: string;
};
export type PasswordCodeRedemptionRequest = {
  email: string;
  /** 8 digits. Spaces are ignored. */
  code: string;
  password: string;
};
export type PasswordCodeRecipientRequest = {
  email: string;
};
export type AccessToken = {
  access: string;
};
export type UnavailableReason = "out_of_service" | "busy" | "too_few_seats" | "payload_too_low";
export type DriverOption = {
  unavailable_reason: UnavailableReason | null;
  busy_until_at: string | null;
  free_until_at: string | null;
  id: string;
  name: string;
  hub_name: string | null;
};
export type PaginatedDriverOptionList = {
  next?: string | null;
  previous?: string | null;
  results: DriverOption[];
};
export type VehicleType = "bus" | "van" | "car" | "truck";
export type VehicleOption = {
  id: string;
  plate: string;
  type: VehicleType;
  /** Excludes the driver's seat. */
  seat_count: number;
  payload_kg: number;
  hub_name: string;
  unavailable_reason: UnavailableReason | null;
  busy_until_at: string | null;
  free_until_at: string | null;
};
export type PaginatedVehicleOptionList = {
  next?: string | null;
  previous?: string | null;
  results: VehicleOption[];
};
export type OwnerDepartment = "workshop" | "hse";
export type CampaignStatus = "draft" | "active" | "ended";
export type CampaignSummary = {
  id: string;
  title: string;
  focus: string;
  owner_department: OwnerDepartment;
  status: CampaignStatus;
  start_date: string;
  /** Inclusive. */
  end_date: string;
  template_id: string;
  template_name: string;
  inspected_count: number;
  target_count: number;
  has_started: boolean;
  /** Days after today until the end date, or 0. */
  remaining_day_count: number;
};
export type PaginatedCampaignSummaryList = {
  next?: string | null;
  previous?: string | null;
  results: CampaignSummary[];
};
export type Inspector = {
  id: string;
  name: string;
  hub_name: string | null;
};
export type InspectedVehicle = {
  id: string;
  plate: string;
  type: VehicleType;
  hub_name: string;
  is_out_of_service: boolean;
  is_active: boolean;
};
export type CampaignFindings = {
  defect_count: number;
  open_defect_count: number;
  out_of_service_vehicles: InspectedVehicle[];
};
export type Campaign = {
  id: string;
  title: string;
  focus: string;
  owner_department: OwnerDepartment;
  status: CampaignStatus;
  start_date: string;
  /** Inclusive. */
  end_date: string;
  template_id: string;
  template_name: string;
  inspected_count: number;
  target_count: number;
  has_started: boolean;
  /** Days after today until the end date, or 0. */
  remaining_day_count: number;
  owner_name: string;
  inspectors: Inspector[];
  /** Null for all vehicles. */
  vehicle_ids: string[] | null;
  findings: CampaignFindings;
};
export type CampaignCreateRequest = {
  id?: string;
  title: string;
  focus: string;
  owner_department: OwnerDepartment;
  start_date: string;
  end_date: string;
  template_id: string;
  inspector_ids: string[];
  /** Null for all vehicles. */
  vehicle_ids: string[] | null;
};
export type PatchedCampaignFieldsRequest = {
  title?: string;
  focus?: string;
  owner_department?: OwnerDepartment;
  start_date?: string;
  end_date?: string;
  template_id?: string;
  inspector_ids?: string[];
  /** Null for all vehicles. */
  vehicle_ids?: string[] | null;
};
export type CampaignTarget = {
  vehicle: InspectedVehicle;
  /** When the campaign first covered the vehicle. */
  inspected_at: string | null;
  /** Its latest inspection in the campaign. */
  inspection_id: string | null;
  /** The failed items of that inspection. */
  defect_count: number | null;
};
export type PaginatedCampaignTargetList = {
  next?: string | null;
  previous?: string | null;
  results: CampaignTarget[];
};
export type CampaignCounts = {
  active_count: number;
  draft_count: number;
  ended_count: number;
};
export type ChecklistTemplateSummary = {
  id: string;
  name: string;
  is_routine: boolean;
  is_active: boolean;
  item_count: number;
  critical_item_count: number;
};
export type PaginatedChecklistTemplateSummaryList = {
  next?: string | null;
  previous?: string | null;
  results: ChecklistTemplateSummary[];
};
export type ChecklistItem = {
  code: string;
  label: string;
  is_critical: boolean;
};
export type ChecklistTemplate = {
  id: string;
  name: string;
  is_routine: boolean;
  is_active: boolean;
  item_count: number;
  critical_item_count: number;
  items: ChecklistItem[];
};
export type ChecklistItemFieldsRequest = {
  /** Identifies the inspected part in every template. A pass closes the open defect with the same code. */
  code: string;
  label: string;
  is_critical?: boolean;
};
export type ChecklistTemplateCreateRequest = {
  id?: string;
  name: string;
  items: ChecklistItemFieldsRequest[];
};
export type ChecklistTemplateUpdateRequest = {
  name: string;
  items: ChecklistItemFieldsRequest[];
  is_active: boolean;
};
export type Defect = {
  id: string;
  vehicle: InspectedVehicle;
  code: string;
  label: string;
  remark: string;
  photo_id: string;
  inspection_id: string;
  inspector_name: string;
  is_critical: boolean;
  is_open: boolean;
  opened_at: string;
  closed_at: string | null;
};
export type PaginatedDefectList = {
  next?: string | null;
  previous?: string | null;
  results: Defect[];
};
export type DefectReport = {
  inspection_id: string;
  inspected_at: string;
  inspector_name: string;
  is_critical: boolean;
  remark: string;
  photo_id: string;
};
export type DefectDetail = {
  id: string;
  vehicle: InspectedVehicle;
  code: string;
  label: string;
  remark: string;
  photo_id: string;
  inspection_id: string;
  inspector_name: string;
  is_critical: boolean;
  is_open: boolean;
  opened_at: string;
  closed_at: string | null;
  /** Every fail, newest first. */
  reports: DefectReport[];
  closing_inspection_id: string | null;
  closing_inspector_name: string | null;
};
export type DefectCounts = {
  open_count: number;
  open_critical_count: number;
  closed_count: number;
  out_of_service_count: number;
};
export type DriverScore = {
  /** Over the hub's trips of the last 30 days. */
  average_score: number | null;
};
export type Health = {
  is_redis_reachable: boolean;
};
export type Hub = {
  id: string;
  name: string;
  is_active: boolean;
  location_count: number;
};
export type PaginatedHubList = {
  next?: string | null;
  previous?: string | null;
  results: Hub[];
};
export type HubCreateRequest = {
  id?: string;
  name: string;
};
export type PatchedHubUpdateRequest = {
  name?: string;
  is_active?: boolean;
};
export type ImportKind = "users" | "locations" | "vehicles";
export type ImportStatus = "checking" | "ready" | "saving" | "completed" | "failed";
export type ImportJob = {
  id: string;
  kind: ImportKind;
  file_name: string;
  created_at: string;
  status: ImportStatus;
  /** Of the current step, while the status is checking or saving. */
  progress_percent: number;
  /** Why the job failed. Nothing was saved. */
  error_message: string;
  /** Above 1 if records changed before a confirmed preview was saved, so it was rebuilt. */
  preview_version: number;
  /** The file's unrecognised headers. */
  ignored_columns: string[];
  created_count: number;
  updated_count: number;
  unchanged_count: number;
  refused_count: number;
  /** Planned trips and journeys. */
  affected_work_count: number;
};
export type PaginatedImportJobList = {
  next?: string | null;
  previous?: string | null;
  results: ImportJob[];
};
export type ImportUploadRequest = {
  id?: string;
  kind: ImportKind;
  file: Blob;
};
export type ImportConfirmationRequest = {
  /** That of the preview on screen. */
  preview_version: number;
  /** Save the other rows. Without this, a refused row blocks the import. */
  can_skip_refused_rows?: boolean;
};
export type ImportOutcome = "created" | "updated" | "unchanged" | "refused";
export type ImportCellChange = {
  column: string;
  old_value: string;
  new_value: string;
};
export type ImportCellError = {
  /** Null for an error on the whole row. */
  column: string | null;
  value: string;
  message: string;
};
export type ImportRow = {
  /** As a spreadsheet shows it. */
  row_number: number;
  outcome: ImportOutcome;
  label: string;
  /** The values of a created record. */
  summary: string;
  /** Only for an updated record. */
  cell_changes: ImportCellChange[];
  cell_errors: ImportCellError[];
  affected_work_count: number;
};
export type PaginatedImportRowList = {
  next?: string | null;
  previous?: string | null;
  results: ImportRow[];
};
export type ImportColumn = {
  header: string;
  /** For a new record. */
  is_required: boolean;
  example: string;
  description: string;
};
export type ImportGuide = {
  /** Rows are matched by the first. */
  columns: ImportColumn[];
  max_file_bytes: number;
  max_row_count: number;
};
export type WorklistCampaign = {
  id: string;
  title: string;
  focus: string;
  owner_department: OwnerDepartment;
  status: CampaignStatus;
  start_date: string;
  /** Inclusive. */
  end_date: string;
  template_id: string;
  template_name: string;
  inspected_count: number;
  target_count: number;
  has_started: boolean;
  /** Days after today until the end date, or 0. */
  remaining_day_count: number;
  items: ChecklistItem[];
  /** Active vehicles, by plate. */
  remaining_vehicle_ids: string[];
};
export type CampaignWorklist = {
  campaigns: WorklistCampaign[];
};
export type VehicleStatus = "available" | "in_use" | "out_of_service";
export type OpenDefect = {
  code: string;
  label: string;
  is_critical: boolean;
  id: string;
  remark_excerpt: string;
  opened_at: string;
};
export type WorklistVehicle = {
  id: string;
  plate: string;
  type: VehicleType;
  hub_name: string;
  status: VehicleStatus;
  /** Today for a vehicle without a routine inspection. */
  routine_due_date: string;
  last_routine_inspection_at: string | null;
  odometer_km: number | null;
  odometer_read_at: string | null;
  /** Critical first. */
  open_defects: OpenDefect[];
};
export type VehicleWorklist = {
  vehicles: WorklistVehicle[];
};
export type InspectionKind = "routine" | "campaign";
export type VehicleEffect = "kept_in_service" | "taken_out_of_service" | "kept_out_of_service" | "returned_to_service";
export type InspectionSummary = {
  id: string;
  vehicle: InspectedVehicle;
  kind: InspectionKind;
  template_id: string;
  template_name: string;
  campaign_id: string | null;
  campaign_title: string | null;
  inspector_id: string;
  inspector_name: string;
  inspected_at: string;
  odometer_km: number;
  /** The number of failed items. */
  defect_count: number;
  critical_defect_count: number;
  vehicle_effect: VehicleEffect;
};
export type PaginatedInspectionSummaryList = {
  next?: string | null;
  previous?: string | null;
  results: InspectionSummary[];
};
export type ItemResult = "pass" | "fail" | "na";
export type InspectionResult = {
  code: string;
  label: string;
  result: ItemResult;
  /** True only for a critical fail. */
  is_critical: boolean;
  remark: string;
  photo_id: string | null;
  defect_id: string | null;
};
export type Inspection = {
  id: string;
  vehicle: InspectedVehicle;
  kind: InspectionKind;
  template_id: string;
  template_name: string;
  campaign_id: string | null;
  campaign_title: string | null;
  inspector_id: string;
  inspector_name: string;
  inspected_at: string;
  odometer_km: number;
  /** The number of failed items. */
  defect_count: number;
  critical_defect_count: number;
  vehicle_effect: VehicleEffect;
  signature_name: string;
  submitted_at: string;
  results: InspectionResult[];
  /** A later inspection changed the service status, so `vehicle_effect` no longer holds. */
  is_effect_superseded: boolean;
  /** The defects that this inspection passed. */
  closed_defects: Defect[];
  /** The defects that the vehicle has now. */
  open_defects: Defect[];
};
export type InspectionAnswerRequest = {
  /** Identifies the inspected part in every template. A pass closes the open defect with the same code. */
  code: string;
  label: string;
  is_critical?: boolean;
  result: ItemResult;
  remark?: string;
  photo_id?: string | null;
};
export type InspectionCreateRequest = {
  id?: string;
  vehicle_id: string;
  template_id: string;
  campaign_id?: string | null;
  odometer_km: number;
  signature_name: string;
  inspected_at?: string;
  results: InspectionAnswerRequest[];
};
export type PaginatedInspectorList = {
  next?: string | null;
  previous?: string | null;
  results: Inspector[];
};
export type JourneyStatus = "draft" | "dispatched" | "in_progress" | "completed" | "cancelled";
export type VehicleSummary = {
  id: string;
  plate: string;
  type: VehicleType;
  /** Excludes the driver's seat. */
  seat_count: number;
  payload_kg: number;
};
export type DriverSummary = {
  id: string;
  name: string;
};
export type JourneyFlag =
  | "quantity_difference"
  | "loaded_off_plan"
  | "received_after_cancellation"
  | "former_driver"
  | "loading_not_recorded"
  | "out_of_order"
  | "conflict";
export type JourneySummary = {
  id: string;
  reference: string;
  status: JourneyStatus;
  /** Null only in a draft. */
  vehicle: VehicleSummary | null;
  /** Null only in a draft. */
  driver: DriverSummary | null;
  planned_start_at: string;
  planned_end_at: string;
  /** The locations in driving order. */
  route_names: string[];
  cargo_names: string[];
  segment_count: number;
  completed_segment_count: number;
  flags: JourneyFlag[];
  /** It has flags that no planner has reviewed. */
  is_review_required: boolean;
  is_reassignment_required: boolean;
  /** A review or a reassignment is required. */
  is_attention_required: boolean;
};
export type PaginatedJourneySummaryList = {
  next?: string | null;
  previous?: string | null;
  results: JourneySummary[];
};
export type LocationSummary = {
  id: string;
  name: string;
  latitude: number;
  longitude: number;
};
export type SegmentStatus = "planned" | "loading" | "in_transit" | "unloading" | "completed";
export type SegmentEventType = "load_start" | "load_end" | "unload_start" | "unload_end";
export type Role =
  "requestor" | "planner" | "driver" | "clerk" | "inspector" | "campaign_owner" | "manager" | "administrator";
export type SegmentEvent = {
  id: string;
  type: SegmentEventType;
  occurred_at: string;
  quantity: string | null;
  remark: string;
  author_name: string;
  author_role: Role;
  /** A path on this server that needs the access token. */
  photo_url: string | null;
  /** False if another event of its type outranks it. */
  is_kept: boolean;
  flags: JourneyFlag[];
};
export type SegmentConflict = {
  type: SegmentEventType;
  kept_event_id: string;
  replaced_event_ids: string[];
};
export type Segment = {
  id: string;
  /** Starts at 1. */
  sequence: number;
  origin: LocationSummary;
  destination: LocationSummary;
  cargo: string;
  planned_quantity: string;
  quantity_unit: string;
  weight_kg: number | null;
  planned_start_at: string;
  planned_end_at: string;
  status: SegmentStatus;
  load_start_at: string | null;
  load_end_at: string | null;
  unload_start_at: string | null;
  unload_end_at: string | null;
  loaded_quantity: string | null;
  unloaded_quantity: string | null;
  /** Unloaded minus loaded. Negative means short. */
  quantity_difference: string | null;
  flags: JourneyFlag[];
  /** In type order, with the kept event of each type first. */
  events: SegmentEvent[];
  conflicts: SegmentConflict[];
  can_record_loading: boolean;
  can_record_unloading: boolean;
  is_clerk_at_origin: boolean;
  is_clerk_at_destination: boolean;
};
export type Journey = {
  id: string;
  reference: string;
  status: JourneyStatus;
  /** Null only in a draft. */
  vehicle: VehicleSummary | null;
  /** Null only in a draft. */
  driver: DriverSummary | null;
  planned_start_at: string;
  planned_end_at: string;
  /** The locations in driving order. */
  route_names: string[];
  cargo_names: string[];
  segment_count: number;
  completed_segment_count: number;
  flags: JourneyFlag[];
  /** It has flags that no planner has reviewed. */
  is_review_required: boolean;
  is_reassignment_required: boolean;
  /** A review or a reassignment is required. */
  is_attention_required: boolean;
  planner_name: string;
  sent_at: string | null;
  /** When the server marked it completed or cancelled. */
  closed_at: string | null;
  updated_at: string;
  cancellation_reason: string;
  reassignment_reason: string | null;
  segments: Segment[];
};
export type SegmentPlanRequest = {
  origin_id: string;
  destination_id: string;
  cargo: string;
  planned_quantity: string;
  quantity_unit: string;
  weight_kg?: number | null;
  planned_start_at: string;
  planned_end_at: string;
};
export type JourneyCreateRequest = {
  id?: string;
  vehicle_id?: string | null;
  driver_id?: string | null;
  segments: SegmentPlanRequest[];
};
export type JourneyDraftRequest = {
  vehicle_id?: string | null;
  driver_id?: string | null;
  segments: SegmentPlanRequest[];
};
export type JourneyCancellationRequest = {
  reason: string;
};
export type JourneyAssignmentRequest = {
  vehicle_id: string;
  driver_id: string;
};
export type PaginatedJourneyList = {
  next?: string | null;
  previous?: string | null;
  results: Journey[];
};
export type JourneyCounts = {
  draft_count: number;
  dispatched_count: number;
  in_progress_count: number;
  attention_required_count: number;
};
export type Location = {
  id: string;
  name: string;
  latitude: number;
  longitude: number;
  hub_id: string;
  hub_name: string;
  is_active: boolean;
};
export type PaginatedLocationList = {
  next?: string | null;
  previous?: string | null;
  results: Location[];
};
export type LocationCreateRequest = {
  id?: string;
  name: string;
  latitude: number;
  longitude: number;
  hub_id: string;
};
export type PatchedLocationUpdateRequest = {
  name?: string;
  latitude?: number;
  longitude?: number;
  hub_id?: string;
  is_active?: boolean;
};
export type ReservationKind = "trip" | "journey";
export type PlannedWorkItem = {
  id: string;
  kind: ReservationKind;
  reference: string;
  starts_at: string;
  ends_at: string;
  is_running: boolean;
  hub_name: string;
  vehicle_plate: string;
  driver_name: string;
};
export type PlannedWork = {
  trip_count: number;
  journey_count: number;
  /** The earliest 20. */
  items: PlannedWorkItem[];
};
export type Profile = {
  id: string;
  name: string;
  email: string;
  employee_number: string;
  roles: Role[];
  hub_id: string | null;
  hub_name: string | null;
  locations: LocationSummary[];
  is_commute_entitled: boolean;
  has_accepted_privacy_notice: boolean;
  time_zone: string;
};
export type PasswordChangeRequest = {
  current_password: string;
  new_password: string;
};
export type NotificationTarget =
  | "requestor_request"
  | "planner_queue"
  | "planner_trip"
  | "planner_journey"
  | "driver_home"
  | "driver_trip"
  | "driver_journey"
  | "clerk_loads"
  | "inspector_home"
  | "owner_campaign"
  | "owner_vehicle";
export type Notification = {
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
  target_id: string | null;
  is_read: boolean;
  created_at: string;
};
export type PaginatedNotificationList = {
  next?: string | null;
  previous?: string | null;
  results: Notification[];
};
export type MarkReadRequest = {
  /** Omit to mark the whole inbox. */
  notification_ids?: string[];
};
export type InboxSummary = {
  unread_count: number;
};
export type Photo = {
  id: string;
};
export type PhotoUploadRequest = {
  id?: string;
  file: Blob;
};
export type PrivacyNotice = {
  version: number;
  text: string;
  published_at: string;
};
export type PrivacyAcknowledgementRequest = {
  version: number;
};
export type PrivacyNoticePublicationRequest = {
  /** The current version plus one. */
  version: number;
  /** Paragraphs. A line that starts with "# " is a heading. */
  text: string;
};
export type PushRegistrationRequest = {
  token: string;
};
export type RequestStatus = "submitted" | "assigned" | "in_progress" | "completed" | "cancelled" | "no_show";
export type CommuteRequest = {
  id: string;
  status: RequestStatus;
  requestor_name: string;
  pickup_location: LocationSummary;
  dropoff_location: LocationSummary;
  pickup_at: string;
  passenger_count: number;
  note: string;
  /** Still unassigned 30 minutes before its pickup. */
  is_urgent: boolean;
  /** Back in the queue after it was on a trip. */
  is_returned: boolean;
  created_at: string;
  trip_id: string | null;
};
export type PaginatedCommuteRequestList = {
  next?: string | null;
  previous?: string | null;
  results: CommuteRequest[];
};
export type RequestStatusChange = {
  status: RequestStatus;
  occurred_at: string;
  reason: string;
};
export type RideStop = {
  /** Starts at 1, and never changes after Start. */
  sequence: number;
  planned_at: string;
  arrived_at: string | null;
};
export type PassengerOutcome = "pending" | "picked_up" | "dropped" | "no_show" | "cancelled";
export type Ride = {
  trip_reference: string;
  vehicle: VehicleSummary;
  driver_first_name: string;
  pickup_stop: RideStop;
  dropoff_stop: RideStop;
  outcome: PassengerOutcome;
  outcome_at: string | null;
  picked_up_at: string | null;
};
export type CommuteRequestDetail = {
  id: string;
  status: RequestStatus;
  requestor_name: string;
  pickup_location: LocationSummary;
  dropoff_location: LocationSummary;
  pickup_at: string;
  passenger_count: number;
  note: string;
  /** Still unassigned 30 minutes before its pickup. */
  is_urgent: boolean;
  /** Back in the queue after it was on a trip. */
  is_returned: boolean;
  created_at: string;
  trip_id: string | null;
  can_requestor_cancel: boolean;
  /** Oldest first. */
  status_changes: RequestStatusChange[];
  ride: Ride | null;
};
export type CommuteRequestCreateRequest = {
  id?: string;
  pickup_location_id: string;
  dropoff_location_id: string;
  pickup_at: string;
  passenger_count: number;
  note?: string;
};
export type ReasonRequest = {
  reason?: string;
};
export type OpenRequests = {
  /** Earliest first. */
  requests: CommuteRequestDetail[];
  max_open_request_count: number;
};
export type QueueDay = {
  date: string;
  request_count: number;
};
export type QueueHour = {
  /** Counts the urgent and returned requests of this hour. */
  is_priority: boolean;
  starts_at: string;
  request_count: number;
  passenger_count: number;
};
export type QueueSummary = {
  waiting_count: number;
  urgent_count: number;
  earliest_urgent_pickup_at: string | null;
  returned_count: number;
  days: QueueDay[];
  /** The totals of the list's sections, in the list's order. */
  hours: QueueHour[];
};
export type SegmentEventPhotoRequest = {
  photo_id: string;
};
export type SegmentCorrectionCreateRequest = {
  id?: string;
  type: SegmentEventType;
  occurred_at: string;
  /** Required for load_end and unload_end. */
  quantity?: string | null;
  reason: string;
};
export type SegmentEventCreateRequest = {
  id?: string;
  type: SegmentEventType;
  occurred_at: string;
  /** Required for load_end and unload_end. */
  quantity?: string | null;
  remark?: string;
  /** Accept an unload_start although the load_end may still be on another phone. */
  is_loading_unconfirmed?: boolean;
};
export type SetupSummary = {
  hub_count: number;
  location_count: number;
  vehicle_count: number;
  out_of_service_count: number;
  /** Includes invited users and the caller. */
  user_count: number;
  planner_count: number;
  driver_count: number;
};
export type SuggestionRunStatus = "queued" | "solving" | "completed" | "failed";
export type CommuteRequestSummary = {
  id: string;
  status: RequestStatus;
  requestor_name: string;
  pickup_location: LocationSummary;
  dropoff_location: LocationSummary;
  pickup_at: string;
  passenger_count: number;
  note: string;
  /** Still unassigned 30 minutes before its pickup. */
  is_urgent: boolean;
  /** Back in the queue after it was on a trip. */
  is_returned: boolean;
  created_at: string;
};
export type SuggestedStop = {
  sequence: number;
  location: LocationSummary;
  planned_at: string;
};
export type TripSuggestion = {
  /** Also the trip's id. Send it as `id` when the builder saves this suggestion. */
  id: string;
  planned_start_at: string;
  planned_end_at: string;
  vehicle: VehicleSummary;
  driver: DriverSummary;
  passenger_count: number;
  requests: CommuteRequestSummary[];
  stops: SuggestedStop[];
  /** Null until the trip is created. */
  trip_reference: string | null;
  /** Why the trip could not be created, if it was tried. */
  refusal_message: string | null;
};
export type UnplacedReason = "pickup_window_missed" | "too_few_seats" | "no_driver_free" | "no_vehicle_free";
export type UnplacedRide = {
  request: CommuteRequestSummary;
  reason: UnplacedReason;
  message: string;
};
export type SuggestionRun = {
  id: string;
  /** Null for every date. */
  date: string | null;
  start_hour: number;
  /** Exclusive. */
  end_hour: number;
  search: string;
  status: SuggestionRunStatus;
  progress_percent: number;
  request_count: number;
  pooled_request_count: number;
  /** Against one direct trip for each pooled request. Negative is shorter; null without trips. */
  distance_change_percent: number | null;
  suggestions: TripSuggestion[];
  unplaced_requests: UnplacedRide[];
};
export type SuggestionRunCreateRequest = {
  id?: string;
  search?: string;
  /** Omit for every date. */
  date?: string;
  start_hour?: number;
  /** Exclusive. */
  end_hour?: number;
};
export type SuggestionSelectionRequest = {
  suggestion_ids: string[];
};
export type TripStatus = "assigned" | "in_progress" | "closed" | "cancelled";
export type StopSummary = {
  sequence: number;
  /** Null before the first position, and for a reached or skipped stop. */
  estimated_arrival_at: string | null;
  arrived_at: string | null;
  location: LocationSummary;
  planned_at: string;
};
export type RouteSummary = {
  origin_name: string;
  destination_name: string;
  /** Without skipped stops. */
  stop_count: number;
  reached_stop_count: number;
  /** Null unless the trip is running and has a stop left. */
  next_stop: StopSummary | null;
  /** How late the vehicle is expected at the next stop. */
  delay_minutes: number;
};
export type TripPosition = {
  latitude: number;
  longitude: number;
  speed_kmh: number | null;
  recorded_at: string;
};
export type AttentionReason = "reassign" | "not_started" | "location_delayed" | "late";
export type ScoreBreakdown = {
  mean_lateness_minutes: number;
  lateness_penalty: number;
  overspeed_sample_count: number;
  overspeed_penalty: number;
  max_speed_kmh: number | null;
  max_speed_at: string | null;
  unmarked_passenger_count: number;
  unmarked_penalty: number;
  /** The share of the trip's duration with positions, from 0 to 1. */
  tracked_ratio: number;
  closed_by_name: string;
  is_closed_by_planner: boolean;
};
export type TripSummary = {
  id: string;
  reference: string;
  status: TripStatus;
  vehicle: VehicleSummary;
  driver: DriverSummary;
  /** The seats booked, without cancelled requests. */
  passenger_count: number;
  /** The planned time of the first stop. */
  planned_start_at: string;
  /** The planned time of the last stop. */
  planned_end_at: string;
  started_at: string | null;
  closed_at: string | null;
  route: RouteSummary;
  position: TripPosition | null;
  /** The most severe first. */
  attention_reasons: AttentionReason[];
  is_reassignment_required: boolean;
  reassignment_reason: string | null;
  score: number | null;
  score_breakdown: ScoreBreakdown | null;
};
export type PaginatedTripSummaryList = {
  next?: string | null;
  previous?: string | null;
  results: TripSummary[];
};
export type TripStop = {
  sequence: number;
  /** Null before the first position, and for a reached or skipped stop. */
  estimated_arrival_at: string | null;
  arrived_at: string | null;
  location: LocationSummary;
  planned_at: string;
  /** Cancellations or no-shows left the stop unused. */
  is_skipped: boolean;
  pickup_count: number;
  dropoff_count: number;
};
export type TripPassenger = {
  request_id: string;
  name: string;
  passenger_count: number;
  note: string;
  requested_pickup_at: string;
  pickup_stop_sequence: number;
  dropoff_stop_sequence: number;
  outcome: PassengerOutcome;
  outcome_at: string | null;
  picked_up_at: string | null;
};
export type Trip = {
  id: string;
  reference: string;
  status: TripStatus;
  vehicle: VehicleSummary;
  driver: DriverSummary;
  /** The seats booked, without cancelled requests. */
  passenger_count: number;
  /** The planned time of the first stop. */
  planned_start_at: string;
  /** The planned time of the last stop. */
  planned_end_at: string;
  started_at: string | null;
  closed_at: string | null;
  route: RouteSummary;
  position: TripPosition | null;
  /** The most severe first. */
  attention_reasons: AttentionReason[];
  is_reassignment_required: boolean;
  reassignment_reason: string | null;
  score: number | null;
  score_breakdown: ScoreBreakdown | null;
  start_available_at: string;
  /** The reason given for closing or cancelling. */
  end_reason: string;
  stops: TripStop[];
  passengers: TripPassenger[];
};
export type PlannedStopRequest = {
  location_id: string;
  planned_at: string;
};
export type TripCreateRequest = {
  id?: string;
  request_ids: string[];
  vehicle_id: string;
  driver_id: string;
  stops: PlannedStopRequest[];
};
export type TripPlanRequest = {
  request_ids: string[];
  vehicle_id: string;
  driver_id: string;
  stops: PlannedStopRequest[];
};
export type TripCloseRequest = {
  /** Defaults to the time of receipt. */
  occurred_at?: string;
  reason?: string;
};
export type LiveStop = {
  sequence: number;
  /** Null before the first position, and for a reached or skipped stop. */
  estimated_arrival_at: string | null;
  arrived_at: string | null;
};
export type LiveState = {
  status: TripStatus;
  position: TripPosition | null;
  /** A passenger's pickup, then the drop-off. For anyone else, the next stop. */
  target_stop_sequence: number | null;
  /** At the target stop. The arrival time once the vehicle is there. */
  estimated_arrival_at: string | null;
  /** In a straight line to the target stop. */
  distance_km: number | null;
  /** A requestor gets only the own pickup and drop-off. */
  stops: LiveStop[];
};
export type DriverOutcome = "picked_up" | "dropped" | "no_show";
export type OutcomeReportRequest = {
  /** Defaults to the time of receipt. */
  occurred_at?: string;
  outcome: DriverOutcome;
};
export type PositionReceipt = {
  /** The phone stops sharing when the trip is closed. */
  status: TripStatus;
};
export type PositionSampleRequest = {
  latitude: number;
  longitude: number;
  /** Null or negative if unknown. */
  speed_kmh?: number | null;
  accuracy_m?: number | null;
  recorded_at: string;
};
export type PositionBatchRequest = {
  positions: PositionSampleRequest[];
};
export type TripAssignmentRequest = {
  vehicle_id: string;
  driver_id: string;
};
export type DriverActionRequest = {
  /** Defaults to the time of receipt. */
  occurred_at?: string;
};
export type LiveBoard = {
  /** Running or not, the most severe first. */
  attention_trips: TripSummary[];
  /** The running trips that need no attention. */
  running_trips: TripSummary[];
  /** The next 20 of today's unstarted trips. */
  upcoming_trips: TripSummary[];
  /** Includes the running trips that need attention. */
  running_count: number;
  /** Not limited to 20. */
  upcoming_count: number;
};
export type ProposedPassenger = {
  request_id: string;
  name: string;
  passenger_count: number;
  requested_pickup_at: string;
};
export type ProposedStop = {
  location: LocationSummary;
  planned_at: string;
  pickup_count: number;
  dropoff_count: number;
  pickups: ProposedPassenger[];
  dropoffs: ProposedPassenger[];
};
export type RouteError = {
  code: string;
  message: string;
  /** "stops", or a path such as "stops.1.planned_at". */
  field: string;
};
export type TripProposal = {
  requests: CommuteRequest[];
  passenger_count: number;
  stops: ProposedStop[];
  /** The `starts_at` of the availability lists. */
  reservation_starts_at: string;
  /** The `ends_at` of the availability lists. */
  reservation_ends_at: string;
  /** Why these stops would be refused when saved. */
  error: RouteError | null;
};
export type DraftStopRequest = {
  location_id: string;
  /** Omit to have the time proposed. */
  planned_at?: string | null;
};
export type TripDraftRequest = {
  request_ids: string[];
  /** Omit to have the order proposed. */
  stops?: DraftStopRequest[];
};
export type DailyScore = {
  date: string;
  average_score: number;
  trip_count: number;
};
export type ScoreSummary = {
  start_date: string;
  end_date: string;
  trip_count: number;
  average_score: number | null;
  /** Against the preceding 30 days. */
  average_score_change: number | null;
  /** Only the days with a closed trip. */
  series: DailyScore[];
};
export type TodayTrips = {
  /** By planned start. Includes the trips that closed today. */
  trips: Trip[];
};
export type UserStatus = "active" | "invited" | "inactive";
export type User = {
  id: string;
  name: string;
  email: string;
  employee_number: string;
  /** An invited user has not set a password yet. */
  status: UserStatus;
  is_active: boolean;
  roles: Role[];
  hub_id: string | null;
  hub_name: string | null;
  locations: LocationSummary[];
  is_commute_entitled: boolean;
  last_sign_in_at: string | null;
  created_at: string;
};
export type PaginatedUserList = {
  next?: string | null;
  previous?: string | null;
  results: User[];
};
export type UserCreateRequest = {
  id?: string;
  name: string;
  email: string;
  employee_number: string;
  roles: Role[];
  hub_id?: string | null;
  location_ids?: string[];
  is_commute_entitled?: boolean;
  is_active?: boolean;
  /** For staff with no mailbox. Replaces the invitation. */
  password?: string;
};
export type PatchedUserUpdateRequest = {
  name?: string;
  email?: string;
  employee_number?: string;
  roles?: Role[];
  hub_id?: string | null;
  location_ids?: string[];
  is_commute_entitled?: boolean;
  is_active?: boolean;
  /** For staff with no mailbox. Replaces the invitation. */
  password?: string;
};
export type UserCounts = {
  /** Includes invited users. */
  active_count: number;
  invited_count: number;
  inactive_count: number;
};
export type Vehicle = {
  id: string;
  plate: string;
  type: VehicleType;
  /** Excludes the driver's seat. */
  seat_count: number;
  payload_kg: number;
  status: VehicleStatus;
  hub_id: string;
  hub_name: string;
  is_active: boolean;
  last_routine_inspection_at: string | null;
  odometer_km: number | null;
};
export type PaginatedVehicleList = {
  next?: string | null;
  previous?: string | null;
  results: Vehicle[];
};
export type VehicleCreateRequest = {
  id?: string;
  plate: string;
  type: VehicleType;
  /** Excludes the driver's seat. */
  seat_count: number;
  payload_kg: number;
  hub_id: string;
};
export type PatchedVehicleUpdateRequest = {
  plate?: string;
  type?: VehicleType;
  /** Excludes the driver's seat. */
  seat_count?: number;
  payload_kg?: number;
  hub_id?: string;
  is_active?: boolean;
};
export type VehicleChecklistItem = {
  code: string;
  label: string;
  is_critical: boolean;
  open_defect: OpenDefect | null;
};
export type VehicleChecklist = {
  template_id: string;
  template_name: string;
  vehicle: WorklistVehicle;
  items: VehicleChecklistItem[];
};
export const {
  useGetAnalyticsQuery,
  useExportAnalyticsQuery,
  useSignInMutation,
  useSignOutMutation,
  useSetPasswordWithCodeMutation,
  useRequestPasswordCodeMutation,
  useRefreshAccessTokenMutation,
  useListDriverOptionsQuery,
  useListVehicleOptionsQuery,
  useListCampaignsQuery,
  useCreateCampaignMutation,
  useGetCampaignQuery,
  useUpdateCampaignMutation,
  useDiscardCampaignMutation,
  usePublishCampaignMutation,
  useListCampaignTargetsQuery,
  useGetCampaignCountsQuery,
  useListChecklistTemplatesQuery,
  useCreateChecklistTemplateMutation,
  useGetChecklistTemplateQuery,
  useUpdateChecklistTemplateMutation,
  useGetRoutineTemplateQuery,
  useListDefectsQuery,
  useGetDefectQuery,
  useGetDefectCountsQuery,
  useGetDriverScoreQuery,
  useGetHealthQuery,
  useListHubsQuery,
  useCreateHubMutation,
  useGetHubQuery,
  useUpdateHubMutation,
  useListImportJobsQuery,
  useUploadImportFileMutation,
  useGetImportJobQuery,
  useConfirmImportJobMutation,
  useListImportRowsQuery,
  useGetImportGuideQuery,
  useDownloadImportTemplateQuery,
  useGetCampaignWorklistQuery,
  useGetVehicleWorklistQuery,
  useListInspectionsQuery,
  useSubmitInspectionMutation,
  useGetInspectionQuery,
  useGetInspectionPhotoQuery,
  useListInspectorsQuery,
  useListJourneysQuery,
  useCreateJourneyMutation,
  useGetJourneyQuery,
  useUpdateJourneyMutation,
  useDiscardJourneyMutation,
  useCancelJourneyMutation,
  useReassignJourneyMutation,
  useReviewJourneyMutation,
  useSendJourneyMutation,
  useListAssignedJourneysQuery,
  useGetJourneyCountsQuery,
  useListLocationsQuery,
  useCreateLocationMutation,
  useGetLocationQuery,
  useUpdateLocationMutation,
  useGetLocationPlannedWorkQuery,
  useGetProfileQuery,
  useChangePasswordMutation,
  useListNotificationsQuery,
  useMarkNotificationsReadMutation,
  useGetInboxSummaryQuery,
  useUploadPhotoMutation,
  useAcknowledgePrivacyNoticeMutation,
  useGetPrivacyNoticeQuery,
  usePublishPrivacyNoticeMutation,
  useRegisterPushTokenMutation,
  useListRequestsQuery,
  useCreateRequestMutation,
  useGetRequestQuery,
  useCancelRequestMutation,
  useListOpenRequestsQuery,
  useGetQueueSummaryQuery,
  useGetSegmentEventPhotoQuery,
  useAttachSegmentEventPhotoMutation,
  useCorrectSegmentMutation,
  useRecordSegmentEventMutation,
  useGetSetupSummaryQuery,
  useStartSuggestionRunMutation,
  useGetSuggestionRunQuery,
  useCreateSuggestedTripsMutation,
  useListTripsQuery,
  useCreateTripMutation,
  useGetTripQuery,
  useUpdateTripMutation,
  useCancelTripMutation,
  useCloseTripMutation,
  useGetTripLiveQuery,
  useRecordOutcomeMutation,
  useUploadPositionsMutation,
  useReassignTripMutation,
  useStartTripMutation,
  useRecordArrivalMutation,
  useGetLiveBoardQuery,
  useProposeTripMutation,
  useListScoredTripsQuery,
  useGetScoreSummaryQuery,
  useListTodayTripsQuery,
  useListUsersQuery,
  useCreateUserMutation,
  useGetUserQuery,
  useUpdateUserMutation,
  useResendInvitationMutation,
  useGetDriverPlannedWorkQuery,
  useGetUserCountsQuery,
  useListVehiclesQuery,
  useCreateVehicleMutation,
  useGetVehicleQuery,
  useUpdateVehicleMutation,
  useGetVehicleChecklistQuery,
  useGetVehicleInspectionStatusQuery,
  useGetVehiclePlannedWorkQuery,
} = injectedRtkApi;
