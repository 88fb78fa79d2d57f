import { newConfig, teamChanges, venueChanges } from '@beehive-seats/core/schemas/staff';
import { Bind, Body, Controller, Dependencies, Patch, Put } from '@nestjs/common';
import { StaffOnly, Viewer } from '../../http/access.js';
import { SlugParam } from '../../http/params.js';
import { StaffCatalog } from './catalog.service.js';

@StaffOnly()
@Controller('api/staff')
@Dependencies(StaffCatalog)
export class StaffCatalogController {
  constructor(catalog) {
    this.catalog = catalog;
  }

  @Put('config')
  @Bind(Viewer(), Body({ schema: newConfig }))
  setConfig(staff, config) {
    return this.catalog.setConfig(staff, config);
  }

  @Patch('teams/:id')
  @Bind(Viewer(), SlugParam(), Body({ schema: teamChanges }))
  updateTeam(staff, id, changes) {
    return this.catalog.updateTeam(staff, id, changes);
  }

  @Patch('venues/:id')
  @Bind(Viewer(), SlugParam(), Body({ schema: venueChanges }))
  updateVenue(staff, id, changes) {
    return this.catalog.updateVenue(staff, id, changes);
  }
}
