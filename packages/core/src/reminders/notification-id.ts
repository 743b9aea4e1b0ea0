const NOTIFICATION_KINDS = ['dose', 'refresh', 'trial', 'low-supply', 'test'] as const;

export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** `key` is the instant of a scheduled notification, and the vial id of a `low-supply` one. */
export function createNotificationId(kind: NotificationKind, key: string | number = ''): string {
  return `${kind}:${key}`;
}

/** `kind` is undefined for an id that this release did not create. */
export function parseNotificationId(id: string): { kind?: NotificationKind; key: string } {
  const [prefix, key = ''] = id.split(':');
  return { kind: NOTIFICATION_KINDS.find((kind) => kind === prefix), key };
}
