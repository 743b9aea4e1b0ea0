import { DEFAULT_MAX_GROUP_RECORD_COUNT } from '@drawline/core/sync';
import { type DynamicModule, Module } from '@nestjs/common';
import { z } from 'zod';
import { SyncService } from './application/sync/sync.service';
import type { Database } from './infrastructure/database/database';
import { PostgresSyncStore } from './infrastructure/sync/postgres-sync-store';
import { createRateLimitProviders } from './presentation/rate-limit';
import { SyncController } from './presentation/sync/sync.controller';
import { createIntegerSetting, type Environment, parseSettings } from './settings';

const syncSettingsSchema = z.object({
  SYNC_REQUESTS_PER_MINUTE: createIntegerSetting(1, 1_000_000).default(600),
  SYNC_MAX_GROUP_RECORDS: createIntegerSetting(1, 100_000_000).default(
    DEFAULT_MAX_GROUP_RECORD_COUNT,
  ),
});

@Module({ controllers: [SyncController] })
class SyncModule {}

export function createSyncModule(database: Database, environment: Environment): DynamicModule {
  const settings = parseSettings(syncSettingsSchema, environment);
  const service = new SyncService(new PostgresSyncStore(database), settings.SYNC_MAX_GROUP_RECORDS);
  return {
    module: SyncModule,
    providers: [
      { provide: SyncService, useValue: service },
      ...createRateLimitProviders(settings.SYNC_REQUESTS_PER_MINUTE),
    ],
  };
}
