import { memo, useCallback, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme';
import { useZoom } from '../useZoom';
import { frameAspectRatio, spotOf } from '../viewport';
import { Chart } from './Chart';
import { SectionSheet } from './SectionSheet';
import { ZoomFrame } from './ZoomFrame';

/**
 * A venue's chart with `selectedId` highlighted. `onSelect(section)` makes it a picker, and `prices`
 * (`{ listingCount, lowest }` by section id) tints the sections that have seats.
 */
export const SeatMap = memo(function SeatMap({ venue, selectedId, prices, onSelect }) {
  const styles = useStyles();
  const zoom = useZoom();
  const { view, justPanned } = zoom;
  const [listOpen, setListOpen] = useState(false);
  const selected = venue.sections.find(({ id }) => id === selectedId);

  const dimUntilZoomed = useAnimatedStyle(() => ({ opacity: view.get().scale > 1 ? 1 : 0.35 }));

  // A drag with a mouse ends in a press on whichever section it began on.
  const selectUnlessPanned = useCallback(
    (section) => justPanned() || onSelect(section),
    [justPanned, onSelect],
  );

  function selectFromList(section) {
    setListOpen(false);
    onSelect(section);
  }

  return (
    <Card padded={false}>
      <View style={styles.chart}>
        <ZoomFrame
          zoom={zoom}
          aspectRatio={frameAspectRatio(venue)}
          label={`Seat map of ${venue.name}${selected ? `, section ${selected.label} highlighted` : ''}`}
        >
          <Chart venue={venue} prices={prices} selected={selected} onPress={onSelect && selectUnlessPanned} />
        </ZoomFrame>
      </View>
      <Row gap="xs" style={styles.footer}>
        <View style={styles.caption}>
          {prices && <Caption>Price each, fee included</Caption>}
          {venue.approximate && <Caption>Approximate layout</Caption>}
        </View>
        {onSelect && (
          <IconButton icon="format-list-bulleted" label="Section list" onPress={() => setListOpen(true)} />
        )}
        <IconButton
          icon="magnify-plus-outline"
          label="Zoom in"
          onPress={() => zoom.zoomIn(selected && spotOf(venue, selected))}
        />
        <Animated.View style={dimUntilZoomed}>
          <IconButton icon="fit-to-screen-outline" label="Reset zoom" onPress={zoom.reset} />
        </Animated.View>
      </Row>
      {listOpen && (
        <SectionSheet
          venue={venue}
          prices={prices}
          selected={selected}
          onSelect={selectFromList}
          onClose={() => setListOpen(false)}
        />
      )}
    </Card>
  );
});

const Caption = (props) => <Text variant="small" tone="secondary" {...props} />;

const useStyles = makeStyles(({ spacing }) => ({
  chart: { width: '100%', maxWidth: 520, alignSelf: 'center', padding: spacing.xs, paddingTop: spacing.sm },
  footer: { paddingLeft: spacing.md, paddingRight: spacing.sm, paddingBottom: spacing.sm },
  caption: { flex: 1 },
}));
