import { newFeedback } from '@beehive-seats/core/schemas/accounts';
import { Bind, Body, Controller, Dependencies, Ip, Post } from '@nestjs/common';
import { Public, Viewer } from '../http/access.js';
import { Limits } from '../limits/limits.service.js';
import { FeedbackBox } from './feedback.service.js';

@Public()
@Controller('api/feedback')
@Dependencies(FeedbackBox, Limits)
export class FeedbackController {
  constructor(box, limits) {
    this.box = box;
    this.limits = limits;
  }

  @Post()
  @Bind(Viewer(), Ip(), Body({ schema: newFeedback }))
  async send(viewer, address, feedback) {
    if (viewer) await this.limits.count('feedbackFromAccount', viewer.id);
    await this.limits.countAddress('feedbackFromAddress', address);
    return this.box.add(viewer, feedback);
  }
}
