// Generated from server/openapi.yaml by `npm run generate`. Do not edit.

export type ClientOptions = {
    baseUrl: `${string}://${string}` | (string & {});
};

/**
 * AccountResponse
 */
export type AccountResponse = {
    user: User;
    entitlement: Entitlement;
};

/**
 * AccountSettings
 */
export type AccountSettings = {
    id: string;
    kind: 'settings';
    schemaVersion: 1;
    updatedAt: string;
    deleted: boolean;
    defaultFieldOptions: FieldOptions;
    /**
     * Whose left and right the directions of an imported file mean.
     */
    importPerspective?: 'offense' | 'defense';
};

/**
 * ActionLine
 */
export type ActionLine = {
    id: string;
    playerSlotId?: string;
    targetSlotId?: string;
    kind: 'route' | 'block' | 'coverage' | 'blitz' | 'stunt' | 'motion';
    purpose?: 'carry' | 'fake' | 'ballFlight';
    /**
     * Absolute yards, starting at the player's center or at the end of his motion.
     */
    points: Array<LinePoint>;
    style: 'solid' | 'dashed';
    end: 'arrow' | 'tee' | 'none';
    color: string;
    /**
     * Names the preset rule that drew the line. Absent on a freehand line.
     */
    presetKey?: string;
};

/**
 * BillingPeriod
 */
export type BillingPeriod = 'monthly' | 'yearly';

/**
 * CardPlayer
 */
export type CardPlayer = {
    slotId: string;
    role: string;
    x: number;
    y: number;
    letter: string;
    number?: number;
    color: string;
    shaded: 'none' | 'left' | 'right';
    team: 'offense' | 'defense';
};

/**
 * CodeRequest
 */
export type CodeRequest = {
    email: string;
};

/**
 * CoverageAssignments
 */
export type CoverageAssignments = {
    zones: Array<Zone>;
    lines: Array<ActionLine>;
};

/**
 * CustomCoverage
 *
 * `zones` and `lines` belong to `defaultAlignment`. Map keys are "formationId|frontId".
 */
export type CustomCoverage = {
    id: string;
    kind: 'coverage';
    schemaVersion: 1;
    updatedAt: string;
    deleted: boolean;
    name: string;
    isCustom: boolean;
    defaultAlignment: Array<PlayerSlot>;
    zones: Array<Zone>;
    lines: Array<ActionLine>;
    alignments: {
        [key: string]: Array<PlayerSlot>;
    };
    assignments: {
        [key: string]: CoverageAssignments;
    };
};

/**
 * CustomFormation
 */
export type CustomFormation = {
    id: string;
    kind: 'formation';
    schemaVersion: 1;
    updatedAt: string;
    deleted: boolean;
    name: string;
    isCustom: boolean;
    personnelId: string;
    players: Array<PlayerSlot>;
};

/**
 * CustomFront
 */
export type CustomFront = {
    id: string;
    kind: 'front';
    schemaVersion: 1;
    updatedAt: string;
    deleted: boolean;
    name: string;
    isCustom: boolean;
    personnelId: string;
    defaultAlignment: Array<PlayerSlot>;
    alignmentsByFormation: {
        [key: string]: Array<PlayerSlot>;
    };
};

/**
 * DocumentEnvelope
 *
 * The fields that every kind and schema version has. The others sit beside them.
 */
export type DocumentEnvelope = {
    id: string;
    kind: string;
    schemaVersion: number;
    updatedAt: string;
    deleted: boolean;
    [key: string]: unknown;
};

/**
 * Entitlement
 *
 * An account that never had a plan has tier `none`, status `expired` and no expiry.
 */
export type Entitlement = {
    userId: string;
    tier: Tier;
    status: EntitlementStatus;
    period?: BillingPeriod;
    expiresAt?: string;
};

/**
 * EntitlementStatus
 */
export type EntitlementStatus = 'trial' | 'active' | 'grace' | 'expired';

/**
 * ErrorResponse
 */
export type ErrorResponse = {
    code: string;
    message: string;
    fieldErrors?: {
        [key: string]: Array<string>;
    };
};

/**
 * FieldOptions
 */
export type FieldOptions = {
    hashMarks: boolean;
    yardLines: boolean;
    numbers: boolean;
    cardInfo: boolean;
    hashLevel: 'hs' | 'college' | 'pro';
};

