import { Module } from '@nestjs/common';
import { Alerts } from './alerts.service.js';
import { Delivery } from './delivery.service.js';
import { InboxController } from './inbox.controller.js';
import { Inbox } from './inbox.service.js';

@Module({ controllers: [InboxController], providers: [Alerts, Delivery, Inbox], exports: [Alerts] })
export class AlertsModule {}
