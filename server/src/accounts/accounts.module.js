import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AlertsModule } from '../alerts/alerts.module.js';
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
import { SuspendedNumbers } from './suspended-numbers.service.js';

@Module({
  imports: [AlertsModule, LimitsModule],
  controllers: [AccountsController, SessionsController, PasswordResetsController],
  providers: [
    Accounts,
    Codes,
    PasswordResets,
    Passwords,
    Phones,
    Sessions,
    SuspendedNumbers,
    { provide: APP_GUARD, useClass: SessionGuard },
  ],
  exports: [Passwords, Sessions, SuspendedNumbers],
})
export class AccountsModule {}