/**
 * HealthResponse
 */
export type HealthResponse = {
    database: 'ok' | 'unavailable' | 'not_configured';
    redis: 'ok' | 'unavailable' | 'not_configured';
};

/**
 * LinePoint
 */
export type LinePoint = {
    x: number;
    y: number;
    /**
     * `false` curves the line through this point. Otherwise it is a sharp break.
     */
    isCorner?: boolean;
};

/**
 * Passkey
 */
export type Passkey = {
    id: string;
    name: string;
    createdAt: string;
    lastUsedAt?: string;
};

/**
 * PasskeyAlgorithm
 */
export type PasskeyAlgorithm = {
    type: 'public-key';
    alg: number;
};

/**
 * PasskeyAuthenticatorSelection
 */
export type PasskeyAuthenticatorSelection = {
    residentKey: 'required';
    requireResidentKey: boolean;
    userVerification: 'required';
};

/**
 * PasskeyCreationOptions
 *
 * WebAuthn's PublicKeyCredentialCreationOptionsJSON.
 */
export type PasskeyCreationOptions = {
    rp: PasskeyRelyingParty;
    user: PasskeyUser;
    challenge: string;
    pubKeyCredParams: Array<PasskeyAlgorithm>;
    timeout: number;
    excludeCredentials: Array<PasskeyDescriptor>;
    authenticatorSelection: PasskeyAuthenticatorSelection;
    attestation: 'none';
};

/**
 * PasskeyDescriptor
 */
export type PasskeyDescriptor = {
    type: 'public-key';
    id: string;
};

/**
 * PasskeyListResponse
 */
export type PasskeyListResponse = {
    passkeys: Array<Passkey>;
};

/**
 * PasskeyRegistrationChallenge
 */
export type PasskeyRegistrationChallenge = {
    challengeId: string;
    options: PasskeyCreationOptions;
};

/**
 * PasskeyRegistrationRequest
 */
export type PasskeyRegistrationRequest = {
    challengeId: string;
    name: string;
    /**
     * WebAuthn's RegistrationResponseJSON.
     */
    credential: {
        [key: string]: unknown;
    };
};

/**
 * PasskeyRelyingParty
 */
export type PasskeyRelyingParty = {
    id: string;
    name: string;
};

/**
 * PasskeyRequestOptions
 *
 * WebAuthn's PublicKeyCredentialRequestOptionsJSON.
 */
export type PasskeyRequestOptions = {
    rpId: string;
    challenge: string;
    timeout: number;
    userVerification: 'required';
};

/**
 * PasskeySignInChallenge
 */
export type PasskeySignInChallenge = {
    challengeId: string;
    options: PasskeyRequestOptions;
};

/**
 * PasskeySignInRequest
 */
export type PasskeySignInRequest = {
    challengeId: string;
    /**
     * WebAuthn's AuthenticationResponseJSON.
     */
    credential: {
        [key: string]: unknown;
    };
};

/**
 * PasskeyUser
 */
export type PasskeyUser = {
    id: string;
    name: string;
    displayName: string;
};

/**
 * PlayCard
 */
export type PlayCard = {
    id: string;
    kind: 'card';
    schemaVersion: 1;
    updatedAt: string;
    deleted: boolean;
    name: string;
    side: 'offense' | 'defense' | 'special';
    formationId?: string;
    frontId?: string;
    coverageId?: string;
    conceptId?: string;
    playDirection?: 'left' | 'right';
    callKey?: string;
    needsDrawing: boolean;
    players: Array<CardPlayer>;
    lines: Array<ActionLine>;
    zones: Array<Zone>;
    flipped: boolean;
    fieldOptions: FieldOptions;
    notes: string;
    tags: Array<string>;
    thumbnail: string;
    createdAt: string;
};

/**
 * PlayScript
 */
export type PlayScript = {
    id: string;
    kind: 'script';
    schemaVersion: 1;
    updatedAt: string;
    deleted: boolean;
    name: string;
    rows: Array<ScriptRow>;
    /**
     * Wristband number of each call key, kept so that it survives reordering.
     */
    callNumbers?: {
        [key: string]: number;
    };
};

/**
 * Playbook
 */
export type Playbook = {
    id: string;
    kind: 'playbook';
    schemaVersion: 1;
    updatedAt: string;
    deleted: boolean;
    name: string;
    sections: Array<PlaybookSection>;
    /**
     * Wristband number of each call key, kept so that it survives reordering.
     */
    callNumbers?: {
        [key: string]: number;
    };
};

