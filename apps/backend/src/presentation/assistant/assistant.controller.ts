import {
  type AssistantReply,
  type AssistantRequest,
  assistantRequestSchema,
} from '@drawline/core/assistant';
import {
  Body,
  Controller,
  HttpCode,
  HttpException,
  HttpStatus,
  Inject,
  Logger,
  Post,
  UseGuards,
} from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import { ZodValidationPipe } from 'nestjs-zod';
import { AssistantService } from '../../application/assistant/assistant.service';
import { LanguageModelError } from '../../application/assistant/language-model';

const MODEL_ERROR_STATUSES = {
  timeout: HttpStatus.GATEWAY_TIMEOUT,
  failure: HttpStatus.BAD_GATEWAY,
};

@Controller('assistant')
@UseGuards(ThrottlerGuard)
export class AssistantController {
  private readonly logger = new Logger('Assistant');

  constructor(@Inject(AssistantService) private readonly service: AssistantService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  async answerQuestion(
    @Body(new ZodValidationPipe(assistantRequestSchema)) { question }: AssistantRequest,
  ): Promise<AssistantReply> {
    try {
      return await this.service.answerQuestion(question);
    } catch (error) {
      if (!(error instanceof LanguageModelError)) throw error;
      this.logger.error(error.message);
      throw new HttpException(error.message, MODEL_ERROR_STATUSES[error.reason]);
    }
  }
}
