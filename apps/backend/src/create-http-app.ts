import { MAX_BODY_BYTES } from '@drawline/core/sync';
import type { DynamicModule } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { ErrorReplyFilter } from './presentation/error-reply.filter';
import type { ServerSettings } from './settings';

const REQUEST_TIMEOUT_MS = 60_000;

export async function createHttpApp(
  appModule: DynamicModule,
  settings: ServerSettings,
): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUSTED_PROXIES,
  });
  const app = await NestFactory.create<NestFastifyApplication>(appModule, adapter, {
    abortOnError: false,
    logger: false,
  });
  if (settings.CORS_ORIGIN) {
    app.enableCors({ origin: settings.CORS_ORIGIN, methods: ['GET', 'POST', 'DELETE'] });
  }
  app.useGlobalFilters(new ErrorReplyFilter(app.getHttpAdapter()));
  return app;
}
