import { passwordReset, passwordResetRequest } from '@beehive-seats/core/schemas/accounts';
import { Bind, Body, Controller, Dependencies, HttpCode, Ip, Post } from '@nestjs/common';
import { Public } from '../http/access.js';
import { Limits } from '../limits/limits.service.js';
import { Device } from './device.js';
import { PasswordResets } from './password-resets.service.js';

@Public()
@Controller('api/password-resets')
@Dependencies(PasswordResets, Limits)
export class PasswordResetsController {
  constructor(resets, limits) {
    this.resets = resets;
    this.limits = limits;
  }

  @Post()
  @HttpCode(204)
  @Bind(Body({ schema: passwordResetRequest }), Ip())
  async request({ email }, address) {
    await this.limits.countAddress('resetsFromAddress', address);
    await this.resets.request(email, address);
  }

  @Post('confirm')
  @HttpCode(200)
  @Bind(Body({ schema: passwordReset }), Ip(), Device())
  confirm(reset, address, device) {
    return this.resets.confirm(reset, address, device);
  }
}
