import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';
import { OFFLINE_EXPO_ENVIRONMENT, REPOSITORY_ROOT } from './lib/expo-export';

const APP_PORT = 8081;

const backendPort = process.env.PORT || '3000';
const backendUrl = process.env.DATABASE_URL ? `http://127.0.0.1:${backendPort}` : '';

const appCommand: ConcurrentlyCommandInput = {
  name: 'app',
  command: `npm start --silent -w apps/mobile/dev -- --port ${APP_PORT}`,
  env: { ...OFFLINE_EXPO_ENVIRONMENT, EXPO_PUBLIC_BACKEND_URL: backendUrl },
};

const backendCommand: ConcurrentlyCommandInput = {
  name: 'backend',
  command: 'npm start --silent -w apps/backend',
  env: { HOST: '127.0.0.1', PORT: backendPort, CORS_ORIGIN: '*' },
};

console.log(
  backendUrl
    ? `Sync and the assistant use the backend at ${backendUrl}.`
    : 'DATABASE_URL is not set, so sync and the assistant use stand-ins.',
);
console.log(`Open http://localhost:${APP_PORT} in a browser.`);

const { result } = concurrently(backendUrl ? [backendCommand, appCommand] : [appCommand], {
  cwd: REPOSITORY_ROOT,
  killOthersOn: ['success', 'failure'],
});
result.catch(() => {
  process.exitCode = 1;
});
