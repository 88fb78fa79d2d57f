import { quantityQuery } from '@beehive-seats/core/schemas/listings';
import { checkoutKey, newOrder } from '@beehive-seats/core/schemas/orders';
import { Bind, Body, Controller, Dependencies, Get, Headers, Post, Query } from '@nestjs/common';
import { Public, Viewer } from '../http/access.js';
import { invalidInput } from '../http/api-error.js';
import { IdParam, PathParam } from '../http/params.js';
import { Checkout } from './checkout.service.js';

@Controller('api')
@Dependencies(Checkout)
export class CheckoutController {
  constructor(checkout) {
    this.checkout = checkout;
  }

  @Public()
  @Get('listings/:id/quote')
  @Bind(Viewer(), IdParam(), Query({ schema: quantityQuery }))
  quote(viewer, listingId, { quantity }) {
    return this.checkout.quote(viewer, listingId, quantity);
  }

  @Post('orders')
  @Bind(Viewer(), Headers('idempotency-key'), Body({ schema: newOrder }))
  place(viewer, key, request) {
    // Nest runs no pipes on headers.
    const { error } = checkoutKey.safeParse(key);
    if (error) throw invalidInput('Idempotency-Key', error.issues[0].message);
    return this.checkout.place(viewer, key, request);
  }

  @Get('checkouts/:key')
  @Bind(Viewer(), PathParam('key', checkoutKey))
  outcome(viewer, key) {
    return this.checkout.outcome(viewer, key);
  }
}
