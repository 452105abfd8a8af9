// Generated from server/openapi.yaml by `npm run generate`. Do not edit.

import * as z from 'zod';

/**
 * BillingPeriod
 */
export const zBillingPeriod = z.enum(['monthly', 'yearly']);

/**
 * CardPlayer
 */
export const zCardPlayer = z.object({
    slotId: z.string().min(1).max(200).regex(/^[^\x00]*$/),
    role: z.string().max(40).regex(/^[^\x00]*$/),
    x: z.number().gte(-200).lte(200),
    y: z.number().gte(-200).lte(200),
    letter: z.string().min(1).max(2).regex(/^[^\x00]*$/),
    number: z.int().gte(0).lte(99).optional(),
    color: z.string().regex(/^#(?:[0-9a-fA-F]{3}){1,2}$/),
    shaded: z.enum([
        'none',
        'left',
        'right'
    ]),
    team: z.enum(['offense', 'defense'])
});

/**
 * CodeRequest
 */
export const zCodeRequest = z.object({
    email: z.string().max(254).regex(/^[^\x00]*$/)
});

/**
 * DocumentEnvelope
 *
 * The fields that every kind and schema version has. The others sit beside them.
 */
export const zDocumentEnvelope = z.object({
    id: z.string().min(1).max(200).regex(/^[^\x00]*$/),
    kind: z.string(),
    schemaVersion: z.int(),
    updatedAt: z.iso.datetime(),
    deleted: z.boolean()
});

/**
 * EntitlementStatus
 */
export const zEntitlementStatus = z.enum([
    'trial',
    'active',
    'grace',
    'expired'
]);

/**
 * ErrorResponse
 */
export const zErrorResponse = z.object({
    code: z.string(),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.array(z.string())).optional()
});

/**
 * FieldOptions
 */
export const zFieldOptions = z.object({
    hashMarks: z.boolean(),
    yardLines: z.boolean(),
    numbers: z.boolean(),
    cardInfo: z.boolean(),
    hashLevel: z.enum([
        'hs',
        'college',
        'pro'
    ])
});

/**
 * AccountSettings
 */
export const zAccountSettings = z.object({
    id: z.string().min(1).max(200).regex(/^[^\x00]*$/),
    kind: z.literal('settings'),
    schemaVersion: z.literal(1),
    updatedAt: z.iso.datetime(),
    deleted: z.boolean(),
    defaultFieldOptions: zFieldOptions,
    importPerspective: z.enum(['offense', 'defense']).optional()
});

/**
 * HealthResponse
 */
export const zHealthResponse = z.object({
    database: z.enum([
        'ok',
        'unavailable',
        'not_configured'
    ]),
    redis: z.enum([
        'ok',
        'unavailable',
        'not_configured'
    ])
});

/**
 * LinePoint
 */
export const zLinePoint = z.object({
    x: z.number().gte(-200).lte(200),
    y: z.number().gte(-200).lte(200),
    isCorner: z.boolean().optional()
});

/**
 * ActionLine
 */
