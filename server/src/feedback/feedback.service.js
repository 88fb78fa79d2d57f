import { Dependencies, Injectable } from '@nestjs/common';
import { notFound } from '../http/api-error.js';
import { violates } from '../platform/database-errors.js';
import { Database } from '../platform/database.service.js';
import { CLOCK } from '../platform/tokens.js';
import { Feedback } from './feedback.entity.js';

@Injectable()
@Dependencies(Database, CLOCK)
export class FeedbackBox {
  constructor(database, clock) {
    this.database = database;
    this.clock = clock;
  }

  async add(author, feedback) {
    try {
      const { id } = await this.database
        .of(Feedback)
        .save({ ...feedback, userId: author?.id, createdAt: this.clock.now() });
      return { id };
    } catch (error) {
      throw violates(error, 'feedback_names_a_listing') ? notFound('listing') : error;
    }
  }
}
