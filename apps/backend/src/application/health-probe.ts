/** Rejects when a dependency of the server is unavailable. */
export type HealthProbe = () => Promise<unknown>;

export const HEALTH_PROBE = Symbol('HealthProbe');
