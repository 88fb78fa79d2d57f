import { Module } from '@nestjs/common';
import { LimitsModule } from '../limits/limits.module.js';
import { FeedbackController } from './feedback.controller.js';
import { FeedbackBox } from './feedback.service.js';

@Module({ imports: [LimitsModule], controllers: [FeedbackController], providers: [FeedbackBox] })
export class FeedbackModule {}
