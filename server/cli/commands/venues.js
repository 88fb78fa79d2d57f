import { countOf } from '@beehive-seats/core/wording';
import { api, route } from '../api.js';
import { fileOf, saveOption, savedOrNot } from '../arguments.js';
import { aligned, answering, table, wrapped } from '../output.js';

const summarize = ({ name, sections, approximate }) =>
  `${name}: ${countOf(sections.length, 'section')}, ${approximate ? 'approximate' : 'traced'} chart`;

const describeSections = table({
  Section: ({ label }) => label,
  Zone: ({ zone }) => zone,
  Rows: ({ rows, generalAdmission }) => (generalAdmission ? 'General admission' : wrapped(rows.join(' '))),
});

const describeVenue = (venue) => `${summarize(venue)}\n\n${describeSections({ items: venue.sections })}`;

function describeChart({ preview, sectionCount, addedSections, removedSections, listedButMissing }) {
  const named = (labels) => wrapped(labels.join(', ') || 'none');
  const missing = listedButMissing.map(
    ({ label, listingCount }) => `${label} (${countOf(listingCount, 'listing')})`,
  );
  const facts = [
    ['Sections', sectionCount],
    ['New', named(addedSections)],
    ['Gone', named(removedSections)],
    ['Listed, but not on this chart', named(missing)],
  ];
  return `${aligned(facts)}\n\n${savedOrNot(preview)}`;
}

const edit = (id, json) => api('PATCH', route`/staff/venues/${id}`, { json });

async function replaceChart(id, path, { save }) {
  const file = await fileOf(path, 'image/svg+xml');
  return api('PUT', route`/staff/venues/${id}/chart`, { file, query: { preview: !save } });
}

export function addVenueCommands(program) {
  const venue = program.command('venue').description('edit venues and replace their charts');
  venue
    .command('show <id>')
    .description('its sections; “team list” gives the ids')
    .action(answering((id) => api('GET', route`/venues/${id}`), describeVenue));
  venue
    .command('rename <id> <name>')
    .description('change its name')
    .action(answering((id, name) => edit(id, { name }), summarize));
  venue
    .command('section <id> <label>')
    .description('change what is known of a section')
    .option('--rows <rows>', 'all its rows from the front, like "AA,BB,1,2,3"', (text) =>
      text.match(/[^\s,]+/g),
    )
    .option('--zone <name>', 'like "Lower bowl"')
    .option('--general-admission', 'it has no rows or seats')
    .option('--no-general-admission', 'it has rows and seats')
    .action(
      answering(
        (id, label, changes) => edit(id, { sections: [{ label, ...changes }] }),
        () => 'Saved.',
      ),
    );
  venue
    .command('chart <id> <file>')
    .description('replace its chart with a traced SVG')
    .addOption(saveOption())
    .action(answering(replaceChart, describeChart));
}
