import { Dependencies, Injectable } from '@nestjs/common';
import { Catalog } from '../../catalog/catalog.service.js';
import { Config } from '../../catalog/config.entity.js';
import { Team } from '../../catalog/team.entity.js';
import { Venue } from '../../catalog/venue.entity.js';
import { invalidInput } from '../../http/api-error.js';
import { Database } from '../../platform/database.service.js';
import { differences } from '../differences.js';
import { lockRow } from '../locking.js';
import { StaffLog } from '../log/staff-log.service.js';

function editSections(sections, edits) {
  const unknown = edits.find((edit) => !sections.some(({ label }) => label === edit.label));
  if (unknown) throw invalidInput('sections', `This chart has no section ${unknown.label}.`);
  return sections.map((section) => {
    const edited = Object.assign({}, section, ...edits.filter(({ label }) => label === section.label));
    return edited.generalAdmission ? { ...edited, rows: [] } : edited;
  });
}

@Injectable()
@Dependencies(Database, Catalog, StaffLog)
export class StaffCatalog {
  constructor(database, catalog, log) {
    this.database = database;
    this.catalog = catalog;
    this.log = log;
  }

  async setConfig(staff, config) {
    await this.database.transaction(async (tx) => {
      const change = differences(await lockRow(tx, Config, true, 'setting'), config);
      if (!change) return;
      await tx.of(Config).update({ id: true }, config);
      await this.#publish(tx, staff, 'fee.set', null, change);
    });
    return config;
  }

  async updateTeam(staff, id, changes) {
    await this.database.transaction(async (tx) => {
      const change = differences(await lockRow(tx, Team, id, 'team'), changes);
      if (!change) return;
      await tx.of(Team).update(id, change.to);
      await this.#publish(tx, staff, 'team.edit', id, change);
    });
    return (await this.catalog.current()).teams.get(id);
  }

  async updateVenue(staff, id, changes) {
    await this.database.transaction(async (tx) => {
      const venue = await lockRow(tx, Venue, id, 'venue');
      const sections = editSections(venue.sections, changes.sections ?? []);
      const change = differences(venue, { name: changes.name, sections });
      if (!change) return;
      // Phones fetch a venue's sections again only when its version rises.
      const chartVersion = venue.chartVersion + (change.to.sections ? 1 : 0);
      await tx.of(Venue).update(id, { ...change.to, chartVersion });
      await this.#publish(tx, staff, 'venue.edit', id, changes);
    });
    return (await this.catalog.current()).venues.get(id);
  }

  async #publish(tx, staff, action, subjectId, details) {
    await this.log.record(tx, staff, action, subjectId, details);
    tx.announce('catalog');
  }
}
