import type { Health } from './health';

/** Implemented by `health-store.ios.ts` and `health-store.android.ts`. */
export declare const healthStore: Health;