export const zActionLine = z.object({
    id: z.string().min(1).max(200).regex(/^[^\x00]*$/),
    playerSlotId: z.string().min(1).max(200).regex(/^[^\x00]*$/).optional(),
    targetSlotId: z.string().min(1).max(200).regex(/^[^\x00]*$/).optional(),
    kind: z.enum([
        'route',
        'block',
        'coverage',
        'blitz',
        'stunt',
        'motion'
    ]),
    purpose: z.enum([
        'carry',
        'fake',
        'ballFlight'
    ]).optional(),
    points: z.array(zLinePoint).min(2).max(200),
    style: z.enum(['solid', 'dashed']),
    end: z.enum([
        'arrow',
        'tee',
        'none'
    ]),
    color: z.string().regex(/^#(?:[0-9a-fA-F]{3}){1,2}$/),
    presetKey: z.string().min(1).max(200).regex(/^[^\x00]*$/).optional()
});

/**
 * Passkey
 */
export const zPasskey = z.object({
    id: z.uuid(),
    name: z.string(),
    createdAt: z.iso.datetime(),
    lastUsedAt: z.iso.datetime().optional()
});

/**
 * PasskeyAlgorithm
 */
export const zPasskeyAlgorithm = z.object({
    type: z.literal('public-key'),
    alg: z.int()
});

/**
 * PasskeyAuthenticatorSelection
 */
export const zPasskeyAuthenticatorSelection = z.object({
    residentKey: z.literal('required'),
    requireResidentKey: z.boolean(),
    userVerification: z.literal('required')
});

/**
 * PasskeyDescriptor
 */
export const zPasskeyDescriptor = z.object({
    type: z.literal('public-key'),
    id: z.string()
});

/**
 * PasskeyListResponse
 */
export const zPasskeyListResponse = z.object({
    passkeys: z.array(zPasskey)
});

/**
 * PasskeyRegistrationRequest
 */
export const zPasskeyRegistrationRequest = z.object({
    challengeId: z.uuid(),
    name: z.string().min(1).max(60).regex(/^[^\x00]*$/),
    credential: z.record(z.string(), z.unknown())
});

/**
 * PasskeyRelyingParty
 */
export const zPasskeyRelyingParty = z.object({
    id: z.string(),
    name: z.string()
});

/**
 * PasskeyRequestOptions
 *
 * WebAuthn's PublicKeyCredentialRequestOptionsJSON.
 */
export const zPasskeyRequestOptions = z.object({
    rpId: z.string(),
    challenge: z.string(),
    timeout: z.int(),
    userVerification: z.literal('required')
});

/**
 * PasskeySignInChallenge
 */
export const zPasskeySignInChallenge = z.object({
    challengeId: z.uuid(),
    options: zPasskeyRequestOptions
});

/**
 * PasskeySignInRequest
 */
export const zPasskeySignInRequest = z.object({
    challengeId: z.uuid(),
    credential: z.record(z.string(), z.unknown())
});

/**
 * PasskeyUser
 */
export const zPasskeyUser = z.object({
    id: z.string(),
    name: z.string(),
    displayName: z.string()
});

/**
 * PasskeyCreationOptions
 *
 * WebAuthn's PublicKeyCredentialCreationOptionsJSON.
 */
export const zPasskeyCreationOptions = z.object({
    rp: zPasskeyRelyingParty,
    user: zPasskeyUser,
    challenge: z.string(),
    pubKeyCredParams: z.array(zPasskeyAlgorithm),
    timeout: z.int(),
    excludeCredentials: z.array(zPasskeyDescriptor),
    authenticatorSelection: zPasskeyAuthenticatorSelection,
    attestation: z.literal('none')
});

/**
 * PasskeyRegistrationChallenge
 */
export const zPasskeyRegistrationChallenge = z.object({
    challengeId: z.uuid(),
    options: zPasskeyCreationOptions
});

/**
 * PlaybookSection
 */
export const zPlaybookSection = z.object({
    id: z.string().min(1).max(200).regex(/^[^\x00]*$/),
    title: z.string().max(60).regex(/^[^\x00]*$/),
    cardIds: z.array(z.string().min(1).max(200).regex(/^[^\x00]*$/)).max(5000)
});

/**
 * Playbook
 */
export const zPlaybook = z.object({
    id: z.string().min(1).max(200).regex(/^[^\x00]*$/),
    kind: z.literal('playbook'),
    schemaVersion: z.literal(1),
    updatedAt: z.iso.datetime(),
    deleted: z.boolean(),
    name: z.string().min(1).max(60).regex(/^[^\x00]*$/),
    sections: z.array(zPlaybookSection).max(200),
    callNumbers: z.record(z.string(), z.int().gte(0).lte(9007199254740991)).optional()
});

/**
 * PlayerSlot
 */
export const zPlayerSlot = z.object({
    slotId: z.string().min(1).max(200).regex(/^[^\x00]*$/),
    role: z.string().max(40).regex(/^[^\x00]*$/),
    x: z.number().gte(-200).lte(200),
    y: z.number().gte(-200).lte(200),
    letter: z.string().min(1).max(2).regex(/^[^\x00]*$/),
    number: z.int().gte(0).lte(99).optional(),
    color: z.string().regex(/^#(?:[0-9a-fA-F]{3}){1,2}$/)
});

/**
 * CustomFormation
 */
export const zCustomFormation = z.object({
    id: z.string().min(1).max(200).regex(/^[^\x00]*$/),
    kind: z.literal('formation'),
    schemaVersion: z.literal(1),
    updatedAt: z.iso.datetime(),
    deleted: z.boolean(),
    name: z.string().min(1).max(60).regex(/^[^\x00]*$/),
    isCustom: z.boolean(),
    personnelId: z.string().min(1).max(200).regex(/^[^\x00]*$/),
    players: z.array(zPlayerSlot).max(11)
});

/**
 * CustomFront
 */
export const zCustomFront = z.object({
    id: z.string().min(1).max(200).regex(/^[^\x00]*$/),
    kind: z.literal('front'),
    schemaVersion: z.literal(1),
    updatedAt: z.iso.datetime(),
    deleted: z.boolean(),
    name: z.string().min(1).max(60).regex(/^[^\x00]*$/),
    isCustom: z.boolean(),
    personnelId: z.string().min(1).max(200).regex(/^[^\x00]*$/),
    defaultAlignment: z.array(zPlayerSlot).max(11),
    alignmentsByFormation: z.record(z.string(), z.array(zPlayerSlot).max(11))
});

/**
 * PushedDocument
 */
export const zPushedDocument = z.object({
    id: z.string().min(1).max(200).regex(/^[^\x00]*$/),
    kind: z.string(),
    schemaVersion: z.int(),
    updatedAt: z.iso.datetime(),
    deleted: z.boolean(),
    editNumber: z.int().gte(0).lte(9007199254740991).optional(),
    baseUpdatedAt: z.iso.datetime().optional()
});

/**
 * RejectionCode
 */
export const zRejectionCode = z.enum([
    'invalid_document',
    'document_too_large',
    'unknown_kind',
    'unsupported_schema_version',
    'duplicate_id',
    'limit_reached'
]);

/**
 * Revision
 */
export const zRevision = z.object({
    id: z.int(),
    reason: z.enum(['replaced', 'superseded']),
    archivedAt: z.iso.datetime(),
    document: zDocumentEnvelope
});

/**
 * RevisionListResponse
 */
export const zRevisionListResponse = z.object({
    revisions: z.array(zRevision),
    hasMore: z.boolean()
});

/**
 * ScriptRow
 */
export const zScriptRow = z.object({
    id: z.string().min(1).max(200).regex(/^[^\x00]*$/),
    seq: z.int().gte(0).lte(9007199254740991),
    cardId: z.string().min(1).max(200).regex(/^[^\x00]*$/),
    hash: z.enum([
        'L',
        'M',
        'R'
    ]),
    situation: z.string().max(60).regex(/^[^\x00]*$/),
    notes: z.string().max(500).regex(/^[^\x00]*$/),
    ownCall: z.string().max(120).regex(/^[^\x00]*$/).optional()
});

/**
 * PlayScript
 */
export const zPlayScript = z.object({
    id: z.string().min(1).max(200).regex(/^[^\x00]*$/),
    kind: z.literal('script'),
    schemaVersion: z.literal(1),
    updatedAt: z.iso.datetime(),
    deleted: z.boolean(),
    name: z.string().min(1).max(60).regex(/^[^\x00]*$/),
    rows: z.array(zScriptRow).max(5000),
    callNumbers: z.record(z.string(), z.int().gte(0).lte(9007199254740991)).optional()
});

/**
 * SyncedDocument
 */
export const zSyncedDocument = z.object({
    id: z.string().min(1).max(200).regex(/^[^\x00]*$/),
    kind: z.string(),
    schemaVersion: z.int(),
    updatedAt: z.iso.datetime(),
    deleted: z.boolean(),
    conflictCount: z.int()
});

/**
 * PushResult
 */
export const zPushResult = z.object({
    id: z.string(),
    status: z.enum([
        'stored',
        'superseded',
        'rejected'
    ]),
    updatedAt: z.iso.datetime().optional(),
    conflictCount: z.int().optional(),
    document: zSyncedDocument.optional(),
    code: zRejectionCode.optional(),
    message: z.string().optional()
});

/**
 * PushResponse
 */
export const zPushResponse = z.object({
    serverTime: z.iso.datetime(),
    results: z.array(zPushResult)
});

/**
 * TermAlias
 */
export const zTermAlias = z.object({
    id: z.string().min(1).max(200).regex(/^[^\x00]*$/),
    kind: z.literal('termAlias'),
    schemaVersion: z.literal(1),
    updatedAt: z.iso.datetime(),
    deleted: z.boolean(),
    token: z.string().max(200).regex(/^[^\x00]*$/),
    columnKind: z.enum([
        'call',
        'formation',
        'play',
        'motion',
        'front',
        'coverage'
    ]),
    targetKind: z.enum([
        'formation',
        'front',
        'coverage',
        'concept',
        'modifier',
        'card',
        'ignored'
    ]),
    targetId: z.string().min(1).max(200).regex(/^[^\x00]*$/).optional()
});

/**
 * TermOverride
 */
export const zTermOverride = z.object({
    id: z.string().min(1).max(200).regex(/^[^\x00]*$/),
    kind: z.literal('termOverride'),
    schemaVersion: z.literal(1),
    updatedAt: z.iso.datetime(),
    deleted: z.boolean(),
    targetKind: z.enum([
        'personnel',
        'formation',
        'front',
        'coverage'
    ]),
    targetId: z.string().min(1).max(200).regex(/^[^\x00]*$/),
    displayName: z.string().min(1).max(60).regex(/^[^\x00]*$/)
});

/**
 * Tier
 */
export const zTier = z.enum([
    'none',
    'division',
    'state',
    'national',
    'world'
]);

/**
 * Entitlement
 *
 * An account that never had a plan has tier `none`, status `expired` and no expiry.
 */
export const zEntitlement = z.object({
    userId: z.uuid(),
    tier: zTier,
    status: zEntitlementStatus,
    period: zBillingPeriod.optional(),
    expiresAt: z.iso.datetime().optional()
});

/**
 * PullResponse
 */
export const zPullResponse = z.object({
    documents: z.array(zSyncedDocument),
    cursor: z.iso.datetime(),
    hasMore: z.boolean(),
    remainingCount: z.int(),
    syncEpoch: z.string(),
    serverTime: z.iso.datetime(),
    entitlement: zEntitlement
});

/**
 * User
 */
export const zUser = z.object({
    id: z.uuid(),
    email: z.string(),
    createdAt: z.iso.datetime()
});

/**
 * AccountResponse
 */
export const zAccountResponse = z.object({
    user: zUser,
    entitlement: zEntitlement
});

/**
 * SessionResponse
 */
export const zSessionResponse = z.object({
    token: z.string(),
    user: zUser
});

/**
 * VerifyCodeRequest
 */
export const zVerifyCodeRequest = z.object({
    email: z.string().max(254).regex(/^[^\x00]*$/),
    code: z.string().max(200).regex(/^[^\x00]*$/)
});

/**
 * VerifyReceiptRequest
 */
export const zVerifyReceiptRequest = z.object({
    productId: z.string().min(1).max(200).regex(/^[^\x00]*$/),
    receipt: z.string().max(200000).regex(/^[^\x00]*$/),
    isRestore: z.boolean().optional()
});

/**
 * Zone
 */
export const zZone = z.object({
    id: z.string().min(1).max(200).regex(/^[^\x00]*$/),
    playerSlotId: z.string().min(1).max(200).regex(/^[^\x00]*$/).optional(),
    shape: z.enum(['ellipse', 'rect']),
    cx: z.number().gte(-200).lte(200),
    cy: z.number().gte(-200).lte(200),
    w: z.number().gte(0).lte(400),
    h: z.number().gte(0).lte(400),
    label: z.string().max(40).regex(/^[^\x00]*$/)
});

/**
 * CoverageAssignments
 */
export const zCoverageAssignments = z.object({
    zones: z.array(zZone).max(50),
    lines: z.array(zActionLine).max(100)
});

/**
 * CustomCoverage
 *
 * `zones` and `lines` belong to `defaultAlignment`. Map keys are "formationId|frontId".
 */
export const zCustomCoverage = z.object({
    id: z.string().min(1).max(200).regex(/^[^\x00]*$/),
    kind: z.literal('coverage'),
    schemaVersion: z.literal(1),
    updatedAt: z.iso.datetime(),
    deleted: z.boolean(),
    name: z.string().min(1).max(60).regex(/^[^\x00]*$/),
    isCustom: z.boolean(),
    defaultAlignment: z.array(zPlayerSlot).max(11),
    zones: z.array(zZone).max(50),
    lines: z.array(zActionLine).max(100),
    alignments: z.record(z.string(), z.array(zPlayerSlot).max(11)),
    assignments: z.record(z.string(), zCoverageAssignments)
});

/**
 * PlayCard
 */
export const zPlayCard = z.object({
    id: z.string().min(1).max(200).regex(/^[^\x00]*$/),
    kind: z.literal('card'),
    schemaVersion: z.literal(1),
    updatedAt: z.iso.datetime(),
    deleted: z.boolean(),
    name: z.string().min(1).max(60).regex(/^[^\x00]*$/),
    side: z.enum([
        'offense',
        'defense',
        'special'
    ]),
    formationId: z.string().min(1).max(200).regex(/^[^\x00]*$/).optional(),
    frontId: z.string().min(1).max(200).regex(/^[^\x00]*$/).optional(),
    coverageId: z.string().min(1).max(200).regex(/^[^\x00]*$/).optional(),
    conceptId: z.string().min(1).max(200).regex(/^[^\x00]*$/).optional(),
    playDirection: z.enum(['left', 'right']).optional(),
    callKey: z.string().max(1000).regex(/^[^\x00]*$/).optional(),
    needsDrawing: z.boolean(),
    players: z.array(zCardPlayer).max(22),
    lines: z.array(zActionLine).max(100),
    zones: z.array(zZone).max(50),
    flipped: z.boolean(),
    fieldOptions: zFieldOptions,
    notes: z.string().max(2000).regex(/^[^\x00]*$/),
    tags: z.array(z.string().max(40).regex(/^[^\x00]*$/)).max(30),
    thumbnail: z.string().max(1000000).regex(/^[^\x00]*$/),
    createdAt: z.iso.datetime()
});

/**
 * StoredDocument
 */
export const zStoredDocument = z.union([
    z.object({
        kind: z.literal('card')
    }).and(zPlayCard),
    z.object({
        kind: z.literal('formation')
    }).and(zCustomFormation),
    z.object({
        kind: z.literal('front')
    }).and(zCustomFront),
    z.object({
        kind: z.literal('coverage')
    }).and(zCustomCoverage),
    z.object({
        kind: z.literal('termOverride')
    }).and(zTermOverride),
    z.object({
        kind: z.literal('termAlias')
    }).and(zTermAlias),
    z.object({
        kind: z.literal('script')
    }).and(zPlayScript),
    z.object({
        kind: z.literal('playbook')
    }).and(zPlaybook),
    z.object({
        kind: z.literal('settings')
    }).and(zAccountSettings)
]);

/**
 * PushRequest
 */
export const zPushRequest = z.object({
    deviceId: z.string().min(1).max(200).regex(/^[^\x00]*$/).optional(),
    documents: z.array(z.union([zStoredDocument, zPushedDocument])).max(200)
});
