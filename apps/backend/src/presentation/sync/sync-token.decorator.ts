import type { IncomingHttpHeaders } from 'node:http';
import { syncTokenSchema } from '@drawline/core/sync';
import { createParamDecorator, UnauthorizedException } from '@nestjs/common';

export const SyncToken = createParamDecorator((_data: unknown, context): string => {
  const { headers } = context.switchToHttp().getRequest<{ headers: IncomingHttpHeaders }>();
  const token = syncTokenSchema.safeParse(headers.authorization?.match(/^Bearer (.+)$/i)?.[1]);
  if (token.success) return token.data;
  throw new UnauthorizedException('Authorization must be "Bearer" and 64 lowercase hex digits');
});
