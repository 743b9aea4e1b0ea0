export const SEVERITIES = [1, 2, 3, 4, 5];

export function isSevere(severity: number): boolean {
  return severity >= 4;
}
