import { IANAZone, SystemZone, type Zone } from 'luxon';

/** Hermes on iOS accepts only one id of a renamed zone, and which one depends on the OS version. */
const EQUIVALENT_ZONE_IDS = [
  ['Africa/Asmara', 'Africa/Asmera'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Kentucky/Louisville', 'America/Louisville'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['UTC', 'Etc/UTC', 'GMT'],
];

/**
 * An id that the runtime rejects resolves to the system zone. That is exact for the device's own
 * zone, and keeps the wall-clock times of a schedule from any other.
 */
export function resolveZone(timeZone: string): Zone {
  const zoneIds = EQUIVALENT_ZONE_IDS.find((ids) => ids.includes(timeZone)) ?? [timeZone];
  const zones = zoneIds.map((zoneId) => IANAZone.create(zoneId));
  return zones.find((zone) => Number.isFinite(zone.offset(0))) ?? SystemZone.instance;
}
