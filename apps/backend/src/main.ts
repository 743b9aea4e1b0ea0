import 'reflect-metadata';
import { ConsoleLogger, Logger } from '@nestjs/common';
import { createAppModule } from './app.module';
import { createHttpApp } from './create-http-app';
import { createDatabase } from './infrastructure/database/database';
import { migrateDatabase } from './infrastructure/database/migrate';
import { runCommand } from './run-command';
import { parseSettings, serverSettingsSchema } from './settings';

const logger = new Logger('Server');

function waitForStopSignal(): Promise<unknown> {
  // The listeners stay registered, because npm forwards a signal that the terminal has also sent.
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

runCommand(async () => {
  const settings = parseSettings(serverSettingsSchema, process.env);
  const database = createDatabase(settings.DATABASE_URL);
  const app = await createHttpApp(createAppModule(database, process.env), settings);
  await migrateDatabase(settings.DATABASE_URL);

  const stopSignal = waitForStopSignal();
  await app.listen(settings.PORT, settings.HOST);
  // Logging starts here, so that a failed start prints only the line from `runCommand`.
  app.useLogger(new ConsoleLogger({ colors: false }));
  logger.log(`Listening on ${await app.getUrl()} (pid ${process.pid})`);

  await stopSignal;
  logger.log('Stopping');
  // Otherwise the connection of a request in flight stays open for 72 s after its reply.
  app.getHttpServer().keepAliveTimeout = 1;
  await app.close();
  await database.$client.end();
});
