import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { WatchButton } from '../../watches/components/WatchButton';
import { QuantityFilter } from './QuantityFilter';

export const GameFilters = memo(function GameFilters({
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
