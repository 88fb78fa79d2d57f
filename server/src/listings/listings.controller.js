import { historyQuery } from '@beehive-seats/core/schemas/fields';
import { listingChanges, listingCopies, newListing } from '@beehive-seats/core/schemas/listings';
import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { Public, Viewer } from '../http/access.js';
import { wholeList } from '../http/paging.js';
import { IdParam } from '../http/params.js';
import { Editing } from './editing.service.js';
import { Listings } from './listings.service.js';
import { Publishing } from './publishing.service.js';

@Controller('api')
@Dependencies(Listings, Publishing, Editing)
export class ListingsController {
  constructor(listings, publishing, editing) {
    this.listings = listings;
    this.publishing = publishing;
    this.editing = editing;
  }

  @Get('me/listings')
  @Bind(Viewer(), Query({ schema: historyQuery }))
  mine(viewer, query) {
    return this.listings.pageOf(viewer, query);
  }

  @Post('listings')
  @Bind(Viewer(), Body({ schema: newListing }))
  create(viewer, request) {
    return this.publishing.create(viewer, request);
  }

  @Public()
  @Get('listings/:id')
  @Bind(Viewer(), IdParam())
  get(viewer, id) {
    return this.listings.get(viewer, id);
  }

  @Patch('listings/:id')
  @Bind(Viewer(), IdParam(), Body({ schema: listingChanges }))
  change(viewer, id, changes) {
    return this.editing.change(viewer, id, changes);
  }

  @Delete('listings/:id')
  @HttpCode(204)
  @Bind(Viewer(), IdParam())
  delete(viewer, id) {
    return this.editing.delete(viewer, id);
  }

  @Post('listings/:id/confirm-today')
  @HttpCode(200)
  @Bind(Viewer(), IdParam())
  confirmToday(viewer, id) {
    return this.editing.confirmToday(viewer, id);
  }

  @Get('listings/:id/copies')
  @Bind(Viewer(), IdParam())
  async gamesToCopyTo(viewer, id) {
    return wholeList(await this.publishing.gamesToCopyTo(viewer, id));
  }

  @Post('listings/:id/copies')
  @Bind(Viewer(), IdParam(), Body({ schema: listingCopies }))
  async copy(viewer, id, { games }) {
    return wholeList(await this.publishing.copy(viewer, id, games));
  }
}
