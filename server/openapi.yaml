openapi: 3.1.0
info:
  title: Chalkdeck API
  version: 1.0.0
paths:
  /account:
    get:
      operationId: getAccount
      description: Requires a bearer token. Responses hold account data, so no cache
        may keep them.
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountResponse'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    delete:
      operationId: deleteAccount
      description: Delete the account with its sessions, passkeys, entitlement, documents
        and revisions.
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /auth/code:
    post:
      operationId: requestCode
      description: Email a sign-in code. The response is the same for known and unknown
        addresses.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      responses:
        '202':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /auth/passkey/credentials:
    get:
      operationId: listPasskeys
      description: Requires a bearer token. Responses hold account data, so no cache
        may keep them.
      tags:
      - auth
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeyListResponse'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /auth/passkey/credentials/{id}:
    delete:
      operationId: deletePasskey
      description: Requires a bearer token. Responses hold account data, so no cache
        may keep them.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - auth
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /auth/passkey/register:
    post:
      operationId: finishPasskeyRegistration
      description: Requires a bearer token. Responses hold account data, so no cache
        may keep them.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasskeyRegistrationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passkey'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /auth/passkey/register/options:
    post:
      operationId: startPasskeyRegistration
      description: Requires a bearer token. Responses hold account data, so no cache
        may keep them.
      tags:
      - auth
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeyRegistrationChallenge'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /auth/passkey/sign-in:
    post:
      operationId: finishPasskeySignIn
      description: Ignores the bearer token, so that a revoked one does not prevent
        signing in again.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasskeySignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionResponse'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /auth/passkey/sign-in/options:
    post:
      operationId: startPasskeySignIn
      description: Ignores the bearer token, so that a revoked one does not prevent
        signing in again.
      tags:
      - auth
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeySignInChallenge'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /auth/renew:
    post:
      operationId: renewSession
      description: Issue a new 90-day token for this session. The old token stays
        valid.
      tags:
      - auth
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionResponse'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /auth/sign-out:
    post:
      operationId: signOut
      description: Revoke every token of this session.
      tags:
      - auth
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /auth/verify:
    post:
      operationId: verifyCode
      description: Exchange a code for a token. The first sign-in creates the account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionResponse'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /documents/{id}/revisions:
    get:
      operationId: listRevisions
      description: Return one page of a document's earlier and superseded versions.
      parameters:
      - in: query
        name: before
        schema:
          type: integer
        description: '`id` of the last revision of the previous page.'
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - documents
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RevisionListResponse'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /entitlement/verify:
    post:
      operationId: verifyReceipt
      description: Requires a bearer token. Responses hold account data, so no cache
        may keep them.
      tags:
      - entitlement
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyReceiptRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /health:
    get:
      operationId: getHealth
      description: Ignores the bearer token, so that a revoked one does not prevent
        signing in again.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HealthResponse'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HealthResponse'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /sync/pull:
    get:
      operationId: pullDocuments
      description: Return one page of the documents changed after `since`.
      parameters:
      - in: query
        name: since
        schema:
          type: string
          format: date-time
        description: '`cursor` of the last pull. Absent: everything.'
      tags:
      - sync
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PullResponse'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /sync/push:
    post:
      operationId: pushDocuments
      description: Merge a batch of edits. Requires an entitlement.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushResponse'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
