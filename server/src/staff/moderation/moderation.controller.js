import { pageQuery } from '@beehive-seats/core/schemas/fields';
import { requiredReason, usersQuery } from '@beehive-seats/core/schemas/staff';
import { Bind, Body, Controller, Dependencies, Get, HttpCode, Post, Query } from '@nestjs/common';
import { StaffOnly, Viewer } from '../../http/access.js';
import { IdParam } from '../../http/params.js';
import { StaffFeedback } from './feedback.service.js';
import { StaffListings } from './listings.service.js';
import { StaffUsers } from './users.service.js';
import { StaffVerifications } from './verifications.service.js';

const BindWithReason = () => Bind(Viewer(), IdParam(), Body({ schema: requiredReason }));

@StaffOnly()
@Controller('api/staff')
@Dependencies(StaffVerifications, StaffListings, StaffUsers, StaffFeedback)
export class ModerationController {
  constructor(verifications, listings, users, feedback) {
    this.verifications = verifications;
    this.listings = listings;
    this.users = users;
    this.feedback = feedback;
  }

  @Post('verifications/:id/approve')
  @HttpCode(204)
  @Bind(Viewer(), IdParam())
  approveVerification(staff, id) {
    return this.verifications.decide(staff, id, 'approve');
  }

  @Post('verifications/:id/reject')
  @HttpCode(204)
  @BindWithReason()
  rejectVerification(staff, id, { reason }) {
    return this.verifications.decide(staff, id, 'reject', reason);
  }

  @Post('listings/:id/remove')
  @HttpCode(204)
  @BindWithReason()
  removeListing(staff, id, details) {
    return this.listings.remove(staff, id, details);
  }

  @Get('users')
  @Bind(Query({ schema: usersQuery }))
  findUsers(query) {
    return this.users.search(query);
  }

  @Post('users/:id/suspend')
  @HttpCode(200)
  @BindWithReason()
  suspend(staff, id, details) {
    return this.users.suspend(staff, id, details);
  }

  @Post('users/:id/reinstate')
  @HttpCode(200)
  @Bind(Viewer(), IdParam())
  reinstate(staff, id) {
    return this.users.reinstate(staff, id);
  }

  @Get('feedback')
  @Bind(Query({ schema: pageQuery }))
  listFeedback(query) {
    return this.feedback.list(query);
  }
}
