import { type DynamicModule, Module } from '@nestjs/common';
import { createAssistantModule } from './assistant.module';
import { createHealthModule } from './health.module';
import type { Database } from './infrastructure/database/database';
import type { Environment } from './settings';
import { createSyncModule } from './sync.module';

@Module({})
class AppModule {}

/** Each feature module parses its own settings from `environment`, and throws if they are invalid. */
export function createAppModule(database: Database, environment: Environment): DynamicModule {
  return {
    module: AppModule,
    imports: [
      createHealthModule(database),
      createSyncModule(database, environment),
      createAssistantModule(environment),
    ],
  };
}
