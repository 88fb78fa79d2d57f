import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { WatchButton } from '../../watches/components/WatchButton';
import { QuantityFilter } from './QuantityFilter';

/** After a section tap the rows are drawn first, and these chips a frame later. */
export function GameFilters({ section, ...props }) {
  return <FilterChips section={useDeferredValue(section)} {...props} />;
}

const FilterChips = memo(function FilterChips({
  gameId,
  section,
  quantity,
  onClearSection,
  onChangeQuantity,
}) {
  return (
    <View style={styles.filters}>
      <QuantityFilter value={quantity} onChange={onChangeQuantity} />
      {section && (
        <Chip
          selected
          label={`Section ${section.label}`}
          aria-label={`Clear Section ${section.label}`}
          trailingIcon="close"
          onPress={onClearSection}
        />
      )}
      <WatchButton gameId={gameId} sectionId={section?.id} style={styles.watch} />
    </View>
  );
});

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  watch: { marginLeft: 'auto' },
});