/**
 * PlaybookSection
 */
export type PlaybookSection = {
    id: string;
    title: string;
    cardIds: Array<string>;
};

/**
 * PlayerSlot
 */
export type PlayerSlot = {
    slotId: string;
    role: string;
    x: number;
    y: number;
    letter: string;
    number?: number;
    color: string;
};

/**
 * PullResponse
 */
export type PullResponse = {
    documents: Array<SyncedDocument>;
    cursor: string;
    hasMore: boolean;
    /**
     * Number of changed documents after this page.
     */
    remainingCount: number;
    /**
     * Changes when the database is restored from a backup.
     */
    syncEpoch: string;
    serverTime: string;
    entitlement: Entitlement;
};

/**
 * PushRequest
 */
export type PushRequest = {
    deviceId?: string;
    documents: Array<StoredDocument | PushedDocument>;
};

/**
 * PushResponse
 */
export type PushResponse = {
    serverTime: string;
    /**
     * In the order of the request's documents.
     */
    results: Array<PushResult>;
};

/**
 * PushResult
 */
export type PushResult = {
    id: string;
    status: 'stored' | 'superseded' | 'rejected';
    /**
     * Of the current version.
     */
    updatedAt?: string;
    conflictCount?: number;
    /**
     * The current version, if superseded.
     */
    document?: SyncedDocument;
    code?: RejectionCode;
    /**
     * Technical detail of a rejection.
     */
    message?: string;
};

/**
 * PushedDocument
 */
export type PushedDocument = {
    id: string;
    kind: string;
    schemaVersion: number;
    updatedAt: string;
    deleted: boolean;
    /**
     * Increases with each edit on a device.
     */
    editNumber?: number;
    /**
     * `updatedAt` of the server version that the edit started from.
     */
    baseUpdatedAt?: string;
    [key: string]: unknown;
};

/**
 * RejectionCode
 */
export type RejectionCode = 'invalid_document' | 'document_too_large' | 'unknown_kind' | 'unsupported_schema_version' | 'duplicate_id' | 'limit_reached';

/**
 * Revision
 */
export type Revision = {
    id: number;
    /**
     * `replaced` by a later edit, or `superseded` in a conflict.
     */
    reason: 'replaced' | 'superseded';
    archivedAt: string;
    document: DocumentEnvelope;
};

/**
 * RevisionListResponse
 */
export type RevisionListResponse = {
    /**
     * Newest first, without the current version.
     */
    revisions: Array<Revision>;
    hasMore: boolean;
};

/**
 * ScriptRow
 */
export type ScriptRow = {
    id: string;
    seq: number;
    cardId: string;
    hash: 'L' | 'M' | 'R';
    situation: string;
    notes: string;
    ownCall?: string;
};

/**
 * SessionResponse
 */
export type SessionResponse = {
    token: string;
    user: User;
};

/**
 * StoredDocument
 */
export type StoredDocument = ({
    kind: 'card';
} & PlayCard) | ({
    kind: 'formation';
} & CustomFormation) | ({
    kind: 'front';
} & CustomFront) | ({
    kind: 'coverage';
} & CustomCoverage) | ({
    kind: 'termOverride';
} & TermOverride) | ({
    kind: 'termAlias';
} & TermAlias) | ({
    kind: 'script';
} & PlayScript) | ({
    kind: 'playbook';
} & Playbook) | ({
    kind: 'settings';
} & AccountSettings);

/**
 * SyncedDocument
 */
export type SyncedDocument = {
    id: string;
    kind: string;
    schemaVersion: number;
    updatedAt: string;
    deleted: boolean;
    conflictCount: number;
    [key: string]: unknown;
};

/**
 * TermAlias
 */
export type TermAlias = {
    id: string;
    kind: 'termAlias';
    schemaVersion: 1;
    updatedAt: string;
    deleted: boolean;
    token: string;
    columnKind: 'call' | 'formation' | 'play' | 'motion' | 'front' | 'coverage';
    targetKind: 'formation' | 'front' | 'coverage' | 'concept' | 'modifier' | 'card' | 'ignored';
    targetId?: string;
};

/**
 * TermOverride
 */
