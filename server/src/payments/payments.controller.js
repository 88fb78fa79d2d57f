import { passwordCheck } from '@beehive-seats/core/schemas/accounts';
import { pageQuery } from '@beehive-seats/core/schemas/fields';
import { Bind, Body, Controller, Dependencies, Get, HttpCode, Post, Query } from '@nestjs/common';
import { requireBuyer } from '../accounts/standing.js';
import { Viewer } from '../http/access.js';
import { Banks } from './banks.service.js';
import { Earnings } from './earnings.service.js';
import { Provider } from './provider.service.js';

@Controller('api')
@Dependencies(Provider, Banks, Earnings)
export class PaymentsController {
  constructor(provider, banks, earnings) {
    this.provider = provider;
    this.banks = banks;
    this.earnings = earnings;
  }

  @Post('card-pages')
  @Bind(Viewer())
  async openCardPage(viewer) {
    requireBuyer(viewer);
    const { url } = await this.provider.ask('cardPage', { userId: viewer.id });
    return { url };
  }

  @Post('me/bank')
  @HttpCode(200)
  @Bind(Viewer(), Body({ schema: passwordCheck }))
  openBankPage(viewer, { password }) {
    return this.banks.openPage(viewer, password);
  }

  @Post('me/bank/refresh')
  @HttpCode(200)
  @Bind(Viewer())
  refreshBank(viewer) {
    return this.banks.refreshFor(viewer);
  }

  @Get('me/payouts')
  @Bind(Viewer(), Query({ schema: pageQuery }))
  listPayouts(viewer, { cursor }) {
    return this.earnings.payouts(viewer.id, cursor);
  }

  @Get('me/earnings')
  @Bind(Viewer(), Query({ schema: pageQuery }))
  listEarnings(viewer, { cursor }) {
    return this.earnings.sales(viewer.id, cursor);
  }
}
