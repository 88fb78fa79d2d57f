import { ORDER_TABLE } from '@beehive-seats/core/orderTable';
import { historyQuery } from '@beehive-seats/core/schemas/fields';
import { reportAnswer } from '@beehive-seats/core/schemas/orders';
import { Bind, Body, Controller, Dependencies, Get, HttpCode, Post, Query } from '@nestjs/common';
import * as z from 'zod';
import { Viewer } from '../http/access.js';
import { IdParam, PathParam } from '../http/params.js';
import { Orders } from './orders.service.js';

const actionWithoutBody = z
  .enum(Object.keys(ORDER_TABLE).filter((action) => ['buyer', 'seller'].includes(ORDER_TABLE[action].actor)))
  .exclude(['place', 'answer-report']);

@Controller('api/orders')
@Dependencies(Orders)
export class OrdersController {
  constructor(orders) {
    this.orders = orders;
  }

  @Get()
  @Bind(Viewer(), Query({ schema: historyQuery }))
  list(viewer, query) {
    return this.orders.list(viewer, query);
  }

  @Get(':id')
  @Bind(Viewer(), IdParam())
  show(viewer, id) {
    return this.orders.view(viewer, id);
  }

  @Post(':id/answer-report')
  @HttpCode(200)
  @Bind(Viewer(), IdParam(), Body({ schema: reportAnswer }))
  answerReport(viewer, id, answer) {
    return this.orders.act(viewer, id, 'answer-report', answer);
  }

  @Post(':id/:action')
  @HttpCode(200)
  @Bind(Viewer(), IdParam(), PathParam('action', actionWithoutBody))
  act(viewer, id, action) {
    return this.orders.act(viewer, id, action);
  }
}
