import { memo, useCallback, useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles, useRoomForWords } from '../../../theme';
import { useZoom } from '../useZoom';
import { frameAspectRatio, spotOf } from '../viewport';
import { Chart } from './Chart';
import { MapButtons } from './MapButtons';
import { SectionSheet } from './SectionSheet';
import { ZoomFrame } from './ZoomFrame';

const Caption = (props) => <Text variant="small" tone="secondary" {...props} />;

/**
 * A venue's chart with `selectedId` highlighted. `onSelect(section)` makes it a picker, and `prices`
 * (`{ listingCount, lowest }` by section id) tints the sections that have seats. `action` sits beside the caption.
 */
export const SeatMap = memo(function SeatMap({ venue, selectedId, prices, onSelect, action }) {
  const styles = useStyles();
  const roomForWords = useRoomForWords();
  const [listOpen, setListOpen] = useState(false);
  const selected = venue.sections.find(({ id }) => id === selectedId);
  const showsPrices = venue.sections.some(({ id }) => prices?.[id]);
  const { justPanned, ...zoom } = useZoom(selected && spotOf(venue, selected));
  const openList = useCallback(() => setListOpen(true), []);
  const buttons = (
    <MapButtons
      view={zoom.view}
      onZoomIn={zoom.zoomIn}
      onReset={zoom.reset}
      onOpenList={onSelect && openList}
    />
  );

  // A drag with a mouse ends in a press on whichever section it began on.
  const selectUnlessPanned = useCallback(
    (section) => {
      if (!justPanned()) onSelect(section);
    },
    [justPanned, onSelect],
  );

  function selectFromList(section) {
    setListOpen(false);
    zoom.reset();
    onSelect(section);
  }

  return (
    <Card padded={false}>
      <Row gap="xs" justify="center" style={styles.body}>
        <View style={styles.chart}>
          <ZoomFrame
            zoom={zoom}
            aspectRatio={frameAspectRatio(venue)}
            label={`Seat map of ${venue.name}${selected ? `, section ${selected.label} highlighted` : ''}`}
          >
            <Chart
              venue={venue}
              prices={prices}
              selected={selected}
              onPress={onSelect && selectUnlessPanned}
            />
          </ZoomFrame>
        </View>
        {/* A picker needs the whole width for fingers. A highlight gives some up to be shorter. */}
        {!onSelect && (
          <Stack gap="xs" style={styles.aside}>
            {buttons}
          </Stack>
        )}
      </Row>
      <Row gap="xs" justify="flex-end" wrap style={styles.footer}>
        <View style={roomForWords}>
          {showsPrices && <Caption>Price each, with fee</Caption>}
          {venue.approximate && <Caption>Approximate layout</Caption>}
        </View>
        {onSelect && <Row gap="xs">{buttons}</Row>}
        {action}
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

const useStyles = makeStyles(({ spacing }) => ({
  body: { padding: spacing.xs, paddingTop: spacing.sm },
  chart: { flex: 1, maxWidth: 520 },
  aside: { alignSelf: 'flex-start', marginRight: spacing.xs },
  footer: { paddingLeft: spacing.md, paddingRight: spacing.sm, paddingBottom: spacing.sm },
}));
