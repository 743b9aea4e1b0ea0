import { type SyncRefusalCode, SyncRefusalError } from '@drawline/core/sync';
import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  type HttpServer,
  HttpStatus,
  Logger,
} from '@nestjs/common';
import { ZodValidationException } from 'nestjs-zod';
import type { ZodError } from 'zod';

const MAX_REPORTED_ISSUE_COUNT = 3;

const REFUSAL_STATUSES: Record<SyncRefusalCode, HttpStatus> = {
  'group-unknown': HttpStatus.NOT_FOUND,
  'group-erased': HttpStatus.GONE,
  'group-full': HttpStatus.CONFLICT,
};

interface ErrorReply {
  status: number;
  message: string;
  code?: SyncRefusalCode;
}

/** Omits messages, because those of Drizzle and `JSON.parse` quote request data. */
function describeError(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  const code = 'code' in error ? ` ${String(error.code)}` : '';
  const cause = error.cause ? `, caused by ${describeError(error.cause)}` : '';
  return `${error.constructor.name}${code}${cause}`;
}

function describeIssues({ issues }: ZodError): string {
  return issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`)
    .join('; ');
}

/** Replaces Nest's default filter, which logs the message of an unexpected error. */
@Catch()
export class ErrorReplyFilter implements ExceptionFilter {
  private readonly logger = new Logger('Request');

  constructor(private readonly httpAdapter: HttpServer) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const { status, ...body } = this.toErrorReply(error);
    this.httpAdapter.reply(host.switchToHttp().getResponse(), body, status);
  }

  private toErrorReply(error: unknown): ErrorReply {
    if (error instanceof SyncRefusalError) {
      return { status: REFUSAL_STATUSES[error.code], message: error.message, code: error.code };
    }
    if (error instanceof ZodValidationException) {
      return {
        status: error.getStatus(),
        message: describeIssues(error.getZodError() as ZodError),
      };
    }
    if (error instanceof HttpException)
      return { status: error.getStatus(), message: error.message };
    this.logger.error(describeError(error));
    return { status: HttpStatus.INTERNAL_SERVER_ERROR, message: 'Internal server error' };
  }
}
