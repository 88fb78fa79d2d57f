import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ACCESS } from '../http/access.js';
import { ApiError } from '../http/api-error.js';
import { Sessions } from './sessions.service.js';
import { isStaff, signInRequired } from './standing.js';

@Injectable()
@Dependencies(Reflector, Sessions)
export class SessionGuard {
  constructor(reflector, sessions) {
    this.reflector = reflector;
    this.sessions = sessions;
  }

  async canActivate(context) {
    // A socket shows its token once, when it connects.
    if (context.getType() === 'ws') return true;

    const request = context.switchToHttp().getRequest();
    const { authorization } = request.headers;
    if (authorization) {
      request.viewer = await this.sessions.authenticate(authorization.replace(/^Bearer +/i, ''));
      if (!request.viewer) throw signInRequired();
    }

    const access = this.reflector.getAllAndOverride(ACCESS, [context.getHandler(), context.getClass()]);
    if (access === 'public') return true;
    const { viewer } = request;
    if (!viewer) throw signInRequired();
    if (access === 'staff' && !isStaff(viewer)) {
      throw new ApiError(403, 'staff_only', 'Only staff can do that.');
    }
    return true;
  }
}