export type TermOverride = {
    id: string;
    kind: 'termOverride';
    schemaVersion: 1;
    updatedAt: string;
    deleted: boolean;
    targetKind: 'personnel' | 'formation' | 'front' | 'coverage';
    targetId: string;
    displayName: string;
};

/**
 * Tier
 */
export type Tier = 'none' | 'division' | 'state' | 'national' | 'world';

/**
 * User
 */
export type User = {
    id: string;
    email: string;
    createdAt: string;
};

/**
 * VerifyCodeRequest
 */
export type VerifyCodeRequest = {
    email: string;
    code: string;
};

/**
 * VerifyReceiptRequest
 */
export type VerifyReceiptRequest = {
    productId: string;
    receipt: string;
    /**
     * If true, an expired receipt never shortens the account's plan.
     */
    isRestore?: boolean;
};

/**
 * Zone
 */
export type Zone = {
    id: string;
    playerSlotId?: string;
    shape: 'ellipse' | 'rect';
    cx: number;
    cy: number;
    w: number;
    h: number;
    label: string;
};

export type DeleteAccountData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/account';
};

export type DeleteAccountErrors = {
    default: ErrorResponse;
};

export type DeleteAccountError = DeleteAccountErrors[keyof DeleteAccountErrors];

export type DeleteAccountResponses = {
    /**
     * No response body
     */
    204: void;
};

export type DeleteAccountResponse = DeleteAccountResponses[keyof DeleteAccountResponses];

export type GetAccountData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/account';
};

export type GetAccountErrors = {
    default: ErrorResponse;
};

export type GetAccountError = GetAccountErrors[keyof GetAccountErrors];

export type GetAccountResponses = {
    200: AccountResponse;
};

export type GetAccountResponse = GetAccountResponses[keyof GetAccountResponses];

export type RequestCodeData = {
    body: CodeRequest;
    path?: never;
    query?: never;
    url: '/auth/code';
};

export type RequestCodeErrors = {
    default: ErrorResponse;
};

export type RequestCodeError = RequestCodeErrors[keyof RequestCodeErrors];

export type RequestCodeResponses = {
    /**
     * No response body
     */
    202: unknown;
};

export type ListPasskeysData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/auth/passkey/credentials';
};

export type ListPasskeysErrors = {
    default: ErrorResponse;
};

export type ListPasskeysError = ListPasskeysErrors[keyof ListPasskeysErrors];

export type ListPasskeysResponses = {
    200: PasskeyListResponse;
};

export type ListPasskeysResponse = ListPasskeysResponses[keyof ListPasskeysResponses];

export type DeletePasskeyData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/auth/passkey/credentials/{id}';
};

export type DeletePasskeyErrors = {
    default: ErrorResponse;
};

export type DeletePasskeyError = DeletePasskeyErrors[keyof DeletePasskeyErrors];

export type DeletePasskeyResponses = {
    /**
     * No response body
     */
    204: void;
};

export type DeletePasskeyResponse = DeletePasskeyResponses[keyof DeletePasskeyResponses];

export type FinishPasskeyRegistrationData = {
    body: PasskeyRegistrationRequest;
    path?: never;
    query?: never;
    url: '/auth/passkey/register';
};

export type FinishPasskeyRegistrationErrors = {
    default: ErrorResponse;
};

export type FinishPasskeyRegistrationError = FinishPasskeyRegistrationErrors[keyof FinishPasskeyRegistrationErrors];

export type FinishPasskeyRegistrationResponses = {
    201: Passkey;
};

export type FinishPasskeyRegistrationResponse = FinishPasskeyRegistrationResponses[keyof FinishPasskeyRegistrationResponses];

export type StartPasskeyRegistrationData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/auth/passkey/register/options';
};

export type StartPasskeyRegistrationErrors = {
    default: ErrorResponse;
};

export type StartPasskeyRegistrationError = StartPasskeyRegistrationErrors[keyof StartPasskeyRegistrationErrors];

export type StartPasskeyRegistrationResponses = {
    200: PasskeyRegistrationChallenge;
};

export type StartPasskeyRegistrationResponse = StartPasskeyRegistrationResponses[keyof StartPasskeyRegistrationResponses];

export type FinishPasskeySignInData = {
    body: PasskeySignInRequest;
    path?: never;
    query?: never;
    url: '/auth/passkey/sign-in';
};

export type FinishPasskeySignInErrors = {
    default: ErrorResponse;
};

