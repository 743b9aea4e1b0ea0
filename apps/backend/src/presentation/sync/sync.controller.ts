import {
  type EraseReply,
  type PullQuery,
  pullQuerySchema,
  type PullReply,
  type PushReply,
  type PushRequest,
  pushRequestSchema,
} from '@drawline/core/sync';
import {
  Body,
  Controller,
  Delete,
  Get,
  Header,
  HttpCode,
  HttpStatus,
  Inject,
  Post,
  Query,
  UseGuards,
} from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import { ZodValidationPipe } from 'nestjs-zod';
import { SyncService } from '../../application/sync/sync.service';
import { SyncToken } from './sync-token.decorator';

@Controller('sync')
@UseGuards(ThrottlerGuard)
export class SyncController {
  // tsx emits no decorator metadata, so every injected parameter needs `@Inject`.
  constructor(@Inject(SyncService) private readonly service: SyncService) {}

  @Post('push')
  @HttpCode(HttpStatus.OK)
  pushRecords(
    @SyncToken() token: string,
    @Body(new ZodValidationPipe(pushRequestSchema)) { records }: PushRequest,
  ): Promise<PushReply> {
    return this.service.pushRecords(token, records);
  }

  @Get('pull')
  @Header('Cache-Control', 'no-store')
  pullRecords(
    @SyncToken() token: string,
    @Query(new ZodValidationPipe(pullQuerySchema)) { since }: PullQuery,
  ): Promise<PullReply> {
    return this.service.pullRecords(token, since);
  }

  @Delete('group')
  async eraseGroup(@SyncToken() token: string): Promise<EraseReply> {
    await this.service.eraseGroup(token);
    return { isErased: true };
  }
}
