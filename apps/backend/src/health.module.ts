import { type DynamicModule, Module } from '@nestjs/common';
import { HEALTH_PROBE, type HealthProbe } from './application/health-probe';
import type { Database } from './infrastructure/database/database';
import { HealthController } from './presentation/health/health.controller';

@Module({ controllers: [HealthController] })
class HealthModule {}

export function createHealthModule(database: Database): DynamicModule {
  const probeDatabase: HealthProbe = () => database.execute('SELECT 1');
  return { module: HealthModule, providers: [{ provide: HEALTH_PROBE, useValue: probeDatabase }] };
}
