import { formatAllIn } from '@beehive-seats/core/money';
import { countOf } from '@beehive-seats/core/wording';
import { StyleSheet, View } from 'react-native';
import { AllInPrice } from '../../../components/AllInPrice';
import { Chip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';

function ListedSection({ section, listingCount, lowest, selected, onPress }) {
  const title = `Section ${section.label}`;
  const subtitle = [countOf(listingCount, 'listing'), section.zone].filter(Boolean).join(' · ');
  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      aria-label={`${title}, ${subtitle}, from ${formatAllIn(lowest)}`}
      icon={selected ? 'check-bold' : undefined}
      tone="accent"
      title={title}
      subtitle={subtitle}
      trailing={<AllInPrice {...lowest} from={listingCount > 1} />}
      divider
      onPress={onPress}
    />
  );
}

/** The map's choice as a list, for screen readers and large fingers. Sections with seats come first. */
export function SectionSheet({ venue, prices, selected, onSelect, onClose }) {
  const listed = venue.sections.filter(({ id }) => prices?.[id]);
  const others = venue.sections.filter(({ id }) => !prices?.[id]);
  const zones = [...new Set(others.map(({ zone }) => zone))];

  return (
    <Sheet visible title="Choose a section" onClose={onClose}>
      {listed.length > 0 && (
        <View role="radiogroup" aria-label="Sections with seats">
          {listed.map((section) => (
            <ListedSection
              key={section.id}
              section={section}
              {...prices[section.id]}
              selected={section === selected}
              onPress={() => onSelect(section)}
            />
          ))}
        </View>
      )}
      {zones.map((zone) => {
        const heading = `${zone ?? 'Sections'}${prices ? ' · none listed' : ''}`;
        return (
          <Stack key={heading} gap="xs">
            <SectionLabel>{heading}</SectionLabel>
            <View role="radiogroup" aria-label={heading} style={styles.grid}>
              {others
                .filter((section) => section.zone === zone)
                .map((section) => (
                  <Chip
                    key={section.id}
                    role="radio"
                    label={section.label}
                    aria-label={`Section ${section.label}`}
                    selected={section === selected}
                    onPress={() => onSelect(section)}
                    style={styles.cell}
                  />
                ))}
            </View>
          </Stack>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  cell: { minWidth: '20%', paddingHorizontal: 3 },
});
