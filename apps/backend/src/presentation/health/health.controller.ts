import { Controller, Get, Inject, ServiceUnavailableException } from '@nestjs/common';
import { HEALTH_PROBE, type HealthProbe } from '../../application/health-probe';

@Controller('health')
export class HealthController {
  constructor(@Inject(HEALTH_PROBE) private readonly probeHealth: HealthProbe) {}

  @Get()
  async getHealth(): Promise<{ status: 'ok' }> {
    try {
      await this.probeHealth();
    } catch {
      throw new ServiceUnavailableException('The database is unavailable');
    }
    return { status: 'ok' };
  }
}
