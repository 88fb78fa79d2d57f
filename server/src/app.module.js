import { Module } from '@nestjs/common';
import { AccountDeletionModule } from './account-deletion/account-deletion.module.js';
import { AccountsModule } from './accounts/accounts.module.js';
import { AlertsModule } from './alerts/alerts.module.js';
import { BrowseModule } from './browse/browse.module.js';
import { CatalogModule } from './catalog/catalog.module.js';
import { CheckoutModule } from './checkout/checkout.module.js';
import { FeedbackModule } from './feedback/feedback.module.js';
import { ListingsModule } from './listings/listings.module.js';
import { LiveModule } from './live/live.module.js';
import { OrdersModule } from './orders/orders.module.js';
import { PaymentsModule } from './payments/payments.module.js';
import { PhotosModule } from './photos/photos.module.js';
import { PlatformModule } from './platform/platform.module.js';
import { StaffModule } from './staff/staff.module.js';
import { VerificationsModule } from './verifications/verifications.module.js';
import { WatchesModule } from './watches/watches.module.js';

@Module({
  imports: [
    AccountDeletionModule,
    AccountsModule,
    AlertsModule,
    BrowseModule,
    CatalogModule,
    CheckoutModule,
    FeedbackModule,
    ListingsModule,
    LiveModule,
    OrdersModule,
    PaymentsModule,
    PhotosModule,
    StaffModule,
    VerificationsModule,
    WatchesModule,
  ],
})
export class AppModule {
  static using(services) {
    return { module: AppModule, imports: [PlatformModule.using(services)] };
  }
}
