import type { Provider } from '@nestjs/common';
import {
  getOptionsToken,
  getStorageToken,
  minutes,
  ThrottlerStorageService,
} from '@nestjs/throttler';

/** Configures `@UseGuards(ThrottlerGuard)` for one module. It counts per route and client address. */
export function createRateLimitProviders(requestsPerMinute: number): Provider[] {
  return [
    { provide: getOptionsToken(), useValue: [{ ttl: minutes(1), limit: requestsPerMinute }] },
    { provide: getStorageToken(), useClass: ThrottlerStorageService },
  ];
}