components:
  schemas:
    AccountResponse:
      properties:
        user:
          $ref: '#/components/schemas/User'
        entitlement:
          $ref: '#/components/schemas/Entitlement'
      required:
      - user
      - entitlement
      title: AccountResponse
      type: object
    AccountSettings:
      properties:
        id:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        kind:
          const: settings
          type: string
        schemaVersion:
          const: 1
          type: integer
        updatedAt:
          format: date-time
          type: string
        deleted:
          type: boolean
        defaultFieldOptions:
          $ref: '#/components/schemas/FieldOptions'
        importPerspective:
          description: Whose left and right the directions of an imported file mean.
          enum:
          - offense
          - defense
          type: string
      required:
      - id
      - kind
      - schemaVersion
      - updatedAt
      - deleted
      - defaultFieldOptions
      title: AccountSettings
      type: object
    ActionLine:
      properties:
        id:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        playerSlotId:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        targetSlotId:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        kind:
          enum:
          - route
          - block
          - coverage
          - blitz
          - stunt
          - motion
          type: string
        purpose:
          enum:
          - carry
          - fake
          - ballFlight
          type: string
        points:
          description: Absolute yards, starting at the player's center or at the end
            of his motion.
          items:
            $ref: '#/components/schemas/LinePoint'
          maxItems: 200
          minItems: 2
          type: array
        style:
          enum:
          - solid
          - dashed
          type: string
        end:
          enum:
          - arrow
          - tee
          - none
          type: string
        color:
          pattern: ^#(?:[0-9a-fA-F]{3}){1,2}$
          type: string
        presetKey:
          description: Names the preset rule that drew the line. Absent on a freehand
            line.
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
      required:
      - id
      - kind
      - points
      - style
      - end
      - color
      title: ActionLine
      type: object
    BillingPeriod:
      enum:
      - monthly
      - yearly
      title: BillingPeriod
      type: string
    CardPlayer:
      properties:
        slotId:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        role:
          maxLength: 40
          pattern: ^[^\x00]*$
          type: string
        x:
          maximum: 200
          minimum: -200
          type: number
        y:
          maximum: 200
          minimum: -200
          type: number
        letter:
          maxLength: 2
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        number:
          maximum: 99
          minimum: 0
          type: integer
        color:
          pattern: ^#(?:[0-9a-fA-F]{3}){1,2}$
          type: string
        shaded:
          enum:
          - none
          - left
          - right
          type: string
        team:
          enum:
          - offense
          - defense
          type: string
      required:
      - slotId
      - role
      - x
      - y
      - letter
      - color
      - shaded
      - team
      title: CardPlayer
      type: object
    CodeRequest:
      properties:
        email:
          examples:
          - coach@example.com
          maxLength: 254
          pattern: ^[^\x00]*$
          type: string
      required:
      - email
      title: CodeRequest
      type: object
    CoverageAssignments:
      properties:
        zones:
          items:
            $ref: '#/components/schemas/Zone'
          maxItems: 50
          type: array
        lines:
          items:
            $ref: '#/components/schemas/ActionLine'
          maxItems: 100
          type: array
      required:
      - zones
      - lines
      title: CoverageAssignments
      type: object
    CustomCoverage:
      description: '`zones` and `lines` belong to `defaultAlignment`. Map keys are
        "formationId|frontId".'
      properties:
        id:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        kind:
          const: coverage
          type: string
        schemaVersion:
          const: 1
          type: integer
        updatedAt:
          format: date-time
          type: string
        deleted:
          type: boolean
        name:
          maxLength: 60
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        isCustom:
          type: boolean
        defaultAlignment:
          items:
            $ref: '#/components/schemas/PlayerSlot'
          maxItems: 11
          type: array
        zones:
          items:
            $ref: '#/components/schemas/Zone'
          maxItems: 50
          type: array
        lines:
          items:
            $ref: '#/components/schemas/ActionLine'
          maxItems: 100
          type: array
        alignments:
          additionalProperties:
            items:
              $ref: '#/components/schemas/PlayerSlot'
            maxItems: 11
            type: array
          maxProperties: 2000
          type: object
        assignments:
          additionalProperties:
            $ref: '#/components/schemas/CoverageAssignments'
          maxProperties: 2000
          type: object
      required:
      - id
      - kind
      - schemaVersion
      - updatedAt
      - deleted
      - name
      - isCustom
      - defaultAlignment
      - zones
      - lines
      - alignments
      - assignments
      title: CustomCoverage
      type: object
    CustomFormation:
      properties:
        id:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        kind:
          const: formation
          type: string
        schemaVersion:
          const: 1
          type: integer
        updatedAt:
          format: date-time
          type: string
        deleted:
          type: boolean
        name:
          maxLength: 60
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        isCustom:
          type: boolean
        personnelId:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        players:
          items:
            $ref: '#/components/schemas/PlayerSlot'
          maxItems: 11
          type: array
      required:
      - id
      - kind
      - schemaVersion
      - updatedAt
      - deleted
      - name
      - isCustom
      - personnelId
      - players
      title: CustomFormation
      type: object
    CustomFront:
      properties:
        id:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        kind:
          const: front
          type: string
        schemaVersion:
          const: 1
          type: integer
        updatedAt:
          format: date-time
          type: string
        deleted:
          type: boolean
        name:
          maxLength: 60
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        isCustom:
          type: boolean
        personnelId:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        defaultAlignment:
          items:
            $ref: '#/components/schemas/PlayerSlot'
          maxItems: 11
          type: array
        alignmentsByFormation:
          additionalProperties:
            items:
              $ref: '#/components/schemas/PlayerSlot'
            maxItems: 11
            type: array
          maxProperties: 2000
          type: object
      required:
      - id
      - kind
      - schemaVersion
      - updatedAt
      - deleted
      - name
      - isCustom
      - personnelId
      - defaultAlignment
      - alignmentsByFormation
      title: CustomFront
      type: object
    DocumentEnvelope:
      additionalProperties: true
      description: The fields that every kind and schema version has. The others sit
        beside them.
      properties:
        id:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        kind:
          type: string
        schemaVersion:
          type: integer
        updatedAt:
          format: date-time
          type: string
        deleted:
          type: boolean
      required:
      - id
      - kind
      - schemaVersion
      - updatedAt
      - deleted
      title: DocumentEnvelope
      type: object
    Entitlement:
      description: An account that never had a plan has tier `none`, status `expired`
        and no expiry.
      properties:
        userId:
          format: uuid
          type: string
        tier:
          $ref: '#/components/schemas/Tier'
        status:
          $ref: '#/components/schemas/EntitlementStatus'
        period:
          $ref: '#/components/schemas/BillingPeriod'
        expiresAt:
          format: date-time
          type: string
      required:
      - userId
      - tier
      - status
      title: Entitlement
      type: object
    EntitlementStatus:
      enum:
      - trial
      - active
      - grace
      - expired
      title: EntitlementStatus
      type: string
    ErrorResponse:
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          additionalProperties:
            items:
              type: string
            type: array
          type: object
      required:
      - code
      - message
      title: ErrorResponse
      type: object
    FieldOptions:
      properties:
        hashMarks:
          type: boolean
        yardLines:
          type: boolean
        numbers:
          type: boolean
        cardInfo:
          type: boolean
        hashLevel:
          enum:
          - hs
          - college
          - pro
          type: string
      required:
      - hashMarks
      - yardLines
      - numbers
      - cardInfo
      - hashLevel
      title: FieldOptions
      type: object
    HealthResponse:
      properties:
        database:
          enum:
          - ok
          - unavailable
          - not_configured
          type: string
        redis:
          enum:
          - ok
          - unavailable
          - not_configured
          type: string
      required:
      - database
      - redis
      title: HealthResponse
      type: object
    LinePoint:
      properties:
        x:
          maximum: 200
          minimum: -200
          type: number
        y:
          maximum: 200
          minimum: -200
          type: number
        isCorner:
          description: '`false` curves the line through this point. Otherwise it is
            a sharp break.'
          type: boolean
      required:
      - x
      - y
      title: LinePoint
      type: object
    Passkey:
      properties:
        id:
          format: uuid
          type: string
        name:
          type: string
        createdAt:
          format: date-time
          type: string
        lastUsedAt:
          format: date-time
          type: string
      required:
      - id
      - name
      - createdAt
      title: Passkey
      type: object
    PasskeyAlgorithm:
      properties:
        type:
          const: public-key
          type: string
        alg:
          type: integer
      required:
      - type
      - alg
      title: PasskeyAlgorithm
      type: object
    PasskeyAuthenticatorSelection:
      properties:
        residentKey:
          const: required
          type: string
        requireResidentKey:
          type: boolean
        userVerification:
          const: required
          type: string
      required:
      - residentKey
      - requireResidentKey
      - userVerification
      title: PasskeyAuthenticatorSelection
      type: object
    PasskeyCreationOptions:
      description: WebAuthn's PublicKeyCredentialCreationOptionsJSON.
      properties:
        rp:
          $ref: '#/components/schemas/PasskeyRelyingParty'
        user:
          $ref: '#/components/schemas/PasskeyUser'
        challenge:
          type: string
        pubKeyCredParams:
          items:
            $ref: '#/components/schemas/PasskeyAlgorithm'
          type: array
        timeout:
          type: integer
        excludeCredentials:
          items:
            $ref: '#/components/schemas/PasskeyDescriptor'
          type: array
        authenticatorSelection:
          $ref: '#/components/schemas/PasskeyAuthenticatorSelection'
        attestation:
          const: none
          type: string
      required:
      - rp
      - user
      - challenge
      - pubKeyCredParams
      - timeout
      - excludeCredentials
      - authenticatorSelection
      - attestation
      title: PasskeyCreationOptions
      type: object
    PasskeyDescriptor:
      properties:
        type:
          const: public-key
          type: string
        id:
          type: string
      required:
      - type
      - id
      title: PasskeyDescriptor
      type: object
    PasskeyListResponse:
      properties:
        passkeys:
          items:
            $ref: '#/components/schemas/Passkey'
          type: array
      required:
      - passkeys
      title: PasskeyListResponse
      type: object
    PasskeyRegistrationChallenge:
      properties:
        challengeId:
          format: uuid
          type: string
        options:
          $ref: '#/components/schemas/PasskeyCreationOptions'
      required:
      - challengeId
      - options
      title: PasskeyRegistrationChallenge
      type: object
    PasskeyRegistrationRequest:
      properties:
        challengeId:
          format: uuid
          type: string
        name:
          maxLength: 60
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        credential:
          additionalProperties: true
          description: WebAuthn's RegistrationResponseJSON.
          type: object
      required:
      - challengeId
      - name
      - credential
      title: PasskeyRegistrationRequest
      type: object
    PasskeyRelyingParty:
      properties:
        id:
          type: string
        name:
          type: string
      required:
      - id
      - name
      title: PasskeyRelyingParty
      type: object
    PasskeyRequestOptions:
      description: WebAuthn's PublicKeyCredentialRequestOptionsJSON.
      properties:
        rpId:
          type: string
        challenge:
          type: string
        timeout:
          type: integer
        userVerification:
          const: required
          type: string
      required:
      - rpId
      - challenge
      - timeout
      - userVerification
      title: PasskeyRequestOptions
      type: object
    PasskeySignInChallenge:
      properties:
        challengeId:
          format: uuid
          type: string
        options:
          $ref: '#/components/schemas/PasskeyRequestOptions'
      required:
      - challengeId
      - options
      title: PasskeySignInChallenge
      type: object
    PasskeySignInRequest:
      properties:
        challengeId:
          format: uuid
          type: string
        credential:
          additionalProperties: true
          description: WebAuthn's AuthenticationResponseJSON.
          type: object
      required:
      - challengeId
      - credential
      title: PasskeySignInRequest
      type: object
    PasskeyUser:
      properties:
        id:
          type: string
        name:
          type: string
        displayName:
          type: string
      required:
      - id
      - name
      - displayName
      title: PasskeyUser
      type: object
    PlayCard:
      properties:
        id:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        kind:
          const: card
          type: string
        schemaVersion:
          const: 1
          type: integer
        updatedAt:
          format: date-time
          type: string
        deleted:
          type: boolean
        name:
          maxLength: 60
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        side:
          enum:
          - offense
          - defense
          - special
          type: string
        formationId:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        frontId:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        coverageId:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        conceptId:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        playDirection:
          enum:
          - left
          - right
          type: string
        callKey:
          maxLength: 1000
          pattern: ^[^\x00]*$
          type: string
        needsDrawing:
          type: boolean
        players:
          items:
            $ref: '#/components/schemas/CardPlayer'
          maxItems: 22
          type: array
        lines:
          items:
            $ref: '#/components/schemas/ActionLine'
          maxItems: 100
          type: array
        zones:
          items:
            $ref: '#/components/schemas/Zone'
          maxItems: 50
          type: array
        flipped:
          type: boolean
        fieldOptions:
          $ref: '#/components/schemas/FieldOptions'
        notes:
          maxLength: 2000
          pattern: ^[^\x00]*$
          type: string
        tags:
          items:
            maxLength: 40
            pattern: ^[^\x00]*$
            type: string
          maxItems: 30
          type: array
        thumbnail:
          maxLength: 1000000
          pattern: ^[^\x00]*$
          type: string
        createdAt:
          format: date-time
          type: string
      required:
      - id
      - kind
      - schemaVersion
      - updatedAt
      - deleted
      - name
      - side
      - needsDrawing
      - players
      - lines
      - zones
      - flipped
      - fieldOptions
      - notes
      - tags
      - thumbnail
      - createdAt
      title: PlayCard
      type: object
    PlayScript:
      properties:
        id:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        kind:
          const: script
          type: string
        schemaVersion:
          const: 1
          type: integer
        updatedAt:
          format: date-time
          type: string
        deleted:
          type: boolean
        name:
          maxLength: 60
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        rows:
          items:
            $ref: '#/components/schemas/ScriptRow'
          maxItems: 5000
          type: array
        callNumbers:
          additionalProperties:
            maximum: 9007199254740991
            minimum: 0
            type: integer
          description: Wristband number of each call key, kept so that it survives
            reordering.
          maxProperties: 20000
          type: object
      required:
      - id
      - kind
      - schemaVersion
      - updatedAt
      - deleted
      - name
      - rows
      title: PlayScript
      type: object
    Playbook:
      properties:
        id:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        kind:
          const: playbook
          type: string
        schemaVersion:
          const: 1
          type: integer
        updatedAt:
          format: date-time
          type: string
        deleted:
          type: boolean
        name:
          maxLength: 60
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        sections:
          items:
            $ref: '#/components/schemas/PlaybookSection'
          maxItems: 200
          type: array
        callNumbers:
          additionalProperties:
            maximum: 9007199254740991
            minimum: 0
            type: integer
          description: Wristband number of each call key, kept so that it survives
            reordering.
          maxProperties: 20000
          type: object
      required:
      - id
      - kind
      - schemaVersion
      - updatedAt
      - deleted
      - name
      - sections
      title: Playbook
      type: object
    PlaybookSection:
      properties:
        id:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        title:
          maxLength: 60
          pattern: ^[^\x00]*$
          type: string
        cardIds:
          items:
            maxLength: 200
            minLength: 1
            pattern: ^[^\x00]*$
            type: string
          maxItems: 5000
          type: array
      required:
      - id
      - title
      - cardIds
      title: PlaybookSection
      type: object
    PlayerSlot:
      properties:
        slotId:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        role:
          maxLength: 40
          pattern: ^[^\x00]*$
          type: string
        x:
          maximum: 200
          minimum: -200
          type: number
        y:
          maximum: 200
          minimum: -200
          type: number
        letter:
          maxLength: 2
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        number:
          maximum: 99
          minimum: 0
          type: integer
        color:
          pattern: ^#(?:[0-9a-fA-F]{3}){1,2}$
          type: string
      required:
      - slotId
      - role
      - x
      - y
      - letter
      - color
      title: PlayerSlot
      type: object
    PullResponse:
      properties:
        documents:
          items:
            $ref: '#/components/schemas/SyncedDocument'
          type: array
        cursor:
          format: date-time
          type: string
        hasMore:
          type: boolean
        remainingCount:
          description: Number of changed documents after this page.
          type: integer
        syncEpoch:
          description: Changes when the database is restored from a backup.
          type: string
        serverTime:
          format: date-time
          type: string
        entitlement:
          $ref: '#/components/schemas/Entitlement'
      required:
      - documents
      - cursor
      - hasMore
      - remainingCount
      - syncEpoch
      - serverTime
      - entitlement
      title: PullResponse
      type: object
    PushRequest:
      properties:
        deviceId:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        documents:
          items:
            anyOf:
            - $ref: '#/components/schemas/StoredDocument'
            - $ref: '#/components/schemas/PushedDocument'
          maxItems: 200
          type: array
      required:
      - documents
      title: PushRequest
      type: object
    PushResponse:
      properties:
        serverTime:
          format: date-time
          type: string
        results:
          description: In the order of the request's documents.
          items:
            $ref: '#/components/schemas/PushResult'
          type: array
      required:
      - serverTime
      - results
      title: PushResponse
      type: object
    PushResult:
      properties:
        id:
          type: string
        status:
          enum:
          - stored
          - superseded
          - rejected
          type: string
        updatedAt:
          description: Of the current version.
          format: date-time
          type: string
        conflictCount:
          type: integer
        document:
          $ref: '#/components/schemas/SyncedDocument'
          description: The current version, if superseded.
        code:
          $ref: '#/components/schemas/RejectionCode'
        message:
          description: Technical detail of a rejection.
          type: string
      required:
      - id
      - status
      title: PushResult
      type: object
    PushedDocument:
      additionalProperties: true
      properties:
        id:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        kind:
          type: string
        schemaVersion:
          type: integer
        updatedAt:
          format: date-time
          type: string
        deleted:
          type: boolean
        editNumber:
          description: Increases with each edit on a device.
          maximum: 9007199254740991
          minimum: 0
          type: integer
        baseUpdatedAt:
          description: '`updatedAt` of the server version that the edit started from.'
          format: date-time
          type: string
      required:
      - id
      - kind
      - schemaVersion
      - updatedAt
      - deleted
      title: PushedDocument
      type: object
    RejectionCode:
      enum:
      - invalid_document
      - document_too_large
      - unknown_kind
      - unsupported_schema_version
      - duplicate_id
      - limit_reached
      title: RejectionCode
      type: string
    Revision:
      properties:
        id:
          type: integer
        reason:
          description: '`replaced` by a later edit, or `superseded` in a conflict.'
          enum:
          - replaced
          - superseded
          type: string
        archivedAt:
          format: date-time
          type: string
        document:
          $ref: '#/components/schemas/DocumentEnvelope'
      required:
      - id
      - reason
      - archivedAt
      - document
      title: Revision
      type: object
    RevisionListResponse:
      properties:
        revisions:
          description: Newest first, without the current version.
          items:
            $ref: '#/components/schemas/Revision'
          type: array
        hasMore:
          type: boolean
      required:
      - revisions
      - hasMore
      title: RevisionListResponse
      type: object
    ScriptRow:
      properties:
        id:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        seq:
          maximum: 9007199254740991
          minimum: 0
          type: integer
        cardId:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        hash:
          enum:
          - L
          - M
          - R
          type: string
        situation:
          maxLength: 60
          pattern: ^[^\x00]*$
          type: string
        notes:
          maxLength: 500
          pattern: ^[^\x00]*$
          type: string
        ownCall:
          maxLength: 120
          pattern: ^[^\x00]*$
          type: string
      required:
      - id
      - seq
      - cardId
      - hash
      - situation
      - notes
      title: ScriptRow
      type: object
    SessionResponse:
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
      title: SessionResponse
      type: object
    StoredDocument:
      discriminator:
        mapping:
          card: '#/components/schemas/PlayCard'
          coverage: '#/components/schemas/CustomCoverage'
          formation: '#/components/schemas/CustomFormation'
          front: '#/components/schemas/CustomFront'
          playbook: '#/components/schemas/Playbook'
          script: '#/components/schemas/PlayScript'
          settings: '#/components/schemas/AccountSettings'
          termAlias: '#/components/schemas/TermAlias'
          termOverride: '#/components/schemas/TermOverride'
        propertyName: kind
      oneOf:
      - $ref: '#/components/schemas/PlayCard'
      - $ref: '#/components/schemas/CustomFormation'
      - $ref: '#/components/schemas/CustomFront'
      - $ref: '#/components/schemas/CustomCoverage'
      - $ref: '#/components/schemas/TermOverride'
      - $ref: '#/components/schemas/TermAlias'
      - $ref: '#/components/schemas/PlayScript'
      - $ref: '#/components/schemas/Playbook'
      - $ref: '#/components/schemas/AccountSettings'
      title: StoredDocument
    SyncedDocument:
      additionalProperties: true
      properties:
        id:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        kind:
          type: string
        schemaVersion:
          type: integer
        updatedAt:
          format: date-time
          type: string
        deleted:
          type: boolean
        conflictCount:
          type: integer
      required:
      - id
      - kind
      - schemaVersion
      - updatedAt
      - deleted
      - conflictCount
      title: SyncedDocument
      type: object
    TermAlias:
      properties:
        id:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        kind:
          const: termAlias
          type: string
        schemaVersion:
          const: 1
          type: integer
        updatedAt:
          format: date-time
          type: string
        deleted:
          type: boolean
        token:
          maxLength: 200
          pattern: ^[^\x00]*$
          type: string
        columnKind:
          enum:
          - call
          - formation
          - play
          - motion
          - front
          - coverage
          type: string
        targetKind:
          enum:
          - formation
          - front
          - coverage
          - concept
          - modifier
          - card
          - ignored
          type: string
        targetId:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
      required:
      - id
      - kind
      - schemaVersion
      - updatedAt
      - deleted
      - token
      - columnKind
      - targetKind
      title: TermAlias
      type: object
    TermOverride:
      properties:
        id:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        kind:
          const: termOverride
          type: string
        schemaVersion:
          const: 1
          type: integer
        updatedAt:
          format: date-time
          type: string
        deleted:
          type: boolean
        targetKind:
          enum:
          - personnel
          - formation
          - front
          - coverage
          type: string
        targetId:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        displayName:
          maxLength: 60
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
      required:
      - id
      - kind
      - schemaVersion
      - updatedAt
      - deleted
      - targetKind
      - targetId
      - displayName
      title: TermOverride
      type: object
    Tier:
      enum:
      - none
      - division
      - state
      - national
      - world
      title: Tier
      type: string
    User:
      properties:
        id:
          format: uuid
          type: string
        email:
          type: string
        createdAt:
          format: date-time
          type: string
      required:
      - id
      - email
      - createdAt
      title: User
      type: object
    VerifyCodeRequest:
      properties:
        email:
          examples:
          - coach@example.com
          maxLength: 254
          pattern: ^[^\x00]*$
          type: string
        code:
          maxLength: 200
          pattern: ^[^\x00]*$
          type: string
      required:
      - email
      - code
      title: VerifyCodeRequest
      type: object
    VerifyReceiptRequest:
      properties:
        productId:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        receipt:
          maxLength: 200000
          pattern: ^[^\x00]*$
          type: string
        isRestore:
          description: If true, an expired receipt never shortens the account's plan.
          type: boolean
      required:
      - productId
      - receipt
      title: VerifyReceiptRequest
      type: object
    Zone:
      properties:
        id:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        playerSlotId:
          maxLength: 200
          minLength: 1
          pattern: ^[^\x00]*$
          type: string
        shape:
          enum:
          - ellipse
          - rect
          type: string
        cx:
          maximum: 200
          minimum: -200
          type: number
        cy:
          maximum: 200
          minimum: -200
          type: number
        w:
          maximum: 400
          minimum: 0
          type: number
        h:
          maximum: 400
          minimum: 0
          type: number
        label:
          maxLength: 40
          pattern: ^[^\x00]*$
          type: string
      required:
      - id
      - shape
      - cx
      - cy
      - w
      - h
      - label
      title: Zone
      type: object
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
x-limits:
  SCHEMA_VERSION: 1
  MAX_DOCUMENT_BYTES: 4000000
  MAX_REQUEST_BYTES: 8000000
  MAX_BATCH_DOCUMENTS: 200
  MAX_ID_LENGTH: 200
  MAX_NAME_LENGTH: 60
  MAX_NOTES_LENGTH: 2000
  MAX_TAG_LENGTH: 40
  MAX_LETTER_LENGTH: 2
  MAX_ROLE_LENGTH: 40
  MAX_ZONE_LABEL_LENGTH: 40
  MAX_THUMBNAIL_LENGTH: 1000000
  MAX_SITUATION_LENGTH: 60
  MAX_ROW_NOTES_LENGTH: 500
  MAX_OWN_CALL_LENGTH: 120
  MAX_ALIAS_TOKEN_LENGTH: 200
  MAX_KEY_LENGTH: 1000
  MAX_EMAIL_LENGTH: 254
  MAX_RECEIPT_LENGTH: 200000
  MAX_TEAM_PLAYERS: 11
  MAX_CARD_PLAYERS: 22
  MAX_LINES: 100
  MAX_LINE_POINTS: 200
  MAX_ZONES: 50
  MAX_TAGS: 30
  MAX_ALIGNMENTS: 2000
  MAX_SCRIPT_ROWS: 5000
  MAX_PLAYBOOK_SECTIONS: 200
  MAX_SECTION_CARDS: 5000
  MAX_CALL_NUMBERS: 20000
  MAX_PASSKEYS: 20
  MAX_COORDINATE: 200
  MAX_PLAYER_NUMBER: 99
  SIGN_IN_CODE_LENGTH: 6
  SIGN_IN_CODE_MINUTES: 10
  MAX_CLOCK_SKEW_MINUTES: 5
  REVISION_RETENTION_DAYS: 30
  GRACE_DAYS: 3
  CUSTOM_LIMITS:
    none: 0
    division: 0
    state: 10
    national: 20
    world: null
