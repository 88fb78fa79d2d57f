import { credentials, pushToken } from '@beehive-seats/core/schemas/accounts';
import { Bind, Body, Controller, Delete, Dependencies, Get, HttpCode, Ip, Post, Put } from '@nestjs/common';
import { Public, Viewer } from '../http/access.js';
import { wholeList } from '../http/paging.js';
import { IdParam } from '../http/params.js';
import { Limits } from '../limits/limits.service.js';
import { Device } from './device.js';
import { Passwords } from './passwords.service.js';
import { Sessions } from './sessions.service.js';

@Controller('api/sessions')
@Dependencies(Sessions, Passwords, Limits)
export class SessionsController {
  constructor(sessions, passwords, limits) {
    this.sessions = sessions;
    this.passwords = passwords;
    this.limits = limits;
  }

  @Public()
  @Post()
  @Bind(Body({ schema: credentials }), Ip(), Device())
  async signIn(given, address, device) {
    await this.limits.countAddress('signInsFromAddress', address);
    return this.passwords.signIn(given, address, device);
  }

  @Get()
  @Bind(Viewer())
  async list(viewer) {
    return wholeList(await this.sessions.list(viewer));
  }

  @Put('current/push-token')
  @HttpCode(204)
  @Bind(Viewer(), Body({ schema: pushToken }))
  setPushToken(viewer, { token }) {
    return this.sessions.setPushToken(viewer.sessionId, token);
  }

  @Delete('current')
  @HttpCode(204)
  @Bind(Viewer())
  signOut(viewer) {
    return this.sessions.revoke(viewer.id, viewer.sessionId);
  }

  @Delete(':id')
  @HttpCode(204)
  @Bind(Viewer(), IdParam())
  revoke(viewer, id) {
    return this.sessions.revoke(viewer.id, id);
  }
}
