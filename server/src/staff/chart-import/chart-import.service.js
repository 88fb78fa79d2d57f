import { sectionIdOf } from '@beehive-seats/core/venues';
import { Dependencies, Injectable } from '@nestjs/common';
import { Venue } from '../../catalog/venue.entity.js';
import { Database } from '../../platform/database.service.js';
import { differences } from '../differences.js';
import { lockRow } from '../locking.js';
import { StaffLog } from '../log/staff-log.service.js';
import { readChart } from './read-chart.js';

const LISTED_ELSEWHERE = `
  SELECT l.section_label AS label, count(*) AS listing_count
  FROM listings l JOIN games game ON game.id = l.game_id
  WHERE game.venue_id = $1 AND l.status IN ('active', 'paused') AND l.section_label <> ALL($2)
  GROUP BY l.section_label ORDER BY l.section_label`;

const labelsOf = ({ sections }) => sections.map(({ label }) => label);

/** A tracing gives only shapes. All else that is known of a section stays with its label. */
function carryOver(venue, traced) {
  const earlier = venue.sections.find(({ label }) => label === traced.label);
  const { rows = [], zone = null, generalAdmission = false } = earlier ?? {};
  return { id: sectionIdOf(venue.id, traced.label), ...traced, rows, zone, generalAdmission };
}

@Injectable()
@Dependencies(Database, StaffLog)
export class ChartImport {
  constructor(database, log) {
    this.database = database;
    this.log = log;
  }

  run(staff, venueId, { text }, { preview }) {
    const chart = readChart(text);
    return this.database.transaction(async (tx) => {
      const venue = await lockRow(tx, Venue, venueId, 'venue');
      const [before, after] = [labelsOf(venue), labelsOf(chart)];
      const summary = {
        sectionCount: after.length,
        addedSections: after.filter((label) => !before.includes(label)),
        removedSections: before.filter((label) => !after.includes(label)),
        listedButMissing: await tx.rows(LISTED_ELSEWHERE, [venueId, after]),
      };

      const sections = chart.sections.map((section) => carryOver(venue, section));
      const change = differences(venue, { ...chart, sections, approximate: false });
      if (change && !preview) {
        await tx.of(Venue).update(venueId, { ...change.to, chartVersion: venue.chartVersion + 1 });
        await this.log.record(tx, staff, 'venue.chart', venueId, summary);
        tx.announce('catalog');
      }
      return { preview, ...summary };
    });
  }
}
