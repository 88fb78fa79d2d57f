import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { LimitsModule } from '../limits/limits.module.js';
import { AccountsController } from './accounts.controller.js';
import { Accounts } from './accounts.service.js';
import { Codes } from './codes.service.js';
import { PasswordResetsController } from './password-resets.controller.js';
import { PasswordResets } from './password-resets.service.js';
import { Passwords } from './passwords.service.js';
import { Phones } from './phones.service.js';
import { SessionGuard } from './session.guard.js';
import { SessionsController } from './sessions.controller.js';
import { Sessions } from './sessions.service.js';

@Module({
  imports: [LimitsModule],
  controllers: [AccountsController, SessionsController, PasswordResetsController],
  providers: [
    Accounts,
    Codes,
    PasswordResets,
    Passwords,
    Phones,
    Sessions,
    { provide: APP_GUARD, useClass: SessionGuard },
  ],
  exports: [Passwords, Sessions],
})
export class AccountsModule {}
