// The benchmark's baseline: the production store, without Nest, validation or a rate limit.
import { DEFAULT_MAX_GROUP_RECORD_COUNT } from '@drawline/core/sync';
import Fastify, { type FastifyRequest } from 'fastify';
import { SyncService } from '../../src/application/sync/sync.service';
import { createDatabase } from '../../src/infrastructure/database/database';
import { PostgresSyncStore } from '../../src/infrastructure/sync/postgres-sync-store';

const store = new PostgresSyncStore(createDatabase(process.env.DATABASE_URL));
const service = new SyncService(store, DEFAULT_MAX_GROUP_RECORD_COUNT);
const getToken = (request: FastifyRequest) => request.headers.authorization;

Fastify()
  .post('/sync/push', (request) => service.pushRecords(getToken(request), request.body.records))
  .get('/sync/pull', (request) => service.pullRecords(getToken(request), request.query.since))
  .listen({ host: '127.0.0.1', port: 0 })
  .then((url) => console.log(`Listening on ${url} (pid ${process.pid})`));
