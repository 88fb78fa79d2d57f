import { Dependencies, Injectable } from '@nestjs/common';
import { Catalog } from '../catalog/catalog.service.js';
import { CLOCK } from '../platform/tokens.js';
import { Viewpoint } from './viewpoint.js';

@Injectable()
@Dependencies(Catalog, CLOCK)
export class Viewpoints {
  constructor(catalog, clock) {
    this.catalog = catalog;
    this.clock = clock;
  }

  /** Reads the catalog, so call it outside any transaction. */
  async of(viewer) {
    return new Viewpoint(await this.catalog.current(), viewer, this.clock.now());
  }
}
