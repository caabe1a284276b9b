openapi: 3.0.3
info:
  title: Siteway API
  version: 1.0.0
paths:
  /api/v1/analytics:
    get:
      operationId: get_analytics
      parameters:
      - in: query
        name: day_count
        schema:
          type: integer
          maximum: 731
          minimum: 1
          default: 14
        description: The length of the range when start_date is omitted.
      - in: query
        name: end_date
        schema:
          type: string
          format: date
        description: Inclusive. Defaults to today in the company's time zone.
      - in: query
        name: hub_id
        schema:
          type: string
          format: uuid
        description: Defaults to all hubs.
      - in: query
        name: start_date
        schema:
          type: string
          format: date
      tags:
      - analytics
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AnalyticsReport'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/analytics/export:
    get:
      operationId: export_analytics
      parameters:
      - in: query
        name: day_count
        schema:
          type: integer
          maximum: 731
          minimum: 1
          default: 14
        description: The length of the range when start_date is omitted.
      - in: query
        name: end_date
        schema:
          type: string
          format: date
        description: Inclusive. Defaults to today in the company's time zone.
      - in: query
        name: hub_id
        schema:
          type: string
          format: uuid
        description: Defaults to all hubs.
      - in: query
        name: start_date
        schema:
          type: string
          format: date
      tags:
      - analytics
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/auth/login:
    post:
      operationId: sign_in
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/auth/logout:
    post:
      operationId: sign_out
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/auth/password:
    post:
      operationId: set_password_with_code
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordCodeRedemptionRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/auth/password-code:
    post:
      operationId: request_password_code
      description: Answers the same whether or not an account has the address. A new
        code replaces the previous one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordCodeRecipientRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/auth/refresh:
    post:
      operationId: refresh_access_token
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessToken'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/availability/drivers:
    get:
      operationId: list_driver_options
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: ends_at
        schema:
          type: string
          format: date-time
        required: true
      - in: query
        name: excluded_id
        schema:
          type: string
          format: uuid
        description: The trip or journey that is being edited.
      - in: query
        name: option_id
        schema:
          type: string
          format: uuid
        description: List only this vehicle or driver.
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      - in: query
        name: starts_at
        schema:
          type: string
          format: date-time
        required: true
      tags:
      - availability
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDriverOptionList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/availability/vehicles:
    get:
      operationId: list_vehicle_options
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: ends_at
        schema:
          type: string
          format: date-time
        required: true
      - in: query
        name: excluded_id
        schema:
          type: string
          format: uuid
        description: The trip or journey that is being edited.
      - in: query
        name: option_id
        schema:
          type: string
          format: uuid
        description: List only this vehicle or driver.
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: passenger_count
        schema:
          type: integer
          maximum: 10000
          minimum: 0
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      - in: query
        name: starts_at
        schema:
          type: string
          format: date-time
        required: true
      - in: query
        name: weight_kg
        schema:
          type: integer
          maximum: 1000000000
          minimum: 0
      tags:
      - availability
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVehicleOptionList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/campaigns:
    get:
      operationId: list_campaigns
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      - in: query
        name: status
        schema:
          enum:
          - draft
          - active
          - ended
          type: string
          minLength: 1
      tags:
      - campaigns
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCampaignSummaryList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
    post:
      operationId: create_campaign
      description: Creates a draft, which may still lack inspectors and vehicles.
      tags:
      - campaigns
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CampaignCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Campaign'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Campaign'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/campaigns/{campaign_id}:
    get:
      operationId: get_campaign
      parameters:
      - in: path
        name: campaign_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - campaigns
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Campaign'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
    patch:
      operationId: update_campaign
      description: Any field of a draft can change; of an active campaign, only `title`,
        `focus` and `inspector_ids`.
      parameters:
      - in: path
        name: campaign_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - campaigns
      - inspections
      - analytics
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCampaignFieldsRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Campaign'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/campaigns/{campaign_id}/discard:
    post:
      operationId: discard_campaign
      parameters:
      - in: path
        name: campaign_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - campaigns
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/campaigns/{campaign_id}/publish:
    post:
      operationId: publish_campaign
      parameters:
      - in: path
        name: campaign_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - campaigns
      - analytics
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Campaign'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/campaigns/{campaign_id}/targets:
    get:
      operationId: list_campaign_targets
      parameters:
      - in: path
        name: campaign_id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: is_inspected
        schema:
          type: boolean
          nullable: true
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      tags:
      - campaigns
      - vehicles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCampaignTargetList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/campaigns/counts:
    get:
      operationId: get_campaign_counts
      tags:
      - campaigns
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CampaignCounts'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/checklist-templates:
    get:
      operationId: list_checklist_templates
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: is_active
        schema:
          type: boolean
          nullable: true
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      tags:
      - checklists
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedChecklistTemplateSummaryList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
    post:
      operationId: create_checklist_template
      tags:
      - checklists
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChecklistTemplateCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChecklistTemplate'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChecklistTemplate'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/checklist-templates/{template_id}:
    get:
      operationId: get_checklist_template
      parameters:
      - in: path
        name: template_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - checklists
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChecklistTemplate'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
    put:
      operationId: update_checklist_template
      description: A deactivated template cannot be chosen for a campaign. Published
        campaigns keep using it.
      parameters:
      - in: path
        name: template_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - checklists
      - campaigns
      - inspections
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChecklistTemplateUpdateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChecklistTemplate'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/checklist-templates/routine:
    get:
      operationId: get_routine_template
      tags:
      - checklists
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChecklistTemplate'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/defects:
    get:
      operationId: list_defects
      parameters:
      - in: query
        name: campaign_id
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: is_critical
        schema:
          type: boolean
          nullable: true
      - in: query
        name: is_open
        schema:
          type: boolean
          nullable: true
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      - in: query
        name: vehicle_id
        schema:
          type: string
          format: uuid
      tags:
      - inspections
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDefectList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/defects/{defect_id}:
    get:
      operationId: get_defect
      parameters:
      - in: path
        name: defect_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inspections
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DefectDetail'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/defects/counts:
    get:
      operationId: get_defect_counts
      tags:
      - inspections
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DefectCounts'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/drivers/{driver_id}/score:
    get:
      operationId: get_driver_score
      parameters:
      - in: path
        name: driver_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DriverScore'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/health:
    get:
      operationId: get_health
      description: Answers 503 without PostgreSQL. Without Redis the API still works,
        so it answers 200.
      tags:
      - system
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/hubs:
    get:
      operationId: list_hubs
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: is_active
        schema:
          type: boolean
          nullable: true
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      tags:
      - hubs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedHubList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
    post:
      operationId: create_hub
      tags:
      - hubs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HubCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Hub'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Hub'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/hubs/{hub_id}:
    get:
      operationId: get_hub
      parameters:
      - in: path
        name: hub_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - hubs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Hub'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
    patch:
      operationId: update_hub
      parameters:
      - in: path
        name: hub_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - hubs
      - locations
      - vehicles
      - users
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedHubUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Hub'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/imports:
    get:
      operationId: list_import_jobs
      description: The caller's imports of the last 7 days, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: kind
        schema:
          enum:
          - users
          - locations
          - vehicles
          type: string
          minLength: 1
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - imports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedImportJobList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
    post:
      operationId: upload_import_file
      tags:
      - imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportUploadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportJob'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportJob'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/imports/{job_id}:
    get:
      operationId: get_import_job
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportJob'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/imports/{job_id}/confirm:
    post:
      operationId: confirm_import_job
      description: The job becomes saving, then completed, failed, or ready again
        if its records changed in the meantime.
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportConfirmationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportJob'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/imports/{job_id}/rows:
    get:
      operationId: list_import_rows
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: outcome
        schema:
          enum:
          - created
          - updated
          - unchanged
          - refused
          type: string
          minLength: 1
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - imports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedImportRowList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/imports/guide:
    get:
      operationId: get_import_guide
      parameters:
      - in: query
        name: kind
        schema:
          enum:
          - users
          - locations
          - vehicles
          type: string
          minLength: 1
        required: true
      tags:
      - system
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportGuide'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/imports/template:
    get:
      operationId: download_import_template
      parameters:
      - in: query
        name: file_format
        schema:
          enum:
          - xlsx
          - csv
          type: string
          default: xlsx
          minLength: 1
      - in: query
        name: kind
        schema:
          enum:
          - users
          - locations
          - vehicles
          type: string
          minLength: 1
        required: true
      tags:
      - system
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/inspection-worklist/campaigns:
    get:
      operationId: get_campaign_worklist
      description: The caller's current and upcoming campaigns, by end date. The phone
        caches it whole for offline use.
      tags:
      - campaigns
      - vehicles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CampaignWorklist'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/inspection-worklist/vehicles:
    get:
      operationId: get_vehicle_worklist
      description: Every active vehicle, by plate. It is not paged, because the phone
        caches it whole for offline use.
      tags:
      - inspections
      - vehicles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VehicleWorklist'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/inspections:
    get:
      operationId: list_inspections
      parameters:
      - in: query
        name: campaign_id
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: inspector_id
        schema:
          type: string
          format: uuid
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      - in: query
        name: vehicle_id
        schema:
          type: string
          format: uuid
      tags:
      - inspections
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInspectionSummaryList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
    post:
      operationId: submit_inspection
      description: After a 422 on `campaign_id`, the same `id` and results can be
        sent again without the campaign.
      tags:
      - inspections
      - campaigns
      - vehicles
      - availability
      - trips
      - journeys
      - analytics
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InspectionCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Inspection'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Inspection'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/inspections/{inspection_id}:
    get:
      operationId: get_inspection
      parameters:
      - in: path
        name: inspection_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inspections
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Inspection'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/inspections/{inspection_id}/photos/{photo_id}:
    get:
      operationId: get_inspection_photo
      description: Serves a record's photo. Its handler declares `query=PhotoQuerySerializer`
        and `response=PHOTO_RESPONSE`.
      parameters:
      - in: path
        name: inspection_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: is_thumbnail
        schema:
          type: boolean
          default: false
        description: Scales the long side down to 320 pixels.
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/inspectors:
    get:
      operationId: list_inspectors
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInspectorList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/journeys:
    get:
      operationId: list_journeys
      description: The hub's journeys. `search` matches the reference, plate, driver,
        cargo and locations.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: end_date
        schema:
          type: string
          format: date
        description: Inclusive.
      - in: query
        name: is_attention_required
        schema:
          type: boolean
          nullable: true
      - in: query
        name: is_flagged
        schema:
          type: boolean
          nullable: true
        description: Has flags, reviewed or not.
      - in: query
        name: is_open
        schema:
          type: boolean
          nullable: true
        description: Dispatched or in progress.
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      - in: query
        name: start_date
        schema:
          type: string
          format: date
      - in: query
        name: status
        schema:
          enum:
          - draft
          - dispatched
          - in_progress
          - completed
          - cancelled
          type: string
          minLength: 1
      tags:
      - journeys
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedJourneySummaryList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
    post:
      operationId: create_journey
      description: Create a draft with 1 to 50 segments.
      tags:
      - journeys
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JourneyCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Journey'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Journey'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/journeys/{journey_id}:
    get:
      operationId: get_journey
      parameters:
      - in: path
        name: journey_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - journeys
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Journey'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
    put:
      operationId: update_journey
      description: Replace a draft, whose segments get new ids. The stored values
        are accepted again after it is sent.
      parameters:
      - in: path
        name: journey_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - journeys
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JourneyDraftRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Journey'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
    delete:
      operationId: discard_journey
      description: Discard a draft.
      parameters:
      - in: path
        name: journey_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - journeys
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/journeys/{journey_id}/cancel:
    post:
      operationId: cancel_journey
      parameters:
      - in: path
        name: journey_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - journeys
      - availability
      - vehicles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JourneyCancellationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Journey'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/journeys/{journey_id}/reassign:
    post:
      operationId: reassign_journey
      parameters:
      - in: path
        name: journey_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - journeys
      - availability
      - vehicles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JourneyAssignmentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Journey'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/journeys/{journey_id}/review:
    post:
      operationId: review_journey
      description: Clear is_review_required. The flags stay.
      parameters:
      - in: path
        name: journey_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - journeys
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Journey'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/journeys/{journey_id}/send:
    post:
      operationId: send_journey
      parameters:
      - in: path
        name: journey_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - journeys
      - availability
      - vehicles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Journey'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/journeys/assigned:
    get:
      operationId: list_assigned_journeys
      description: The caller's open journeys as a driver or clerk, and those closed
        in the last 24 hours, for offline use.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - journeys
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedJourneyList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/journeys/counts:
    get:
      operationId: get_journey_counts
      tags:
      - journeys
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JourneyCounts'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/locations:
    get:
      operationId: list_locations
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: hub_id
        schema:
          type: string
          format: uuid
      - in: query
        name: is_active
        schema:
          type: boolean
          nullable: true
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      tags:
      - locations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLocationList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
    post:
      operationId: create_location
      tags:
      - locations
      - hubs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LocationCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Location'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Location'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/locations/{location_id}:
    get:
      operationId: get_location
      parameters:
      - in: path
        name: location_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - locations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Location'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
    patch:
      operationId: update_location
      parameters:
      - in: path
        name: location_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - locations
      - hubs
      - users
      - trips
      - journeys
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedLocationUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Location'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/locations/{location_id}/planned-work:
    get:
      operationId: get_location_planned_work
      description: Moving or deactivating the location tells the planners of this
        work.
      parameters:
      - in: path
        name: location_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - availability
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlannedWork'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/me:
    get:
      operationId: get_profile
      tags:
      - profile
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/me/password:
    post:
      operationId: change_password
      description: Revokes every earlier token, so the app must store the pair in
        the reply.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/notifications:
    get:
      operationId: list_notifications
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/notifications/read:
    post:
      operationId: mark_notifications_read
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkReadRequest'
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/notifications/summary:
    get:
      operationId: get_inbox_summary
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InboxSummary'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/photos:
    post:
      operationId: upload_photo
      tags:
      - photos
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/privacy/ack:
    post:
      operationId: acknowledge_privacy_notice
      tags:
      - privacy
      - profile
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PrivacyAcknowledgementRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrivacyNotice'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/privacy/notice:
    get:
      operationId: get_privacy_notice
      tags:
      - privacy
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrivacyNotice'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/privacy/notices:
    post:
      operationId: publish_privacy_notice
      tags:
      - privacy
      - profile
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PrivacyNoticePublicationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrivacyNotice'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/push/registrations:
    post:
      operationId: register_push_token
      tags:
      - system
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushRegistrationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/requests:
    get:
      operationId: list_requests
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Omit for every date.
      - in: query
        name: end_hour
        schema:
          type: integer
          maximum: 24
          minimum: 1
          default: 24
        description: Exclusive.
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: scope
        schema:
          enum:
          - own
          - past
          - queue
          type: string
          minLength: 1
        description: '`own` and `past` are the caller''s requests, latest first. `queue`
          is the hub''s unassigned requests, and the only scope that the filters apply
          to. The default is `queue` for a planner, else `own`.'
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      - in: query
        name: start_hour
        schema:
          type: integer
          maximum: 23
          minimum: 0
          default: 0
      tags:
      - requests
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCommuteRequestList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
    post:
      operationId: create_request
      tags:
      - requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommuteRequestCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommuteRequestDetail'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommuteRequestDetail'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/requests/{request_id}:
    get:
      operationId: get_request
      parameters:
      - in: path
        name: request_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - requests
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommuteRequestDetail'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/requests/{request_id}/cancel:
    post:
      operationId: cancel_request
      description: A planner needs a reason, and can also cancel a request that is
        in progress.
      parameters:
      - in: path
        name: request_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      - requests
      - tracking
      - availability
      - vehicles
      - analytics
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommuteRequestDetail'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/requests/open:
    get:
      operationId: list_open_requests
      tags:
      - requests
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OpenRequests'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/requests/queue-summary:
    get:
      operationId: get_queue_summary
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Omit for every date.
      - in: query
        name: end_hour
        schema:
          type: integer
          maximum: 24
          minimum: 1
          default: 24
        description: Exclusive.
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      - in: query
        name: start_hour
        schema:
          type: integer
          maximum: 23
          minimum: 0
          default: 0
      tags:
      - requests
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QueueSummary'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/segment-events/{event_id}/photo:
    get:
      operationId: get_segment_event_photo
      description: Serves a record's photo. Its handler declares `query=PhotoQuerySerializer`
        and `response=PHOTO_RESPONSE`.
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: is_thumbnail
        schema:
          type: boolean
          default: false
        description: Scales the long side down to 320 pixels.
      tags:
      - photos
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
    put:
      operationId: attach_segment_event_photo
      description: Add the caller's uploaded photo to the caller's event.
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - journeys
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SegmentEventPhotoRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SegmentEvent'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/segments/{segment_id}/corrections:
    post:
      operationId: correct_segment
      description: Add an event that outranks the others of its type, or supply one
        that never arrived.
      parameters:
      - in: path
        name: segment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - journeys
      - availability
      - vehicles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SegmentCorrectionCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SegmentEvent'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SegmentEvent'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/segments/{segment_id}/events:
    post:
      operationId: record_segment_event
      parameters:
      - in: path
        name: segment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - journeys
      - availability
      - vehicles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SegmentEventCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SegmentEvent'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SegmentEvent'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/setup/summary:
    get:
      operationId: get_setup_summary
      parameters:
      - in: query
        name: hub_id
        schema:
          type: string
          format: uuid
        description: Count only this hub's locations, vehicles and users.
      tags:
      - hubs
      - locations
      - vehicles
      - users
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SetupSummary'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/suggestion-runs:
    post:
      operationId: start_suggestion_run
      tags:
      - suggestions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SuggestionRunCreateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SuggestionRun'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SuggestionRun'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/suggestion-runs/{run_id}:
    get:
      operationId: get_suggestion_run
      parameters:
      - in: path
        name: run_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - suggestions
      - trips
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SuggestionRun'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/suggestion-runs/{run_id}/trips:
    post:
      operationId: create_suggested_trips
      description: Each chosen suggestion in the reply has a `trip_reference` or a
        `refusal_message`.
      parameters:
      - in: path
        name: run_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - suggestions
      - trips
      - requests
      - tracking
      - availability
      - vehicles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SuggestionSelectionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SuggestionRun'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/trips:
    get:
      operationId: list_trips
      description: |-
        `search` matches a whole reference, or a part of a plate, a driver's name or a stop's name.

        Without `date`, only a reference finds a trip that is more than 30 days old.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: The date of the first stop.
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      - in: query
        name: status
        schema:
          enum:
          - assigned
          - in_progress
          - closed
          - cancelled
          type: string
          minLength: 1
      tags:
      - trips
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTripSummaryList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
    post:
      operationId: create_trip
      tags:
      - trips
      - requests
      - tracking
      - availability
      - vehicles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TripCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/trips/{trip_id}:
    get:
      operationId: get_trip
      parameters:
      - in: path
        name: trip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
    put:
      operationId: update_trip
      description: Replaces the plan of an unstarted trip. A request that is left
        out returns to the queue.
      parameters:
      - in: path
        name: trip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      - requests
      - tracking
      - availability
      - vehicles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TripPlanRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/trips/{trip_id}/cancel:
    post:
      operationId: cancel_trip
      parameters:
      - in: path
        name: trip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      - requests
      - tracking
      - availability
      - vehicles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/trips/{trip_id}/close:
    post:
      operationId: close_trip
      description: A planner always needs a reason; a driver needs one unless everyone
        is dropped off or a no-show.
      parameters:
      - in: path
        name: trip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      - requests
      - tracking
      - availability
      - vehicles
      - analytics
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TripCloseRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/trips/{trip_id}/live:
    get:
      operationId: get_trip_live
      parameters:
      - in: path
        name: trip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tracking
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LiveState'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/trips/{trip_id}/passengers/{request_id}/outcome:
    post:
      operationId: record_outcome
      parameters:
      - in: path
        name: request_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: trip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      - requests
      - tracking
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OutcomeReportRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/trips/{trip_id}/positions:
    post:
      operationId: upload_positions
      parameters:
      - in: path
        name: trip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tracking
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PositionBatchRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PositionReceipt'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/trips/{trip_id}/reassign:
    post:
      operationId: reassign_trip
      parameters:
      - in: path
        name: trip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      - requests
      - tracking
      - availability
      - vehicles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TripAssignmentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/trips/{trip_id}/start:
    post:
      operationId: start_trip
      parameters:
      - in: path
        name: trip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      - requests
      - tracking
      - availability
      - vehicles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/trips/{trip_id}/stops/{sequence}/arrive:
    post:
      operationId: record_arrival
      parameters:
      - in: path
        name: sequence
        schema:
          type: integer
        required: true
      - in: path
        name: trip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      - requests
      - tracking
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DriverActionRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/trips/board:
    get:
      operationId: get_live_board
      tags:
      - trips
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LiveBoard'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/trips/proposal:
    post:
      operationId: propose_trip
      description: Orders and times the stops for the builder. It saves nothing.
      tags:
      - system
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TripDraftRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TripProposal'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/trips/scores:
    get:
      operationId: list_scored_trips
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - trips
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTripSummaryList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/trips/scores/summary:
    get:
      operationId: get_score_summary
      tags:
      - trips
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScoreSummary'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/trips/today:
    get:
      operationId: list_today_trips
      tags:
      - trips
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TodayTrips'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/users:
    get:
      operationId: list_users
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: hub_id
        schema:
          type: string
          format: uuid
      - in: query
        name: is_active
        schema:
          type: boolean
          nullable: true
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: role
        schema:
          enum:
          - requestor
          - planner
          - driver
          - clerk
          - inspector
          - campaign_owner
          - manager
          - administrator
          type: string
          minLength: 1
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      - in: query
        name: status
        schema:
          enum:
          - active
          - invited
          - inactive
          type: string
          minLength: 1
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedUserList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
    post:
      operationId: create_user
      tags:
      - users
      - availability
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UserCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/users/{user_id}:
    get:
      operationId: get_user
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
    patch:
      operationId: update_user
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      - profile
      - availability
      - trips
      - journeys
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/users/{user_id}/invitation:
    post:
      operationId: resend_invitation
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/users/{user_id}/planned-work:
    get:
      operationId: get_driver_planned_work
      description: Deactivating the user, or removing the driver role, flags this
        work and tells its planners.
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - availability
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlannedWork'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/users/summary:
    get:
      operationId: get_user_counts
      parameters:
      - in: query
        name: hub_id
        schema:
          type: string
          format: uuid
      - in: query
        name: is_active
        schema:
          type: boolean
          nullable: true
      - in: query
        name: role
        schema:
          enum:
          - requestor
          - planner
          - driver
          - clerk
          - inspector
          - campaign_owner
          - manager
          - administrator
          type: string
          minLength: 1
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      - in: query
        name: status
        schema:
          enum:
          - active
          - invited
          - inactive
          type: string
          minLength: 1
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserCounts'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/vehicles:
    get:
      operationId: list_vehicles
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: hub_id
        schema:
          type: string
          format: uuid
      - in: query
        name: is_active
        schema:
          type: boolean
          nullable: true
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 120
      - in: query
        name: status
        schema:
          enum:
          - available
          - in_use
          - out_of_service
          type: string
          minLength: 1
      - in: query
        name: type
        schema:
          enum:
          - bus
          - van
          - car
          - truck
          type: string
          minLength: 1
      tags:
      - vehicles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVehicleList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
    post:
      operationId: create_vehicle
      tags:
      - vehicles
      - availability
      - inspections
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VehicleCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vehicle'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vehicle'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/vehicles/{vehicle_id}:
    get:
      operationId: get_vehicle
      parameters:
      - in: path
        name: vehicle_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vehicles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vehicle'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
    patch:
      operationId: update_vehicle
      parameters:
      - in: path
        name: vehicle_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - vehicles
      - inspections
      - campaigns
      - availability
      - trips
      - journeys
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedVehicleUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vehicle'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/vehicles/{vehicle_id}/checklist:
    get:
      operationId: get_vehicle_checklist
      description: The items of the routine or campaign template, followed by the
        vehicle's other open defects.
      parameters:
      - in: query
        name: campaign_id
        schema:
          type: string
          format: uuid
      - in: path
        name: vehicle_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - checklists
      - inspections
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VehicleChecklist'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/vehicles/{vehicle_id}/inspection-status:
    get:
      operationId: get_vehicle_inspection_status
      parameters:
      - in: path
        name: vehicle_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - inspections
      - vehicles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorklistVehicle'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
  /api/v1/vehicles/{vehicle_id}/planned-work:
    get:
      operationId: get_vehicle_planned_work
      description: All of the vehicle's work, or only the work that would exceed the
        given `seat_count` or `payload_kg`.
      parameters:
      - in: query
        name: payload_kg
        schema:
          type: integer
          maximum: 1000000
          minimum: 0
      - in: query
        name: seat_count
        schema:
          type: integer
          maximum: 200
          minimum: 0
      - in: path
        name: vehicle_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - availability
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlannedWork'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: Error
components:
  schemas:
    AccessToken:
      type: object
      properties:
        access:
          type: string
          readOnly: true
      required:
      - access
    AnalyticsCampaign:
      type: object
      description: A campaign that ran during the range, as it stood at the end of
        the range.
      properties:
        start_date:
          type: string
          format: date
          readOnly: true
        end_date:
          type: string
          format: date
          readOnly: true
          description: Inclusive.
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        is_active:
          type: boolean
          readOnly: true
        target_count:
          type: integer
          readOnly: true
        inspected_count:
          type: integer
          readOnly: true
        completion_percent:
          type: number
          format: double
          readOnly: true
      required:
      - completion_percent
      - end_date
      - id
      - inspected_count
      - is_active
      - start_date
      - target_count
      - title
    AnalyticsChanges:
      type: object
      description: Each value of totals minus that of previous_totals. Null if either
        has no data.
      properties:
        requests_per_day:
          type: number
          format: double
          readOnly: true
        on_time_pickup_percent:
          type: number
          format: double
          readOnly: true
          nullable: true
          description: In percentage points.
        average_trip_score:
          type: number
          format: double
          readOnly: true
          nullable: true
        open_defect_count:
          type: integer
          readOnly: true
          nullable: true
      required:
      - average_trip_score
      - on_time_pickup_percent
      - open_defect_count
      - requests_per_day
    AnalyticsFigures:
      type: object
      description: The measures of one period. Null means no data. Defects and campaigns
        are as they stood at its end.
      properties:
        start_date:
          type: string
          format: date
          readOnly: true
        end_date:
          type: string
          format: date
          readOnly: true
          description: Inclusive.
        request_count:
          type: integer
          readOnly: true
          description: By pickup date, in any status.
        requests_per_day:
          type: number
          format: double
          readOnly: true
        pickup_count:
          type: integer
          readOnly: true
          description: Requests whose pickup stop the vehicle reached.
        on_time_pickup_count:
          type: integer
          readOnly: true
        on_time_pickup_percent:
          type: number
          format: double
          readOnly: true
          nullable: true
        unserved_request_count:
          type: integer
          readOnly: true
          description: Never served, and so not part of pickup_count.
        scored_trip_count:
          type: integer
          readOnly: true
        average_trip_score:
          type: number
          format: double
          readOnly: true
          nullable: true
        open_defect_count:
          type: integer
          readOnly: true
          nullable: true
          description: Null for a period in the future.
        critical_defect_count:
          type: integer
          readOnly: true
          nullable: true
          description: Part of open_defect_count.
        active_campaign_count:
          type: integer
          readOnly: true
        campaign_target_count:
          type: integer
          readOnly: true
        campaign_inspected_count:
          type: integer
          readOnly: true
        campaign_completion_percent:
          type: number
          format: double
          readOnly: true
          nullable: true
      required:
      - active_campaign_count
      - average_trip_score
      - campaign_completion_percent
      - campaign_inspected_count
      - campaign_target_count
      - critical_defect_count
      - end_date
      - on_time_pickup_count
      - on_time_pickup_percent
      - open_defect_count
      - pickup_count
      - request_count
      - requests_per_day
      - scored_trip_count
      - start_date
      - unserved_request_count
    AnalyticsReport:
      type: object
      properties:
        hub_name:
          type: string
          readOnly: true
          nullable: true
          description: Null for all hubs.
        totals:
          allOf:
          - $ref: '#/components/schemas/AnalyticsFigures'
          readOnly: true
        previous_totals:
          allOf:
          - $ref: '#/components/schemas/AnalyticsFigures'
          readOnly: true
          description: The same number of days, directly before the range.
        changes:
          allOf:
          - $ref: '#/components/schemas/AnalyticsChanges'
          readOnly: true
        bucket_size:
          allOf:
          - $ref: '#/components/schemas/BucketSize'
          readOnly: true
        series:
          type: array
          items:
            $ref: '#/components/schemas/AnalyticsFigures'
          readOnly: true
          description: One item for each bucket, oldest first, with no gaps.
        campaigns:
          type: array
          items:
            $ref: '#/components/schemas/AnalyticsCampaign'
          readOnly: true
      required:
      - bucket_size
      - campaigns
      - changes
      - hub_name
      - previous_totals
      - series
      - totals
    AttentionReason:
      enum:
      - reassign
      - not_started
      - location_delayed
      - late
      type: string
    BucketSize:
      enum:
      - day
      - week
      - month
      type: string
    Campaign:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
          maxLength: 120
        focus:
          type: string
          readOnly: true
          maxLength: 1000
        owner_department:
          allOf:
          - $ref: '#/components/schemas/OwnerDepartment'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/CampaignStatus'
          readOnly: true
        start_date:
          type: string
          format: date
          readOnly: true
        end_date:
          type: string
          format: date
          readOnly: true
          description: Inclusive.
        template_id:
          type: string
          format: uuid
          readOnly: true
        template_name:
          type: string
          readOnly: true
        inspected_count:
          type: integer
          readOnly: true
        target_count:
          type: integer
          readOnly: true
        has_started:
          type: boolean
          readOnly: true
        remaining_day_count:
          type: integer
          readOnly: true
          description: Days after today until the end date, or 0.
        owner_name:
          type: string
          readOnly: true
        inspectors:
          type: array
          items:
            $ref: '#/components/schemas/Inspector'
          readOnly: true
        vehicle_ids:
          type: array
          items:
            type: string
            format: uuid
          nullable: true
          readOnly: true
          description: Null for all vehicles.
        findings:
          allOf:
          - $ref: '#/components/schemas/CampaignFindings'
          readOnly: true
      required:
      - end_date
      - findings
      - focus
      - has_started
      - id
      - inspected_count
      - inspectors
      - owner_department
      - owner_name
      - remaining_day_count
      - start_date
      - status
      - target_count
      - template_id
      - template_name
      - title
      - vehicle_ids
    CampaignCounts:
      type: object
      properties:
        active_count:
          type: integer
          readOnly: true
        draft_count:
          type: integer
          readOnly: true
        ended_count:
          type: integer
          readOnly: true
      required:
      - active_count
      - draft_count
      - ended_count
    CampaignCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        focus:
          type: string
          minLength: 1
          maxLength: 1000
        owner_department:
          $ref: '#/components/schemas/OwnerDepartment'
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
        template_id:
          type: string
          format: uuid
        inspector_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
        vehicle_ids:
          type: array
          items:
            type: string
            format: uuid
          nullable: true
          description: Null for all vehicles.
          maxItems: 5000
      required:
      - end_date
      - focus
      - inspector_ids
      - owner_department
      - start_date
      - template_id
      - title
      - vehicle_ids
    CampaignFindings:
      type: object
      properties:
        defect_count:
          type: integer
          readOnly: true
        open_defect_count:
          type: integer
          readOnly: true
        out_of_service_vehicles:
          type: array
          items:
            $ref: '#/components/schemas/InspectedVehicle'
          readOnly: true
      required:
      - defect_count
      - open_defect_count
      - out_of_service_vehicles
    CampaignStatus:
      enum:
      - draft
      - active
      - ended
      type: string
    CampaignSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
          maxLength: 120
        focus:
          type: string
          readOnly: true
          maxLength: 1000
        owner_department:
          allOf:
          - $ref: '#/components/schemas/OwnerDepartment'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/CampaignStatus'
          readOnly: true
        start_date:
          type: string
          format: date
          readOnly: true
        end_date:
          type: string
          format: date
          readOnly: true
          description: Inclusive.
        template_id:
          type: string
          format: uuid
          readOnly: true
        template_name:
          type: string
          readOnly: true
        inspected_count:
          type: integer
          readOnly: true
        target_count:
          type: integer
          readOnly: true
        has_started:
          type: boolean
          readOnly: true
        remaining_day_count:
          type: integer
          readOnly: true
          description: Days after today until the end date, or 0.
      required:
      - end_date
      - focus
      - has_started
      - id
      - inspected_count
      - owner_department
      - remaining_day_count
      - start_date
      - status
      - target_count
      - template_id
      - template_name
      - title
    CampaignTarget:
      type: object
      properties:
        vehicle:
          allOf:
          - $ref: '#/components/schemas/InspectedVehicle'
          readOnly: true
        inspected_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          description: When the campaign first covered the vehicle.
        inspection_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
          description: Its latest inspection in the campaign.
        defect_count:
          type: integer
          readOnly: true
          nullable: true
          description: The failed items of that inspection.
      required:
      - defect_count
      - inspected_at
      - inspection_id
      - vehicle
    CampaignWorklist:
      type: object
      properties:
        campaigns:
          type: array
          items:
            $ref: '#/components/schemas/WorklistCampaign'
          readOnly: true
      required:
      - campaigns
    ChecklistItem:
      type: object
      properties:
        code:
          type: string
          readOnly: true
        label:
          type: string
          readOnly: true
        is_critical:
          type: boolean
          readOnly: true
      required:
      - code
      - is_critical
      - label
    ChecklistItemFieldsRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          description: Identifies the inspected part in every template. A pass closes
            the open defect with the same code.
          maxLength: 64
        label:
          type: string
          minLength: 1
          maxLength: 200
        is_critical:
          type: boolean
          default: false
      required:
      - code
      - label
    ChecklistTemplate:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
          maxLength: 120
        is_routine:
          type: boolean
          readOnly: true
        is_active:
          type: boolean
          readOnly: true
        item_count:
          type: integer
          readOnly: true
        critical_item_count:
          type: integer
          readOnly: true
        items:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistItem'
          readOnly: true
      required:
      - critical_item_count
      - id
      - is_active
      - is_routine
      - item_count
      - items
      - name
    ChecklistTemplateCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        items:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistItemFieldsRequest'
      required:
      - items
      - name
    ChecklistTemplateSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
          maxLength: 120
        is_routine:
          type: boolean
          readOnly: true
        is_active:
          type: boolean
          readOnly: true
        item_count:
          type: integer
          readOnly: true
        critical_item_count:
          type: integer
          readOnly: true
      required:
      - critical_item_count
      - id
      - is_active
      - is_routine
      - item_count
      - name
    ChecklistTemplateUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        items:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistItemFieldsRequest'
        is_active:
          type: boolean
      required:
      - is_active
      - items
      - name
    CommuteRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/RequestStatus'
          readOnly: true
        requestor_name:
          type: string
          readOnly: true
        pickup_location:
          allOf:
          - $ref: '#/components/schemas/LocationSummary'
          readOnly: true
        dropoff_location:
          allOf:
          - $ref: '#/components/schemas/LocationSummary'
          readOnly: true
        pickup_at:
          type: string
          format: date-time
          readOnly: true
        passenger_count:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
        note:
          type: string
          readOnly: true
        is_urgent:
          type: boolean
          readOnly: true
          description: Still unassigned 30 minutes before its pickup.
        is_returned:
          type: boolean
          readOnly: true
          description: Back in the queue after it was on a trip.
        created_at:
          type: string
          format: date-time
          readOnly: true
        trip_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
      required:
      - created_at
      - dropoff_location
      - id
      - is_returned
      - is_urgent
      - note
      - passenger_count
      - pickup_at
      - pickup_location
      - requestor_name
      - status
      - trip_id
    CommuteRequestCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        pickup_location_id:
          type: string
          format: uuid
        dropoff_location_id:
          type: string
          format: uuid
        pickup_at:
          type: string
          format: date-time
        passenger_count:
          type: integer
          maximum: 6
          minimum: 1
        note:
          type: string
          default: ''
          maxLength: 1000
      required:
      - dropoff_location_id
      - passenger_count
      - pickup_at
      - pickup_location_id
    CommuteRequestDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/RequestStatus'
          readOnly: true
        requestor_name:
          type: string
          readOnly: true
        pickup_location:
          allOf:
          - $ref: '#/components/schemas/LocationSummary'
          readOnly: true
        dropoff_location:
          allOf:
          - $ref: '#/components/schemas/LocationSummary'
          readOnly: true
        pickup_at:
          type: string
          format: date-time
          readOnly: true
        passenger_count:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
        note:
          type: string
          readOnly: true
        is_urgent:
          type: boolean
          readOnly: true
          description: Still unassigned 30 minutes before its pickup.
        is_returned:
          type: boolean
          readOnly: true
          description: Back in the queue after it was on a trip.
        created_at:
          type: string
          format: date-time
          readOnly: true
        trip_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        can_requestor_cancel:
          type: boolean
          readOnly: true
        status_changes:
          type: array
          items:
            $ref: '#/components/schemas/RequestStatusChange'
          readOnly: true
          description: Oldest first.
        ride:
          allOf:
          - $ref: '#/components/schemas/Ride'
          nullable: true
          readOnly: true
      required:
      - can_requestor_cancel
      - created_at
      - dropoff_location
      - id
      - is_returned
      - is_urgent
      - note
      - passenger_count
      - pickup_at
      - pickup_location
      - requestor_name
      - ride
      - status
      - status_changes
      - trip_id
    CommuteRequestSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/RequestStatus'
          readOnly: true
        requestor_name:
          type: string
          readOnly: true
        pickup_location:
          allOf:
          - $ref: '#/components/schemas/LocationSummary'
          readOnly: true
        dropoff_location:
          allOf:
          - $ref: '#/components/schemas/LocationSummary'
          readOnly: true
        pickup_at:
          type: string
          format: date-time
          readOnly: true
        passenger_count:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
        note:
          type: string
          readOnly: true
        is_urgent:
          type: boolean
          readOnly: true
          description: Still unassigned 30 minutes before its pickup.
        is_returned:
          type: boolean
          readOnly: true
          description: Back in the queue after it was on a trip.
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - dropoff_location
      - id
      - is_returned
      - is_urgent
      - note
      - passenger_count
      - pickup_at
      - pickup_location
      - requestor_name
      - status
    DailyScore:
      type: object
      properties:
        date:
          type: string
          format: date
          readOnly: true
        average_score:
          type: integer
          readOnly: true
        trip_count:
          type: integer
          readOnly: true
      required:
      - average_score
      - date
      - trip_count
    Defect:
      type: object
      description: The label, remark, photo and inspection are those of the most recent
        fail.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        vehicle:
          allOf:
          - $ref: '#/components/schemas/InspectedVehicle'
          readOnly: true
        code:
          type: string
          readOnly: true
        label:
          type: string
          readOnly: true
        remark:
          type: string
          readOnly: true
        photo_id:
          type: string
          format: uuid
          readOnly: true
        inspection_id:
          type: string
          format: uuid
          readOnly: true
        inspector_name:
          type: string
          readOnly: true
        is_critical:
          type: boolean
          readOnly: true
        is_open:
          type: boolean
          readOnly: true
        opened_at:
          type: string
          format: date-time
          readOnly: true
        closed_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - closed_at
      - code
      - id
      - inspection_id
      - inspector_name
      - is_critical
      - is_open
      - label
      - opened_at
      - photo_id
      - remark
      - vehicle
    DefectCounts:
      type: object
      properties:
        open_count:
          type: integer
          readOnly: true
        open_critical_count:
          type: integer
          readOnly: true
        closed_count:
          type: integer
          readOnly: true
        out_of_service_count:
          type: integer
          readOnly: true
      required:
      - closed_count
      - open_count
      - open_critical_count
      - out_of_service_count
    DefectDetail:
      type: object
      description: The label, remark, photo and inspection are those of the most recent
        fail.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        vehicle:
          allOf:
          - $ref: '#/components/schemas/InspectedVehicle'
          readOnly: true
        code:
          type: string
          readOnly: true
        label:
          type: string
          readOnly: true
        remark:
          type: string
          readOnly: true
        photo_id:
          type: string
          format: uuid
          readOnly: true
        inspection_id:
          type: string
          format: uuid
          readOnly: true
        inspector_name:
          type: string
          readOnly: true
        is_critical:
          type: boolean
          readOnly: true
        is_open:
          type: boolean
          readOnly: true
        opened_at:
          type: string
          format: date-time
          readOnly: true
        closed_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        reports:
          type: array
          items:
            $ref: '#/components/schemas/DefectReport'
          readOnly: true
          description: Every fail, newest first.
        closing_inspection_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        closing_inspector_name:
          type: string
          readOnly: true
          nullable: true
      required:
      - closed_at
      - closing_inspection_id
      - closing_inspector_name
      - code
      - id
      - inspection_id
      - inspector_name
      - is_critical
      - is_open
      - label
      - opened_at
      - photo_id
      - remark
      - reports
      - vehicle
    DefectReport:
      type: object
      properties:
        inspection_id:
          type: string
          format: uuid
          readOnly: true
        inspected_at:
          type: string
          format: date-time
          readOnly: true
        inspector_name:
          type: string
          readOnly: true
        is_critical:
          type: boolean
          readOnly: true
        remark:
          type: string
          readOnly: true
        photo_id:
          type: string
          format: uuid
          readOnly: true
      required:
      - inspected_at
      - inspection_id
      - inspector_name
      - is_critical
      - photo_id
      - remark
    DraftStopRequest:
      type: object
      properties:
        location_id:
          type: string
          format: uuid
        planned_at:
          type: string
          format: date-time
          nullable: true
          description: Omit to have the time proposed.
      required:
      - location_id
    DriverActionRequest:
      type: object
      properties:
        occurred_at:
          type: string
          format: date-time
          description: Defaults to the time of receipt.
    DriverOption:
      type: object
      properties:
        unavailable_reason:
          allOf:
          - $ref: '#/components/schemas/UnavailableReason'
          readOnly: true
          nullable: true
        busy_until_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        free_until_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        hub_name:
          type: string
          readOnly: true
          nullable: true
      required:
      - busy_until_at
      - free_until_at
      - hub_name
      - id
      - name
      - unavailable_reason
    DriverOutcome:
      enum:
      - picked_up
      - dropped
      - no_show
      type: string
    DriverScore:
      type: object
      properties:
        average_score:
          type: integer
          readOnly: true
          nullable: true
          description: Over the hub's trips of the last 30 days.
      required:
      - average_score
    DriverSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
      required:
      - id
      - name
    ErrorBody:
      type: object
      properties:
        code:
          type: string
          readOnly: true
        message:
          type: string
          readOnly: true
        field_errors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          readOnly: true
      required:
      - code
      - field_errors
      - message
    Health:
      type: object
      properties:
        is_redis_reachable:
          type: boolean
          readOnly: true
      required:
      - is_redis_reachable
    Hub:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
          maxLength: 120
        is_active:
          type: boolean
          readOnly: true
        location_count:
          type: integer
          readOnly: true
      required:
      - id
      - is_active
      - location_count
      - name
    HubCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - name
    ImportCellChange:
      type: object
      properties:
        column:
          type: string
          readOnly: true
        old_value:
          type: string
          readOnly: true
        new_value:
          type: string
          readOnly: true
      required:
      - column
      - new_value
      - old_value
    ImportCellError:
      type: object
      properties:
        column:
          type: string
          readOnly: true
          nullable: true
          description: Null for an error on the whole row.
        value:
          type: string
          readOnly: true
        message:
          type: string
          readOnly: true
      required:
      - column
      - message
      - value
    ImportColumn:
      type: object
      properties:
        header:
          type: string
          readOnly: true
        is_required:
          type: boolean
          readOnly: true
          description: For a new record.
        example:
          type: string
          readOnly: true
        description:
          type: string
          readOnly: true
      required:
      - description
      - example
      - header
      - is_required
    ImportConfirmationRequest:
      type: object
      properties:
        preview_version:
          type: integer
          maximum: 1000000
          minimum: 0
          description: That of the preview on screen.
        can_skip_refused_rows:
          type: boolean
          default: false
          description: Save the other rows. Without this, a refused row blocks the
            import.
      required:
      - preview_version
    ImportGuide:
      type: object
      properties:
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
          readOnly: true
          description: Rows are matched by the first.
        max_file_bytes:
          type: integer
          readOnly: true
        max_row_count:
          type: integer
          readOnly: true
      required:
      - columns
      - max_file_bytes
      - max_row_count
    ImportJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/ImportKind'
          readOnly: true
        file_name:
          type: string
          readOnly: true
          maxLength: 255
        created_at:
          type: string
          format: date-time
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ImportStatus'
          readOnly: true
        progress_percent:
          type: integer
          readOnly: true
          description: Of the current step, while the status is checking or saving.
        error_message:
          type: string
          readOnly: true
          description: Why the job failed. Nothing was saved.
        preview_version:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
          description: Above 1 if records changed before a confirmed preview was saved,
            so it was rebuilt.
        ignored_columns:
          type: array
          items:
            type: string
          readOnly: true
          description: The file's unrecognised headers.
        created_count:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        updated_count:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        unchanged_count:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        refused_count:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        affected_work_count:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
          description: Planned trips and journeys.
      required:
      - affected_work_count
      - created_at
      - created_count
      - error_message
      - file_name
      - id
      - ignored_columns
      - kind
      - preview_version
      - progress_percent
      - refused_count
      - status
      - unchanged_count
      - updated_count
    ImportKind:
      enum:
      - users
      - locations
      - vehicles
      type: string
    ImportOutcome:
      enum:
      - created
      - updated
      - unchanged
      - refused
      type: string
    ImportRow:
      type: object
      properties:
        row_number:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
          description: As a spreadsheet shows it.
        outcome:
          allOf:
          - $ref: '#/components/schemas/ImportOutcome'
          readOnly: true
        label:
          type: string
          readOnly: true
        summary:
          type: string
          readOnly: true
          description: The values of a created record.
        cell_changes:
          type: array
          items:
            $ref: '#/components/schemas/ImportCellChange'
          readOnly: true
          description: Only for an updated record.
        cell_errors:
          type: array
          items:
            $ref: '#/components/schemas/ImportCellError'
          readOnly: true
        affected_work_count:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
      required:
      - affected_work_count
      - cell_changes
      - cell_errors
      - label
      - outcome
      - row_number
      - summary
    ImportStatus:
      enum:
      - checking
      - ready
      - saving
      - completed
      - failed
      type: string
    ImportUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/ImportKind'
        file:
          type: string
          format: binary
      required:
      - file
      - kind
    InboxSummary:
      type: object
      properties:
        unread_count:
          type: integer
          readOnly: true
      required:
      - unread_count
    InspectedVehicle:
      type: object
      description: A vehicle as it is now, whatever the age of the record that includes
        it.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        plate:
          type: string
          readOnly: true
          maxLength: 20
        type:
          allOf:
          - $ref: '#/components/schemas/VehicleType'
          readOnly: true
        hub_name:
          type: string
          readOnly: true
        is_out_of_service:
          type: boolean
          readOnly: true
        is_active:
          type: boolean
          readOnly: true
      required:
      - hub_name
      - id
      - is_active
      - is_out_of_service
      - plate
      - type
    Inspection:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        vehicle:
          allOf:
          - $ref: '#/components/schemas/InspectedVehicle'
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/InspectionKind'
          readOnly: true
        template_id:
          type: string
          format: uuid
          readOnly: true
        template_name:
          type: string
          readOnly: true
        campaign_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        campaign_title:
          type: string
          readOnly: true
          nullable: true
        inspector_id:
          type: string
          format: uuid
          readOnly: true
        inspector_name:
          type: string
          readOnly: true
        inspected_at:
          type: string
          format: date-time
          readOnly: true
        odometer_km:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        defect_count:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
          description: The number of failed items.
        critical_defect_count:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
        vehicle_effect:
          allOf:
          - $ref: '#/components/schemas/VehicleEffect'
          readOnly: true
        signature_name:
          type: string
          readOnly: true
          maxLength: 120
        submitted_at:
          type: string
          format: date-time
          readOnly: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/InspectionResult'
          readOnly: true
        is_effect_superseded:
          type: boolean
          readOnly: true
          description: A later inspection changed the service status, so `vehicle_effect`
            no longer holds.
        closed_defects:
          type: array
          items:
            $ref: '#/components/schemas/Defect'
          readOnly: true
          description: The defects that this inspection passed.
        open_defects:
          type: array
          items:
            $ref: '#/components/schemas/Defect'
          readOnly: true
          description: The defects that the vehicle has now.
      required:
      - campaign_id
      - campaign_title
      - closed_defects
      - critical_defect_count
      - defect_count
      - id
      - inspected_at
      - inspector_id
      - inspector_name
      - is_effect_superseded
      - kind
      - odometer_km
      - open_defects
      - results
      - signature_name
      - submitted_at
      - template_id
      - template_name
      - vehicle
      - vehicle_effect
    InspectionAnswerRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          description: Identifies the inspected part in every template. A pass closes
            the open defect with the same code.
          maxLength: 64
        label:
          type: string
          minLength: 1
          maxLength: 200
        is_critical:
          type: boolean
          default: false
        result:
          $ref: '#/components/schemas/ItemResult'
        remark:
          type: string
          default: ''
          maxLength: 1000
        photo_id:
          type: string
          format: uuid
          nullable: true
      required:
      - code
      - label
      - result
    InspectionCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        vehicle_id:
          type: string
          format: uuid
        template_id:
          type: string
          format: uuid
        campaign_id:
          type: string
          format: uuid
          nullable: true
        odometer_km:
          type: integer
          maximum: 9999999
          minimum: 0
        signature_name:
          type: string
          minLength: 1
          maxLength: 120
        inspected_at:
          type: string
          format: date-time
        results:
          type: array
          items:
            $ref: '#/components/schemas/InspectionAnswerRequest'
      required:
      - odometer_km
      - results
      - signature_name
      - template_id
      - vehicle_id
    InspectionKind:
      enum:
      - routine
      - campaign
      type: string
    InspectionResult:
      type: object
      properties:
        code:
          type: string
          readOnly: true
          maxLength: 64
        label:
          type: string
          readOnly: true
          maxLength: 200
        result:
          allOf:
          - $ref: '#/components/schemas/ItemResult'
          readOnly: true
        is_critical:
          type: boolean
          readOnly: true
          description: True only for a critical fail.
        remark:
          type: string
          readOnly: true
          maxLength: 1000
        photo_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        defect_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
      required:
      - code
      - defect_id
      - is_critical
      - label
      - photo_id
      - remark
      - result
    InspectionSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        vehicle:
          allOf:
          - $ref: '#/components/schemas/InspectedVehicle'
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/InspectionKind'
          readOnly: true
        template_id:
          type: string
          format: uuid
          readOnly: true
        template_name:
          type: string
          readOnly: true
        campaign_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        campaign_title:
          type: string
          readOnly: true
          nullable: true
        inspector_id:
          type: string
          format: uuid
          readOnly: true
        inspector_name:
          type: string
          readOnly: true
        inspected_at:
          type: string
          format: date-time
          readOnly: true
        odometer_km:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        defect_count:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
          description: The number of failed items.
        critical_defect_count:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
        vehicle_effect:
          allOf:
          - $ref: '#/components/schemas/VehicleEffect'
          readOnly: true
      required:
      - campaign_id
      - campaign_title
      - critical_defect_count
      - defect_count
      - id
      - inspected_at
      - inspector_id
      - inspector_name
      - kind
      - odometer_km
      - template_id
      - template_name
      - vehicle
      - vehicle_effect
    Inspector:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        hub_name:
          type: string
          readOnly: true
          nullable: true
      required:
      - hub_name
      - id
      - name
    ItemResult:
      enum:
      - pass
      - fail
      - na
      type: string
    Journey:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        reference:
          type: string
          readOnly: true
          maxLength: 20
        status:
          allOf:
          - $ref: '#/components/schemas/JourneyStatus'
          readOnly: true
        vehicle:
          allOf:
          - $ref: '#/components/schemas/VehicleSummary'
          readOnly: true
          nullable: true
          description: Null only in a draft.
        driver:
          allOf:
          - $ref: '#/components/schemas/DriverSummary'
          readOnly: true
          nullable: true
          description: Null only in a draft.
        planned_start_at:
          type: string
          format: date-time
          readOnly: true
        planned_end_at:
          type: string
          format: date-time
          readOnly: true
        route_names:
          type: array
          items:
            type: string
          readOnly: true
          description: The locations in driving order.
        cargo_names:
          type: array
          items:
            type: string
          readOnly: true
        segment_count:
          type: integer
          readOnly: true
        completed_segment_count:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
        flags:
          type: array
          items:
            $ref: '#/components/schemas/JourneyFlag'
          readOnly: true
        is_review_required:
          type: boolean
          readOnly: true
          description: It has flags that no planner has reviewed.
        is_reassignment_required:
          type: boolean
          readOnly: true
        is_attention_required:
          type: boolean
          readOnly: true
          description: A review or a reassignment is required.
        planner_name:
          type: string
          readOnly: true
        sent_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        closed_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          description: When the server marked it completed or cancelled.
        updated_at:
          type: string
          format: date-time
          readOnly: true
        cancellation_reason:
          type: string
          readOnly: true
        reassignment_reason:
          type: string
          nullable: true
          readOnly: true
        segments:
          type: array
          items:
            $ref: '#/components/schemas/Segment'
          readOnly: true
      required:
      - cancellation_reason
      - cargo_names
      - closed_at
      - completed_segment_count
      - driver
      - flags
      - id
      - is_attention_required
      - is_reassignment_required
      - is_review_required
      - planned_end_at
      - planned_start_at
      - planner_name
      - reassignment_reason
      - reference
      - route_names
      - segment_count
      - segments
      - sent_at
      - status
      - updated_at
      - vehicle
    JourneyAssignmentRequest:
      type: object
      properties:
        vehicle_id:
          type: string
          format: uuid
        driver_id:
          type: string
          format: uuid
      required:
      - driver_id
      - vehicle_id
    JourneyCancellationRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - reason
    JourneyCounts:
      type: object
      properties:
        draft_count:
          type: integer
          readOnly: true
        dispatched_count:
          type: integer
          readOnly: true
        in_progress_count:
          type: integer
          readOnly: true
        attention_required_count:
          type: integer
          readOnly: true
      required:
      - attention_required_count
      - dispatched_count
      - draft_count
      - in_progress_count
    JourneyCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        vehicle_id:
          type: string
          format: uuid
          nullable: true
        driver_id:
          type: string
          format: uuid
          nullable: true
        segments:
          type: array
          items:
            $ref: '#/components/schemas/SegmentPlanRequest'
      required:
      - segments
    JourneyDraftRequest:
      type: object
      properties:
        vehicle_id:
          type: string
          format: uuid
          nullable: true
        driver_id:
          type: string
          format: uuid
          nullable: true
        segments:
          type: array
          items:
            $ref: '#/components/schemas/SegmentPlanRequest'
      required:
      - segments
    JourneyFlag:
      enum:
      - quantity_difference
      - loaded_off_plan
      - received_after_cancellation
      - former_driver
      - loading_not_recorded
      - out_of_order
      - conflict
      type: string
    JourneyStatus:
      enum:
      - draft
      - dispatched
      - in_progress
      - completed
      - cancelled
      type: string
    JourneySummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        reference:
          type: string
          readOnly: true
          maxLength: 20
        status:
          allOf:
          - $ref: '#/components/schemas/JourneyStatus'
          readOnly: true
        vehicle:
          allOf:
          - $ref: '#/components/schemas/VehicleSummary'
          readOnly: true
          nullable: true
          description: Null only in a draft.
        driver:
          allOf:
          - $ref: '#/components/schemas/DriverSummary'
          readOnly: true
          nullable: true
          description: Null only in a draft.
        planned_start_at:
          type: string
          format: date-time
          readOnly: true
        planned_end_at:
          type: string
          format: date-time
          readOnly: true
        route_names:
          type: array
          items:
            type: string
          readOnly: true
          description: The locations in driving order.
        cargo_names:
          type: array
          items:
            type: string
          readOnly: true
        segment_count:
          type: integer
          readOnly: true
        completed_segment_count:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
        flags:
          type: array
          items:
            $ref: '#/components/schemas/JourneyFlag'
          readOnly: true
        is_review_required:
          type: boolean
          readOnly: true
          description: It has flags that no planner has reviewed.
        is_reassignment_required:
          type: boolean
          readOnly: true
        is_attention_required:
          type: boolean
          readOnly: true
          description: A review or a reassignment is required.
      required:
      - cargo_names
      - completed_segment_count
      - driver
      - flags
      - id
      - is_attention_required
      - is_reassignment_required
      - is_review_required
      - planned_end_at
      - planned_start_at
      - reference
      - route_names
      - segment_count
      - status
      - vehicle
    LiveBoard:
      type: object
      description: No trip is in two of the lists.
      properties:
        attention_trips:
          type: array
          items:
            $ref: '#/components/schemas/TripSummary'
          readOnly: true
          description: Running or not, the most severe first.
        running_trips:
          type: array
          items:
            $ref: '#/components/schemas/TripSummary'
          readOnly: true
          description: The running trips that need no attention.
        upcoming_trips:
          type: array
          items:
            $ref: '#/components/schemas/TripSummary'
          readOnly: true
          description: The next 20 of today's unstarted trips.
        running_count:
          type: integer
          readOnly: true
          description: Includes the running trips that need attention.
        upcoming_count:
          type: integer
          readOnly: true
          description: Not limited to 20.
      required:
      - attention_trips
      - running_count
      - running_trips
      - upcoming_count
      - upcoming_trips
    LiveState:
      type: object
      description: Everything but `status` is null or empty unless the trip, and for
        a requestor the own request, is in progress.
      properties:
        status:
          allOf:
          - $ref: '#/components/schemas/TripStatus'
          readOnly: true
        position:
          allOf:
          - $ref: '#/components/schemas/TripPosition'
          readOnly: true
          nullable: true
        target_stop_sequence:
          type: integer
          readOnly: true
          nullable: true
          description: A passenger's pickup, then the drop-off. For anyone else, the
            next stop.
        estimated_arrival_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          description: At the target stop. The arrival time once the vehicle is there.
        distance_km:
          type: number
          format: double
          readOnly: true
          nullable: true
          description: In a straight line to the target stop.
        stops:
          type: array
          items:
            $ref: '#/components/schemas/LiveStop'
          readOnly: true
          description: A requestor gets only the own pickup and drop-off.
      required:
      - distance_km
      - estimated_arrival_at
      - position
      - status
      - stops
      - target_stop_sequence
    LiveStop:
      type: object
      properties:
        sequence:
          type: integer
          readOnly: true
        estimated_arrival_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          description: Null before the first position, and for a reached or skipped
            stop.
        arrived_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - arrived_at
      - estimated_arrival_at
      - sequence
    Location:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
          maxLength: 120
        latitude:
          type: number
          format: double
          readOnly: true
        longitude:
          type: number
          format: double
          readOnly: true
        hub_id:
          type: string
          format: uuid
          readOnly: true
        hub_name:
          type: string
          readOnly: true
        is_active:
          type: boolean
          readOnly: true
      required:
      - hub_id
      - hub_name
      - id
      - is_active
      - latitude
      - longitude
      - name
    LocationCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        latitude:
          type: number
          format: double
          maximum: 90
          minimum: -90
        longitude:
          type: number
          format: double
          maximum: 180
          minimum: -180
        hub_id:
          type: string
          format: uuid
      required:
      - hub_id
      - latitude
      - longitude
      - name
    LocationSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
          maxLength: 120
        latitude:
          type: number
          format: double
          readOnly: true
        longitude:
          type: number
          format: double
          readOnly: true
      required:
      - id
      - latitude
      - longitude
      - name
    MarkReadRequest:
      type: object
      properties:
        notification_ids:
          type: array
          items:
            type: string
            format: uuid
          description: Omit to mark the whole inbox.
          maxItems: 200
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
        target:
          allOf:
          - $ref: '#/components/schemas/NotificationTarget'
          readOnly: true
        target_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        is_read:
          type: boolean
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - body
      - created_at
      - id
      - is_read
      - target
      - target_id
      - title
    NotificationTarget:
      enum:
      - requestor_request
      - planner_queue
      - planner_trip
      - planner_journey
      - driver_home
      - driver_trip
      - driver_journey
      - clerk_loads
      - inspector_home
      - owner_campaign
      - owner_vehicle
      type: string
    OpenDefect:
      type: object
      properties:
        code:
          type: string
          readOnly: true
        label:
          type: string
          readOnly: true
        is_critical:
          type: boolean
          readOnly: true
        id:
          type: string
          format: uuid
          readOnly: true
        remark_excerpt:
          type: string
          readOnly: true
        opened_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - code
      - id
      - is_critical
      - label
      - opened_at
      - remark_excerpt
    OpenRequests:
      type: object
      properties:
        requests:
          type: array
          items:
            $ref: '#/components/schemas/CommuteRequestDetail'
          readOnly: true
          description: Earliest first.
        max_open_request_count:
          type: integer
          readOnly: true
      required:
      - max_open_request_count
      - requests
    OutcomeReportRequest:
      type: object
      properties:
        occurred_at:
          type: string
          format: date-time
          description: Defaults to the time of receipt.
        outcome:
          $ref: '#/components/schemas/DriverOutcome'
      required:
      - outcome
    OwnerDepartment:
      enum:
      - workshop
      - hse
      type: string
    PaginatedCampaignSummaryList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/CampaignSummary'
    PaginatedCampaignTargetList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/CampaignTarget'
    PaginatedChecklistTemplateSummaryList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistTemplateSummary'
    PaginatedCommuteRequestList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/CommuteRequest'
    PaginatedDefectList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/Defect'
    PaginatedDriverOptionList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/DriverOption'
    PaginatedHubList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/Hub'
    PaginatedImportJobList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/ImportJob'
    PaginatedImportRowList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/ImportRow'
    PaginatedInspectionSummaryList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/InspectionSummary'
    PaginatedInspectorList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/Inspector'
    PaginatedJourneyList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/Journey'
    PaginatedJourneySummaryList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/JourneySummary'
    PaginatedLocationList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/Location'
    PaginatedNotificationList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
    PaginatedTripSummaryList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/TripSummary'
    PaginatedUserList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/User'
    PaginatedVehicleList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/Vehicle'
    PaginatedVehicleOptionList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/VehicleOption'
    PassengerOutcome:
      enum:
      - pending
      - picked_up
      - dropped
      - no_show
      - cancelled
      type: string
    PasswordChangeRequest:
      type: object
      properties:
        current_password:
          type: string
          minLength: 1
          maxLength: 128
        new_password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - current_password
      - new_password
    PasswordCodeRecipientRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    PasswordCodeRedemptionRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          description: 8 digits. Spaces are ignored.
          maxLength: 16
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - code
      - email
      - password
    PatchedCampaignFieldsRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        focus:
          type: string
          minLength: 1
          maxLength: 1000
        owner_department:
          $ref: '#/components/schemas/OwnerDepartment'
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
        template_id:
          type: string
          format: uuid
        inspector_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
        vehicle_ids:
          type: array
          items:
            type: string
            format: uuid
          nullable: true
          description: Null for all vehicles.
          maxItems: 5000
    PatchedHubUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        is_active:
          type: boolean
    PatchedLocationUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        latitude:
          type: number
          format: double
          maximum: 90
          minimum: -90
        longitude:
          type: number
          format: double
          maximum: 180
          minimum: -180
        hub_id:
          type: string
          format: uuid
        is_active:
          type: boolean
    PatchedUserUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        employee_number:
          type: string
          minLength: 1
          maxLength: 40
        roles:
          type: array
          items:
            $ref: '#/components/schemas/Role'
          maxItems: 8
          minItems: 1
        hub_id:
          type: string
          format: uuid
          nullable: true
        location_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
        is_commute_entitled:
          type: boolean
        is_active:
          type: boolean
        password:
          type: string
          minLength: 1
          description: For staff with no mailbox. Replaces the invitation.
          maxLength: 128
    PatchedVehicleUpdateRequest:
      type: object
      properties:
        plate:
          type: string
          minLength: 1
          maxLength: 20
        type:
          $ref: '#/components/schemas/VehicleType'
        seat_count:
          type: integer
          maximum: 200
          minimum: 0
          description: Excludes the driver's seat.
        payload_kg:
          type: integer
          maximum: 1000000
          minimum: 0
        hub_id:
          type: string
          format: uuid
        is_active:
          type: boolean
    Photo:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
      required:
      - id
    PhotoUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        file:
          type: string
          format: binary
      required:
      - file
    PlannedStopRequest:
      type: object
      properties:
        location_id:
          type: string
          format: uuid
        planned_at:
          type: string
          format: date-time
      required:
      - location_id
      - planned_at
    PlannedWork:
      type: object
      properties:
        trip_count:
          type: integer
          readOnly: true
        journey_count:
          type: integer
          readOnly: true
        items:
          type: array
          items:
            $ref: '#/components/schemas/PlannedWorkItem'
          readOnly: true
          description: The earliest 20.
      required:
      - items
      - journey_count
      - trip_count
    PlannedWorkItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/ReservationKind'
          readOnly: true
        reference:
          type: string
          readOnly: true
          maxLength: 20
        starts_at:
          type: string
          format: date-time
          readOnly: true
        ends_at:
          type: string
          format: date-time
          readOnly: true
        is_running:
          type: boolean
          readOnly: true
        hub_name:
          type: string
          readOnly: true
        vehicle_plate:
          type: string
          readOnly: true
        driver_name:
          type: string
          readOnly: true
      required:
      - driver_name
      - ends_at
      - hub_name
      - id
      - is_running
      - kind
      - reference
      - starts_at
      - vehicle_plate
    PositionBatchRequest:
      type: object
      properties:
        positions:
          type: array
          items:
            $ref: '#/components/schemas/PositionSampleRequest'
      required:
      - positions
    PositionReceipt:
      type: object
      properties:
        status:
          allOf:
          - $ref: '#/components/schemas/TripStatus'
          readOnly: true
          description: The phone stops sharing when the trip is closed.
      required:
      - status
    PositionSampleRequest:
      type: object
      properties:
        latitude:
          type: number
          format: double
          maximum: 90
          minimum: -90
        longitude:
          type: number
          format: double
          maximum: 180
          minimum: -180
        speed_kmh:
          type: number
          format: double
          nullable: true
          description: Null or negative if unknown.
        accuracy_m:
          type: number
          format: double
          nullable: true
        recorded_at:
          type: string
          format: date-time
      required:
      - latitude
      - longitude
      - recorded_at
    PrivacyAcknowledgementRequest:
      type: object
      properties:
        version:
          type: integer
      required:
      - version
    PrivacyNotice:
      type: object
      properties:
        version:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        text:
          type: string
          readOnly: true
        published_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - published_at
      - text
      - version
    PrivacyNoticePublicationRequest:
      type: object
      properties:
        version:
          type: integer
          maximum: 1000000
          minimum: 1
          description: The current version plus one.
        text:
          type: string
          minLength: 1
          description: Paragraphs. A line that starts with "# " is a heading.
          maxLength: 20000
      required:
      - text
      - version
    Profile:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
          maxLength: 120
        email:
          type: string
          format: email
          readOnly: true
          maxLength: 254
        employee_number:
          type: string
          readOnly: true
          maxLength: 40
        roles:
          type: array
          items:
            $ref: '#/components/schemas/Role'
          readOnly: true
        hub_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        hub_name:
          type: string
          readOnly: true
          nullable: true
        locations:
          type: array
          items:
            $ref: '#/components/schemas/LocationSummary'
          readOnly: true
        is_commute_entitled:
          type: boolean
          readOnly: true
        has_accepted_privacy_notice:
          type: boolean
          readOnly: true
        time_zone:
          type: string
          readOnly: true
      required:
      - email
      - employee_number
      - has_accepted_privacy_notice
      - hub_id
      - hub_name
      - id
      - is_commute_entitled
      - locations
      - name
      - roles
      - time_zone
    ProposedPassenger:
      type: object
      properties:
        request_id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        passenger_count:
          type: integer
          readOnly: true
        requested_pickup_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - name
      - passenger_count
      - request_id
      - requested_pickup_at
    ProposedStop:
      type: object
      properties:
        location:
          allOf:
          - $ref: '#/components/schemas/LocationSummary'
          readOnly: true
        planned_at:
          type: string
          format: date-time
          readOnly: true
        pickup_count:
          type: integer
          readOnly: true
        dropoff_count:
          type: integer
          readOnly: true
        pickups:
          type: array
          items:
            $ref: '#/components/schemas/ProposedPassenger'
          readOnly: true
        dropoffs:
          type: array
          items:
            $ref: '#/components/schemas/ProposedPassenger'
          readOnly: true
      required:
      - dropoff_count
      - dropoffs
      - location
      - pickup_count
      - pickups
      - planned_at
    PushRegistrationRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 255
      required:
      - token
    QueueDay:
      type: object
      properties:
        date:
          type: string
          format: date
          readOnly: true
        request_count:
          type: integer
          readOnly: true
      required:
      - date
      - request_count
    QueueHour:
      type: object
      properties:
        is_priority:
          type: boolean
          readOnly: true
          description: Counts the urgent and returned requests of this hour.
        starts_at:
          type: string
          format: date-time
          readOnly: true
        request_count:
          type: integer
          readOnly: true
        passenger_count:
          type: integer
          readOnly: true
      required:
      - is_priority
      - passenger_count
      - request_count
      - starts_at
    QueueSummary:
      type: object
      description: Only `hours` follows the filters. The other counts cover the hub's
        whole queue.
      properties:
        waiting_count:
          type: integer
          readOnly: true
        urgent_count:
          type: integer
          readOnly: true
        earliest_urgent_pickup_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        returned_count:
          type: integer
          readOnly: true
        days:
          type: array
          items:
            $ref: '#/components/schemas/QueueDay'
          readOnly: true
        hours:
          type: array
          items:
            $ref: '#/components/schemas/QueueHour'
          readOnly: true
          description: The totals of the list's sections, in the list's order.
      required:
      - days
      - earliest_urgent_pickup_at
      - hours
      - returned_count
      - urgent_count
      - waiting_count
    ReasonRequest:
      type: object
      properties:
        reason:
          type: string
          default: ''
          maxLength: 1000
    RefreshTokenRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
      required:
      - refresh
    RequestStatus:
      enum:
      - submitted
      - assigned
      - in_progress
      - completed
      - cancelled
      - no_show
      type: string
    RequestStatusChange:
      type: object
      properties:
        status:
          allOf:
          - $ref: '#/components/schemas/RequestStatus'
          readOnly: true
        occurred_at:
          type: string
          format: date-time
          readOnly: true
        reason:
          type: string
          readOnly: true
      required:
      - occurred_at
      - reason
      - status
    ReservationKind:
      enum:
      - trip
      - journey
      type: string
    Ride:
      type: object
      description: What a requestor may know of the trip.
      properties:
        trip_reference:
          type: string
          readOnly: true
        vehicle:
          allOf:
          - $ref: '#/components/schemas/VehicleSummary'
          readOnly: true
        driver_first_name:
          type: string
          readOnly: true
        pickup_stop:
          allOf:
          - $ref: '#/components/schemas/RideStop'
          readOnly: true
        dropoff_stop:
          allOf:
          - $ref: '#/components/schemas/RideStop'
          readOnly: true
        outcome:
          allOf:
          - $ref: '#/components/schemas/PassengerOutcome'
          readOnly: true
        outcome_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        picked_up_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - driver_first_name
      - dropoff_stop
      - outcome
      - outcome_at
      - picked_up_at
      - pickup_stop
      - trip_reference
      - vehicle
    RideStop:
      type: object
      properties:
        sequence:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
          description: Starts at 1, and never changes after Start.
        planned_at:
          type: string
          format: date-time
          readOnly: true
        arrived_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - arrived_at
      - planned_at
      - sequence
    Role:
      enum:
      - requestor
      - planner
      - driver
      - clerk
      - inspector
      - campaign_owner
      - manager
      - administrator
      type: string
    RouteError:
      type: object
      properties:
        code:
          type: string
          readOnly: true
        message:
          type: string
          readOnly: true
        field:
          type: string
          readOnly: true
          description: '"stops", or a path such as "stops.1.planned_at".'
      required:
      - code
      - field
      - message
    RouteSummary:
      type: object
      properties:
        origin_name:
          type: string
          readOnly: true
        destination_name:
          type: string
          readOnly: true
        stop_count:
          type: integer
          readOnly: true
          description: Without skipped stops.
        reached_stop_count:
          type: integer
          readOnly: true
        next_stop:
          allOf:
          - $ref: '#/components/schemas/StopSummary'
          readOnly: true
          nullable: true
          description: Null unless the trip is running and has a stop left.
        delay_minutes:
          type: integer
          readOnly: true
          description: How late the vehicle is expected at the next stop.
      required:
      - delay_minutes
      - destination_name
      - next_stop
      - origin_name
      - reached_stop_count
      - stop_count
    ScoreBreakdown:
      type: object
      properties:
        mean_lateness_minutes:
          type: number
          format: double
          readOnly: true
        lateness_penalty:
          type: number
          format: double
          readOnly: true
        overspeed_sample_count:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        overspeed_penalty:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
        max_speed_kmh:
          type: number
          format: double
          readOnly: true
          nullable: true
        max_speed_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        unmarked_passenger_count:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
        unmarked_penalty:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
        tracked_ratio:
          type: number
          format: double
          readOnly: true
          description: The share of the trip's duration with positions, from 0 to
            1.
        closed_by_name:
          type: string
          readOnly: true
        is_closed_by_planner:
          type: boolean
          readOnly: true
      required:
      - closed_by_name
      - is_closed_by_planner
      - lateness_penalty
      - max_speed_at
      - max_speed_kmh
      - mean_lateness_minutes
      - overspeed_penalty
      - overspeed_sample_count
      - tracked_ratio
      - unmarked_passenger_count
      - unmarked_penalty
    ScoreSummary:
      type: object
      description: Covers the 30 days that end today.
      properties:
        start_date:
          type: string
          format: date
          readOnly: true
        end_date:
          type: string
          format: date
          readOnly: true
        trip_count:
          type: integer
          readOnly: true
        average_score:
          type: integer
          readOnly: true
          nullable: true
        average_score_change:
          type: integer
          readOnly: true
          nullable: true
          description: Against the preceding 30 days.
        series:
          type: array
          items:
            $ref: '#/components/schemas/DailyScore'
          readOnly: true
          description: Only the days with a closed trip.
      required:
      - average_score
      - average_score_change
      - end_date
      - series
      - start_date
      - trip_count
    Segment:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        sequence:
          type: integer
          readOnly: true
          description: Starts at 1.
        origin:
          allOf:
          - $ref: '#/components/schemas/LocationSummary'
          readOnly: true
        destination:
          allOf:
          - $ref: '#/components/schemas/LocationSummary'
          readOnly: true
        cargo:
          type: string
          readOnly: true
        planned_quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,3})?$
          readOnly: true
        quantity_unit:
          type: string
          readOnly: true
        weight_kg:
          type: integer
          readOnly: true
          nullable: true
        planned_start_at:
          type: string
          format: date-time
          readOnly: true
        planned_end_at:
          type: string
          format: date-time
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/SegmentStatus'
          readOnly: true
        load_start_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        load_end_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        unload_start_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        unload_end_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        loaded_quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,3})?$
          readOnly: true
          nullable: true
        unloaded_quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,3})?$
          readOnly: true
          nullable: true
        quantity_difference:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,3})?$
          readOnly: true
          nullable: true
          description: Unloaded minus loaded. Negative means short.
        flags:
          type: array
          items:
            $ref: '#/components/schemas/JourneyFlag'
          readOnly: true
        events:
          type: array
          items:
            $ref: '#/components/schemas/SegmentEvent'
          readOnly: true
          description: In type order, with the kept event of each type first.
        conflicts:
          type: array
          items:
            $ref: '#/components/schemas/SegmentConflict'
          readOnly: true
        can_record_loading:
          type: boolean
          readOnly: true
        can_record_unloading:
          type: boolean
          readOnly: true
        is_clerk_at_origin:
          type: boolean
          readOnly: true
        is_clerk_at_destination:
          type: boolean
          readOnly: true
      required:
      - can_record_loading
      - can_record_unloading
      - cargo
      - conflicts
      - destination
      - events
      - flags
      - id
      - is_clerk_at_destination
      - is_clerk_at_origin
      - load_end_at
      - load_start_at
      - loaded_quantity
      - origin
      - planned_end_at
      - planned_quantity
      - planned_start_at
      - quantity_difference
      - quantity_unit
      - sequence
      - status
      - unload_end_at
      - unload_start_at
      - unloaded_quantity
      - weight_kg
    SegmentConflict:
      type: object
      description: The ids refer to the segment's events.
      properties:
        type:
          allOf:
          - $ref: '#/components/schemas/SegmentEventType'
          readOnly: true
        kept_event_id:
          type: string
          format: uuid
          readOnly: true
        replaced_event_ids:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
      required:
      - kept_event_id
      - replaced_event_ids
      - type
    SegmentCorrectionCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/SegmentEventType'
        occurred_at:
          type: string
          format: date-time
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,3})?$
          nullable: true
          description: Required for load_end and unload_end.
        reason:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - occurred_at
      - reason
      - type
    SegmentEvent:
      type: object
      description: An event whose author_role is planner is a correction, and its
        remark is the reason.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        type:
          allOf:
          - $ref: '#/components/schemas/SegmentEventType'
          readOnly: true
        occurred_at:
          type: string
          format: date-time
          readOnly: true
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,3})?$
          readOnly: true
          nullable: true
        remark:
          type: string
          readOnly: true
        author_name:
          type: string
          readOnly: true
        author_role:
          allOf:
          - $ref: '#/components/schemas/Role'
          readOnly: true
        photo_url:
          type: string
          nullable: true
          readOnly: true
          description: A path on this server that needs the access token.
        is_kept:
          type: boolean
          readOnly: true
          description: False if another event of its type outranks it.
        flags:
          type: array
          items:
            $ref: '#/components/schemas/JourneyFlag'
          readOnly: true
      required:
      - author_name
      - author_role
      - flags
      - id
      - is_kept
      - occurred_at
      - photo_url
      - quantity
      - remark
      - type
    SegmentEventCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/SegmentEventType'
        occurred_at:
          type: string
          format: date-time
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,3})?$
          nullable: true
          description: Required for load_end and unload_end.
        remark:
          type: string
          default: ''
          maxLength: 1000
        is_loading_unconfirmed:
          type: boolean
          default: false
          description: Accept an unload_start although the load_end may still be on
            another phone.
      required:
      - occurred_at
      - type
    SegmentEventPhotoRequest:
      type: object
      properties:
        photo_id:
          type: string
          format: uuid
      required:
      - photo_id
    SegmentEventType:
      enum:
      - load_start
      - load_end
      - unload_start
      - unload_end
      type: string
    SegmentPlanRequest:
      type: object
      properties:
        origin_id:
          type: string
          format: uuid
        destination_id:
          type: string
          format: uuid
        cargo:
          type: string
          minLength: 1
          maxLength: 200
        planned_quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,3})?$
        quantity_unit:
          type: string
          minLength: 1
          maxLength: 20
        weight_kg:
          type: integer
          maximum: 1000000
          minimum: 0
          nullable: true
        planned_start_at:
          type: string
          format: date-time
        planned_end_at:
          type: string
          format: date-time
      required:
      - cargo
      - destination_id
      - origin_id
      - planned_end_at
      - planned_quantity
      - planned_start_at
      - quantity_unit
    SegmentStatus:
      enum:
      - planned
      - loading
      - in_transit
      - unloading
      - completed
      type: string
    SetupSummary:
      type: object
      description: Counts of active records.
      properties:
        hub_count:
          type: integer
          readOnly: true
        location_count:
          type: integer
          readOnly: true
        vehicle_count:
          type: integer
          readOnly: true
        out_of_service_count:
          type: integer
          readOnly: true
        user_count:
          type: integer
          readOnly: true
          description: Includes invited users and the caller.
        planner_count:
          type: integer
          readOnly: true
        driver_count:
          type: integer
          readOnly: true
      required:
      - driver_count
      - hub_count
      - location_count
      - out_of_service_count
      - planner_count
      - user_count
      - vehicle_count
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    StopSummary:
      type: object
      properties:
        sequence:
          type: integer
          readOnly: true
        estimated_arrival_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          description: Null before the first position, and for a reached or skipped
            stop.
        arrived_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        location:
          allOf:
          - $ref: '#/components/schemas/LocationSummary'
          readOnly: true
        planned_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - arrived_at
      - estimated_arrival_at
      - location
      - planned_at
      - sequence
    SuggestedStop:
      type: object
      properties:
        sequence:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
        location:
          allOf:
          - $ref: '#/components/schemas/LocationSummary'
          readOnly: true
        planned_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - location
      - planned_at
      - sequence
    SuggestionRun:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        date:
          type: string
          format: date
          readOnly: true
          nullable: true
          description: Null for every date.
        start_hour:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
        end_hour:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
          description: Exclusive.
        search:
          type: string
          readOnly: true
          maxLength: 120
        status:
          allOf:
          - $ref: '#/components/schemas/SuggestionRunStatus'
          readOnly: true
        progress_percent:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
        request_count:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        pooled_request_count:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        distance_change_percent:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
          readOnly: true
          nullable: true
          description: Against one direct trip for each pooled request. Negative is
            shorter; null without trips.
        suggestions:
          type: array
          items:
            $ref: '#/components/schemas/TripSuggestion'
          readOnly: true
        unplaced_requests:
          type: array
          items:
            $ref: '#/components/schemas/UnplacedRide'
          readOnly: true
      required:
      - date
      - distance_change_percent
      - end_hour
      - id
      - pooled_request_count
      - progress_percent
      - request_count
      - search
      - start_hour
      - status
      - suggestions
      - unplaced_requests
    SuggestionRunCreateRequest:
      type: object
      description: The queue's current filters.
      properties:
        id:
          type: string
          format: uuid
        search:
          type: string
          default: ''
          maxLength: 120
        date:
          type: string
          format: date
          description: Omit for every date.
        start_hour:
          type: integer
          maximum: 23
          minimum: 0
          default: 0
        end_hour:
          type: integer
          maximum: 24
          minimum: 1
          default: 24
          description: Exclusive.
    SuggestionRunStatus:
      enum:
      - queued
      - solving
      - completed
      - failed
      type: string
    SuggestionSelectionRequest:
      type: object
      properties:
        suggestion_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 2000
          minItems: 1
      required:
      - suggestion_ids
    TodayTrips:
      type: object
      properties:
        trips:
          type: array
          items:
            $ref: '#/components/schemas/Trip'
          readOnly: true
          description: By planned start. Includes the trips that closed today.
      required:
      - trips
    TokenPair:
      type: object
      properties:
        access:
          type: string
          readOnly: true
        refresh:
          type: string
          readOnly: true
      required:
      - access
      - refresh
    Trip:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        reference:
          type: string
          readOnly: true
          maxLength: 20
        status:
          allOf:
          - $ref: '#/components/schemas/TripStatus'
          readOnly: true
        vehicle:
          allOf:
          - $ref: '#/components/schemas/VehicleSummary'
          readOnly: true
        driver:
          allOf:
          - $ref: '#/components/schemas/DriverSummary'
          readOnly: true
        passenger_count:
          type: integer
          readOnly: true
          description: The seats booked, without cancelled requests.
        planned_start_at:
          type: string
          format: date-time
          readOnly: true
          description: The planned time of the first stop.
        planned_end_at:
          type: string
          format: date-time
          readOnly: true
          description: The planned time of the last stop.
        started_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        closed_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        route:
          allOf:
          - $ref: '#/components/schemas/RouteSummary'
          readOnly: true
        position:
          allOf:
          - $ref: '#/components/schemas/TripPosition'
          readOnly: true
          nullable: true
        attention_reasons:
          type: array
          items:
            $ref: '#/components/schemas/AttentionReason'
          readOnly: true
          description: The most severe first.
        is_reassignment_required:
          type: boolean
          readOnly: true
        reassignment_reason:
          type: string
          nullable: true
          readOnly: true
        score:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
          nullable: true
        score_breakdown:
          allOf:
          - $ref: '#/components/schemas/ScoreBreakdown'
          readOnly: true
          nullable: true
        start_available_at:
          type: string
          format: date-time
          readOnly: true
        end_reason:
          type: string
          readOnly: true
          description: The reason given for closing or cancelling.
        stops:
          type: array
          items:
            $ref: '#/components/schemas/TripStop'
          readOnly: true
        passengers:
          type: array
          items:
            $ref: '#/components/schemas/TripPassenger'
          readOnly: true
      required:
      - attention_reasons
      - closed_at
      - driver
      - end_reason
      - id
      - is_reassignment_required
      - passenger_count
      - passengers
      - planned_end_at
      - planned_start_at
      - position
      - reassignment_reason
      - reference
      - route
      - score
      - score_breakdown
      - start_available_at
      - started_at
      - status
      - stops
      - vehicle
    TripAssignmentRequest:
      type: object
      properties:
        vehicle_id:
          type: string
          format: uuid
        driver_id:
          type: string
          format: uuid
      required:
      - driver_id
      - vehicle_id
    TripCloseRequest:
      type: object
      properties:
        occurred_at:
          type: string
          format: date-time
          description: Defaults to the time of receipt.
        reason:
          type: string
          default: ''
          maxLength: 1000
    TripCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        request_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
          minItems: 1
        vehicle_id:
          type: string
          format: uuid
        driver_id:
          type: string
          format: uuid
        stops:
          type: array
          items:
            $ref: '#/components/schemas/PlannedStopRequest'
      required:
      - driver_id
      - request_ids
      - stops
      - vehicle_id
    TripDraftRequest:
      type: object
      properties:
        request_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
          minItems: 1
        stops:
          type: array
          items:
            $ref: '#/components/schemas/DraftStopRequest'
          description: Omit to have the order proposed.
      required:
      - request_ids
    TripPassenger:
      type: object
      properties:
        request_id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        passenger_count:
          type: integer
          readOnly: true
        note:
          type: string
          readOnly: true
        requested_pickup_at:
          type: string
          format: date-time
          readOnly: true
        pickup_stop_sequence:
          type: integer
          readOnly: true
        dropoff_stop_sequence:
          type: integer
          readOnly: true
        outcome:
          allOf:
          - $ref: '#/components/schemas/PassengerOutcome'
          readOnly: true
        outcome_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        picked_up_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - dropoff_stop_sequence
      - name
      - note
      - outcome
      - outcome_at
      - passenger_count
      - picked_up_at
      - pickup_stop_sequence
      - request_id
      - requested_pickup_at
    TripPlanRequest:
      type: object
      properties:
        request_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
          minItems: 1
        vehicle_id:
          type: string
          format: uuid
        driver_id:
          type: string
          format: uuid
        stops:
          type: array
          items:
            $ref: '#/components/schemas/PlannedStopRequest'
      required:
      - driver_id
      - request_ids
      - stops
      - vehicle_id
    TripPosition:
      type: object
      properties:
        latitude:
          type: number
          format: double
          readOnly: true
        longitude:
          type: number
          format: double
          readOnly: true
        speed_kmh:
          type: number
          format: double
          readOnly: true
          nullable: true
        recorded_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - latitude
      - longitude
      - recorded_at
      - speed_kmh
    TripProposal:
      type: object
      properties:
        requests:
          type: array
          items:
            $ref: '#/components/schemas/CommuteRequest'
          readOnly: true
        passenger_count:
          type: integer
          readOnly: true
        stops:
          type: array
          items:
            $ref: '#/components/schemas/ProposedStop'
          readOnly: true
        reservation_starts_at:
          type: string
          format: date-time
          readOnly: true
          description: The `starts_at` of the availability lists.
        reservation_ends_at:
          type: string
          format: date-time
          readOnly: true
          description: The `ends_at` of the availability lists.
        error:
          allOf:
          - $ref: '#/components/schemas/RouteError'
          readOnly: true
          nullable: true
          description: Why these stops would be refused when saved.
      required:
      - error
      - passenger_count
      - requests
      - reservation_ends_at
      - reservation_starts_at
      - stops
    TripStatus:
      enum:
      - assigned
      - in_progress
      - closed
      - cancelled
      type: string
    TripStop:
      type: object
      description: The counts are people, without no-shows and cancelled requests.
      properties:
        sequence:
          type: integer
          readOnly: true
        estimated_arrival_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          description: Null before the first position, and for a reached or skipped
            stop.
        arrived_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        location:
          allOf:
          - $ref: '#/components/schemas/LocationSummary'
          readOnly: true
        planned_at:
          type: string
          format: date-time
          readOnly: true
        is_skipped:
          type: boolean
          readOnly: true
          description: Cancellations or no-shows left the stop unused.
        pickup_count:
          type: integer
          readOnly: true
        dropoff_count:
          type: integer
          readOnly: true
      required:
      - arrived_at
      - dropoff_count
      - estimated_arrival_at
      - is_skipped
      - location
      - pickup_count
      - planned_at
      - sequence
    TripSuggestion:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
          description: Also the trip's id. Send it as `id` when the builder saves
            this suggestion.
        planned_start_at:
          type: string
          format: date-time
          readOnly: true
        planned_end_at:
          type: string
          format: date-time
          readOnly: true
        vehicle:
          allOf:
          - $ref: '#/components/schemas/VehicleSummary'
          readOnly: true
        driver:
          allOf:
          - $ref: '#/components/schemas/DriverSummary'
          readOnly: true
        passenger_count:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
        requests:
          type: array
          items:
            $ref: '#/components/schemas/CommuteRequestSummary'
          readOnly: true
        stops:
          type: array
          items:
            $ref: '#/components/schemas/SuggestedStop'
          readOnly: true
        trip_reference:
          type: string
          readOnly: true
          nullable: true
          description: Null until the trip is created.
        refusal_message:
          type: string
          readOnly: true
          nullable: true
          description: Why the trip could not be created, if it was tried.
      required:
      - driver
      - id
      - passenger_count
      - planned_end_at
      - planned_start_at
      - refusal_message
      - requests
      - stops
      - trip_reference
      - vehicle
    TripSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        reference:
          type: string
          readOnly: true
          maxLength: 20
        status:
          allOf:
          - $ref: '#/components/schemas/TripStatus'
          readOnly: true
        vehicle:
          allOf:
          - $ref: '#/components/schemas/VehicleSummary'
          readOnly: true
        driver:
          allOf:
          - $ref: '#/components/schemas/DriverSummary'
          readOnly: true
        passenger_count:
          type: integer
          readOnly: true
          description: The seats booked, without cancelled requests.
        planned_start_at:
          type: string
          format: date-time
          readOnly: true
          description: The planned time of the first stop.
        planned_end_at:
          type: string
          format: date-time
          readOnly: true
          description: The planned time of the last stop.
        started_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        closed_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        route:
          allOf:
          - $ref: '#/components/schemas/RouteSummary'
          readOnly: true
        position:
          allOf:
          - $ref: '#/components/schemas/TripPosition'
          readOnly: true
          nullable: true
        attention_reasons:
          type: array
          items:
            $ref: '#/components/schemas/AttentionReason'
          readOnly: true
          description: The most severe first.
        is_reassignment_required:
          type: boolean
          readOnly: true
        reassignment_reason:
          type: string
          nullable: true
          readOnly: true
        score:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
          nullable: true
        score_breakdown:
          allOf:
          - $ref: '#/components/schemas/ScoreBreakdown'
          readOnly: true
          nullable: true
      required:
      - attention_reasons
      - closed_at
      - driver
      - id
      - is_reassignment_required
      - passenger_count
      - planned_end_at
      - planned_start_at
      - position
      - reassignment_reason
      - reference
      - route
      - score
      - score_breakdown
      - started_at
      - status
      - vehicle
    UnavailableReason:
      enum:
      - out_of_service
      - busy
      - too_few_seats
      - payload_too_low
      type: string
    UnplacedReason:
      enum:
      - pickup_window_missed
      - too_few_seats
      - no_driver_free
      - no_vehicle_free
      type: string
    UnplacedRide:
      type: object
      properties:
        request:
          allOf:
          - $ref: '#/components/schemas/CommuteRequestSummary'
          readOnly: true
        reason:
          allOf:
          - $ref: '#/components/schemas/UnplacedReason'
          readOnly: true
        message:
          type: string
          readOnly: true
      required:
      - message
      - reason
      - request
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
          maxLength: 120
        email:
          type: string
          format: email
          readOnly: true
          maxLength: 254
        employee_number:
          type: string
          readOnly: true
          maxLength: 40
        status:
          allOf:
          - $ref: '#/components/schemas/UserStatus'
          readOnly: true
          description: An invited user has not set a password yet.
        is_active:
          type: boolean
          readOnly: true
        roles:
          type: array
          items:
            $ref: '#/components/schemas/Role'
          readOnly: true
        hub_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        hub_name:
          type: string
          readOnly: true
          nullable: true
        locations:
          type: array
          items:
            $ref: '#/components/schemas/LocationSummary'
          readOnly: true
        is_commute_entitled:
          type: boolean
          readOnly: true
        last_sign_in_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - email
      - employee_number
      - hub_id
      - hub_name
      - id
      - is_active
      - is_commute_entitled
      - last_sign_in_at
      - locations
      - name
      - roles
      - status
    UserCounts:
      type: object
      properties:
        active_count:
          type: integer
          readOnly: true
          description: Includes invited users.
        invited_count:
          type: integer
          readOnly: true
        inactive_count:
          type: integer
          readOnly: true
      required:
      - active_count
      - inactive_count
      - invited_count
    UserCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        employee_number:
          type: string
          minLength: 1
          maxLength: 40
        roles:
          type: array
          items:
            $ref: '#/components/schemas/Role'
          maxItems: 8
          minItems: 1
        hub_id:
          type: string
          format: uuid
          nullable: true
        location_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
        is_commute_entitled:
          type: boolean
        is_active:
          type: boolean
        password:
          type: string
          minLength: 1
          description: For staff with no mailbox. Replaces the invitation.
          maxLength: 128
      required:
      - email
      - employee_number
      - name
      - roles
    UserStatus:
      enum:
      - active
      - invited
      - inactive
      type: string
    Vehicle:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        plate:
          type: string
          readOnly: true
          maxLength: 20
        type:
          allOf:
          - $ref: '#/components/schemas/VehicleType'
          readOnly: true
        seat_count:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
          description: Excludes the driver's seat.
        payload_kg:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/VehicleStatus'
          readOnly: true
        hub_id:
          type: string
          format: uuid
          readOnly: true
        hub_name:
          type: string
          readOnly: true
        is_active:
          type: boolean
          readOnly: true
        last_routine_inspection_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        odometer_km:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
          nullable: true
      required:
      - hub_id
      - hub_name
      - id
      - is_active
      - last_routine_inspection_at
      - odometer_km
      - payload_kg
      - plate
      - seat_count
      - status
      - type
    VehicleChecklist:
      type: object
      properties:
        template_id:
          type: string
          format: uuid
          readOnly: true
        template_name:
          type: string
          readOnly: true
        vehicle:
          allOf:
          - $ref: '#/components/schemas/WorklistVehicle'
          readOnly: true
        items:
          type: array
          items:
            $ref: '#/components/schemas/VehicleChecklistItem'
          readOnly: true
      required:
      - items
      - template_id
      - template_name
      - vehicle
    VehicleChecklistItem:
      type: object
      properties:
        code:
          type: string
          readOnly: true
        label:
          type: string
          readOnly: true
        is_critical:
          type: boolean
          readOnly: true
        open_defect:
          allOf:
          - $ref: '#/components/schemas/OpenDefect'
          readOnly: true
          nullable: true
      required:
      - code
      - is_critical
      - label
      - open_defect
    VehicleCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        plate:
          type: string
          minLength: 1
          maxLength: 20
        type:
          $ref: '#/components/schemas/VehicleType'
        seat_count:
          type: integer
          maximum: 200
          minimum: 0
          description: Excludes the driver's seat.
        payload_kg:
          type: integer
          maximum: 1000000
          minimum: 0
        hub_id:
          type: string
          format: uuid
      required:
      - hub_id
      - payload_kg
      - plate
      - seat_count
      - type
    VehicleEffect:
      enum:
      - kept_in_service
      - taken_out_of_service
      - kept_out_of_service
      - returned_to_service
      type: string
    VehicleOption:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        plate:
          type: string
          readOnly: true
          maxLength: 20
        type:
          allOf:
          - $ref: '#/components/schemas/VehicleType'
          readOnly: true
        seat_count:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
          description: Excludes the driver's seat.
        payload_kg:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        hub_name:
          type: string
          readOnly: true
        unavailable_reason:
          allOf:
          - $ref: '#/components/schemas/UnavailableReason'
          readOnly: true
          nullable: true
        busy_until_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        free_until_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - busy_until_at
      - free_until_at
      - hub_name
      - id
      - payload_kg
      - plate
      - seat_count
      - type
      - unavailable_reason
    VehicleStatus:
      enum:
      - available
      - in_use
      - out_of_service
      type: string
    VehicleSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        plate:
          type: string
          readOnly: true
          maxLength: 20
        type:
          allOf:
          - $ref: '#/components/schemas/VehicleType'
          readOnly: true
        seat_count:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
          description: Excludes the driver's seat.
        payload_kg:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
      required:
      - id
      - payload_kg
      - plate
      - seat_count
      - type
    VehicleType:
      enum:
      - bus
      - van
      - car
      - truck
      type: string
    VehicleWorklist:
      type: object
      properties:
        vehicles:
          type: array
          items:
            $ref: '#/components/schemas/WorklistVehicle'
          readOnly: true
      required:
      - vehicles
    WorklistCampaign:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
          maxLength: 120
        focus:
          type: string
          readOnly: true
          maxLength: 1000
        owner_department:
          allOf:
          - $ref: '#/components/schemas/OwnerDepartment'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/CampaignStatus'
          readOnly: true
        start_date:
          type: string
          format: date
          readOnly: true
        end_date:
          type: string
          format: date
          readOnly: true
          description: Inclusive.
        template_id:
          type: string
          format: uuid
          readOnly: true
        template_name:
          type: string
          readOnly: true
        inspected_count:
          type: integer
          readOnly: true
        target_count:
          type: integer
          readOnly: true
        has_started:
          type: boolean
          readOnly: true
        remaining_day_count:
          type: integer
          readOnly: true
          description: Days after today until the end date, or 0.
        items:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistItem'
          readOnly: true
        remaining_vehicle_ids:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
          description: Active vehicles, by plate.
      required:
      - end_date
      - focus
      - has_started
      - id
      - inspected_count
      - items
      - owner_department
      - remaining_day_count
      - remaining_vehicle_ids
      - start_date
      - status
      - target_count
      - template_id
      - template_name
      - title
    WorklistVehicle:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        plate:
          type: string
          readOnly: true
        type:
          allOf:
          - $ref: '#/components/schemas/VehicleType'
          readOnly: true
        hub_name:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/VehicleStatus'
          readOnly: true
        routine_due_date:
          type: string
          format: date
          readOnly: true
          description: Today for a vehicle without a routine inspection.
        last_routine_inspection_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        odometer_km:
          type: integer
          readOnly: true
          nullable: true
        odometer_read_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        open_defects:
          type: array
          items:
            $ref: '#/components/schemas/OpenDefect'
          readOnly: true
          description: Critical first.
      required:
      - hub_name
      - id
      - last_routine_inspection_at
      - odometer_km
      - odometer_read_at
      - open_defects
      - plate
      - routine_due_date
      - status
      - type
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
