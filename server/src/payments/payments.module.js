import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { AlertsModule } from '../alerts/alerts.module.js';
import { CatalogModule } from '../catalog/catalog.module.js';
import { Banks } from './banks.service.js';
import { Charges } from './charges.service.js';
import { Earnings } from './earnings.service.js';
import { PaymentsController } from './payments.controller.js';
import { Payouts } from './payouts.service.js';
import { ProviderCalls } from './provider-calls.service.js';
import { ProviderFeed } from './provider-feed.service.js';
import { ProviderRunner } from './provider-runner.service.js';
import { Provider } from './provider.service.js';
import { Reconciliation } from './reconciliation.service.js';

const SHARED = [Provider, ProviderCalls, Charges, Payouts, Reconciliation];

@Module({
  imports: [AccountsModule, AlertsModule, CatalogModule],
  controllers: [PaymentsController],
  providers: [...SHARED, ProviderRunner, ProviderFeed, Banks, Earnings],
  exports: SHARED,
})
export class PaymentsModule {}
