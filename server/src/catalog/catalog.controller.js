import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { Public } from '../http/access.js';
import { found } from '../http/api-error.js';
import { IdParam, SlugParam } from '../http/params.js';
import { SETTINGS } from '../platform/tokens.js';
import { Catalog } from './catalog.service.js';

@Public()
@Controller('api')
@Dependencies(Catalog, SETTINGS)
export class CatalogController {
  constructor(catalog, settings) {
    this.catalog = catalog;
    this.settings = settings;
  }

  @Get('config')
  async config() {
    const { serviceFeeCents } = await this.catalog.current();
    return { serviceFeeCents, ...this.settings.links };
  }

  @Get('games/:id')
  @Bind(IdParam())
  async game(id) {
    const { games } = await this.catalog.current();
    return found(games.get(id), 'game');
  }

  @Get('venues/:id')
  @Bind(SlugParam())
  async venue(id) {
    const { venues } = await this.catalog.current();
    return found(venues.get(id), 'venue');
  }
}
