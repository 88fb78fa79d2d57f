import { Dependencies, Module } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { AlertsModule } from '../alerts/alerts.module.js';
import { CatalogModule } from '../catalog/catalog.module.js';
import { ListingsModule } from '../listings/listings.module.js';
import { OrdersModule } from '../orders/orders.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { StaffCatalogController } from './catalog/catalog.controller.js';
import { StaffCatalog } from './catalog/catalog.service.js';
import { GameEditor } from './catalog/game-editor.service.js';
import { StaffGamesController } from './catalog/games.controller.js';
import { StaffGames } from './catalog/games.service.js';
import { ChartImportController } from './chart-import/chart-import.controller.js';
import { ChartImport } from './chart-import/chart-import.service.js';
import { acceptFileBodies } from './file-body.js';
import { StaffLogController } from './log/staff-log.controller.js';
import { StaffLog } from './log/staff-log.service.js';
import { StaffFeedback } from './moderation/feedback.service.js';
import { StaffListings } from './moderation/listings.service.js';
import { ModerationController } from './moderation/moderation.controller.js';
import { StaffUsers } from './moderation/users.service.js';
import { StaffVerifications } from './moderation/verifications.service.js';
import { StaffOrdersController } from './orders/orders.controller.js';
import { StaffOrders } from './orders/orders.service.js';
import { StaffQueueController } from './queue/queue.controller.js';
import { StaffQueue } from './queue/queue.service.js';
import { ScheduleImportController } from './schedule-import/schedule-import.controller.js';
import { ScheduleImport } from './schedule-import/schedule-import.service.js';

@Module({
  imports: [AlertsModule, CatalogModule, ListingsModule, OrdersModule, PaymentsModule],
  controllers: [
    ChartImportController,
    ModerationController,
    ScheduleImportController,
    StaffCatalogController,
    StaffGamesController,
    StaffLogController,
    StaffOrdersController,
    StaffQueueController,
  ],
  providers: [
    ChartImport,
    GameEditor,
    ScheduleImport,
    StaffCatalog,
    StaffFeedback,
    StaffGames,
    StaffListings,
    StaffLog,
    StaffOrders,
    StaffQueue,
    StaffUsers,
    StaffVerifications,
  ],
})
@Dependencies(HttpAdapterHost)
export class StaffModule {
  constructor({ httpAdapter }) {
    acceptFileBodies(httpAdapter.getInstance());
  }
}
