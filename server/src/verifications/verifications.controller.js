import { newVerification } from '@beehive-seats/core/schemas/accounts';
import { Bind, Body, Controller, Dependencies, Get, Post } from '@nestjs/common';
import { Viewer } from '../http/access.js';
import { wholeList } from '../http/paging.js';
import { Verifications } from './verifications.service.js';

@Controller('api/me/verifications')
@Dependencies(Verifications)
export class VerificationsController {
  constructor(verifications) {
    this.verifications = verifications;
  }

  @Get()
  @Bind(Viewer())
  async list(viewer) {
    return wholeList(await this.verifications.list(viewer.id));
  }

  @Post()
  @Bind(Viewer(), Body({ schema: newVerification }))
  submit(viewer, verification) {
    return this.verifications.submit(viewer.id, verification);
  }
}