export type FinishPasskeySignInError = FinishPasskeySignInErrors[keyof FinishPasskeySignInErrors];

export type FinishPasskeySignInResponses = {
    200: SessionResponse;
};

export type FinishPasskeySignInResponse = FinishPasskeySignInResponses[keyof FinishPasskeySignInResponses];

export type StartPasskeySignInData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/auth/passkey/sign-in/options';
};

export type StartPasskeySignInErrors = {
    default: ErrorResponse;
};

export type StartPasskeySignInError = StartPasskeySignInErrors[keyof StartPasskeySignInErrors];

export type StartPasskeySignInResponses = {
    200: PasskeySignInChallenge;
};

export type StartPasskeySignInResponse = StartPasskeySignInResponses[keyof StartPasskeySignInResponses];

export type RenewSessionData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/auth/renew';
};

export type RenewSessionErrors = {
    default: ErrorResponse;
};

export type RenewSessionError = RenewSessionErrors[keyof RenewSessionErrors];

export type RenewSessionResponses = {
    200: SessionResponse;
};

export type RenewSessionResponse = RenewSessionResponses[keyof RenewSessionResponses];

export type SignOutData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/auth/sign-out';
};

export type SignOutErrors = {
    default: ErrorResponse;
};

export type SignOutError = SignOutErrors[keyof SignOutErrors];

export type SignOutResponses = {
    /**
     * No response body
     */
    204: void;
};

export type SignOutResponse = SignOutResponses[keyof SignOutResponses];

export type VerifyCodeData = {
    body: VerifyCodeRequest;
    path?: never;
    query?: never;
    url: '/auth/verify';
};

export type VerifyCodeErrors = {
    default: ErrorResponse;
};

export type VerifyCodeError = VerifyCodeErrors[keyof VerifyCodeErrors];

export type VerifyCodeResponses = {
    200: SessionResponse;
};

export type VerifyCodeResponse = VerifyCodeResponses[keyof VerifyCodeResponses];

export type ListRevisionsData = {
    body?: never;
    path: {
        id: string;
    };
    query?: {
        /**
         * `id` of the last revision of the previous page.
         */
        before?: number;
    };
    url: '/documents/{id}/revisions';
};

export type ListRevisionsErrors = {
    default: ErrorResponse;
};

export type ListRevisionsError = ListRevisionsErrors[keyof ListRevisionsErrors];

export type ListRevisionsResponses = {
    200: RevisionListResponse;
};

export type ListRevisionsResponse = ListRevisionsResponses[keyof ListRevisionsResponses];

export type VerifyReceiptData = {
    body: VerifyReceiptRequest;
    path?: never;
    query?: never;
    url: '/entitlement/verify';
};

export type VerifyReceiptErrors = {
    default: ErrorResponse;
};

export type VerifyReceiptError = VerifyReceiptErrors[keyof VerifyReceiptErrors];

export type VerifyReceiptResponses = {
    200: Entitlement;
};

export type VerifyReceiptResponse = VerifyReceiptResponses[keyof VerifyReceiptResponses];

export type GetHealthData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/health';
};

export type GetHealthErrors = {
    503: HealthResponse;
    default: ErrorResponse;
};

export type GetHealthError = GetHealthErrors[keyof GetHealthErrors];

export type GetHealthResponses = {
    200: HealthResponse;
};

export type GetHealthResponse = GetHealthResponses[keyof GetHealthResponses];

export type PullDocumentsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * `cursor` of the last pull. Absent: everything.
         */
        since?: string;
    };
    url: '/sync/pull';
};

export type PullDocumentsErrors = {
    default: ErrorResponse;
};

export type PullDocumentsError = PullDocumentsErrors[keyof PullDocumentsErrors];

export type PullDocumentsResponses = {
    200: PullResponse;
};

export type PullDocumentsResponse = PullDocumentsResponses[keyof PullDocumentsResponses];

export type PushDocumentsData = {
    body: PushRequest;
    path?: never;
    query?: never;
    url: '/sync/push';
};

export type PushDocumentsErrors = {
    default: ErrorResponse;
};

export type PushDocumentsError = PushDocumentsErrors[keyof PushDocumentsErrors];

export type PushDocumentsResponses = {
    200: PushResponse;
};

export type PushDocumentsResponse = PushDocumentsResponses[keyof PushDocumentsResponses];
