const COMPOUND = ['compoundId', 'compoundName'] as const;

/** The header of each exported file. These names are a published format: add, but do not rename. */
// prettier-ignore
export const EXPORT_COLUMNS = {
  vials: [
    'id', ...COMPOUND, 'customName', 'vialMg', 'waterMl', 'reconstitutedAt', 'shelfLifeDays',
    'remainingMl', 'syringeMl', 'doseMcg', 'status', 'expiresOn', 'doseUnit', 'blend', 'courseId',
    'previousVialId', 'createdAt', 'updatedAt',
  ],
  schedules: [
    'id', 'vialId', ...COMPOUND, 'type', 'intervalDays', 'weekdays', 'times', 'startDate',
    'endDate', 'daysOn', 'daysOff', 'timeZone', 'from', 'courseId', 'createdAt', 'updatedAt',
  ],
  doseLogs: [
    'id', 'vialId', ...COMPOUND, 'scheduledFor', 'takenAt', 'doseMcg', 'volumeMl', 'siteId',
    'siteLabel', 'note', 'vialMg', 'waterMl', 'courseId', 'updatedAt',
  ],
  weightEntries: ['id', 'at', 'kg', 'source', 'updatedAt'],
  progressPhotos: ['id', 'takenAt', 'fileUri', 'note'],
  sideEffects: ['id', 'at', 'symptom', 'severity', 'doseLogId', ...COMPOUND, 'note', 'updatedAt'],
  assistantMessages: ['id', 'role', 'text', 'citations', 'replyKind', 'createdAt'],
  courses: ['id', ...COMPOUND, 'setUpAt', 'updatedAt'],
  vialArchives: ['id', 'vialId', ...COMPOUND, 'archivedAt', 'courseId', 'updatedAt'],
  levelReadings: ['id', 'vialId', ...COMPOUND, 'at', 'remainingMl', 'updatedAt'],
  pauses: ['id', 'courseId', ...COMPOUND, 'from', 'until', 'updatedAt'],
  skips: ['id', 'courseId', ...COMPOUND, 'scheduledFor', 'updatedAt'],
  compounds: ['id', 'name', 'aliases'],
  sites: ['id', 'label', 'view', 'x', 'y'],
  entitlement: ['plan', 'isTrial', 'expiresAt', 'trialEndsAt'],
  settings: [
    'disclaimerAcceptedAt', 'unitsWeight', 'cloudSync', 'healthSync', 'notificationsAsked',
    'notificationsShowCompound', 'hasHalfUnitLines', 'hasSingleUnitLines',
  ],
} as const;

export type ExportEntity = keyof typeof EXPORT_COLUMNS;
