import { formatGameStart, gameTitle } from '@beehive-seats/core/games';
import { seat } from '@beehive-seats/core/schemas/listings';
import { MAX_QUANTITY } from '@beehive-seats/core/seats';
import { formatSeatNumbers } from '@beehive-seats/core/wording';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { FieldFrame } from '../../../components/FieldFrame';
import { FormField } from '../../../components/FormField';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useNow } from '../../../store/useNow';
import { useRoomForWords } from '../../../theme';
import { QuantityChips } from '../../browse/components/QuantityChips';
import { SeatMap } from '../../seatMap/components/SeatMap';
import { useVenue } from '../../seatMap/useVenue';
import { isGeneralAdmission, seatNumbers, seatsForm, sectionNamed } from '../sellForms';
import { useDraftForm } from '../useDraftForm';
import { RowChoices } from './RowChoices';
import { Steps } from './Steps';

const QUANTITIES = Array.from({ length: MAX_QUANTITY }, (_, index) => index + 1);
const LABEL_KEYBOARD = { autoCapitalize: 'characters', autoCorrect: false };

function describeSeats(values, generalAdmission) {
  if (generalAdmission) return 'General admission has no row or seat numbers.';
  const firstSeat = seat.safeParse(values.firstSeat).data;
  if (!firstSeat) return 'Seats in one listing are side by side.';
  return `You’re selling: ${formatSeatNumbers(seatNumbers({ ...values, firstSeat }))}`;
}

export function SeatsForm({ game }) {
  const navigation = useNavigation();
  const roomForWords = useRoomForWords();
  const scrollRef = useRef(null);
  const venue = useVenue(game);
  const { control, watch, setValue, submit } = useDraftForm(game.teamId, {
    schema: seatsForm(venue),
    defaultValues: { sectionLabel: '', row: '', firstSeat: '', quantity: 2, unreserved: false },
    onSubmit: ({ unreserved, ...seats }) => navigation.navigate('SellPrice', { gameId: game.id, ...seats }),
  });
  const values = watch();
  const section = sectionNamed(venue, values.sectionLabel);
  const generalAdmission = isGeneralAdmission(venue, values);
  const offChart = !section && values.sectionLabel.trim() !== '';
  const pickSection = useCallback(
    ({ label }) => setValue('sectionLabel', label, { shouldValidate: true }),
    [setValue],
  );
  // On a short phone the quantity is below the fold, where its default would pass unseen.
  const showRestOfForm = () => scrollRef.current.scrollToEnd();

  return (
    <Screen
      title="Sell tickets"
      subtitle={`${gameTitle(game)} · ${formatGameStart(game, useNow())}`}
      scrollRef={scrollRef}
      footer={<Button title="Next: set your price" onPress={submit} />}
    >
      <Steps current="Seats" />
      {game.sport === 'ncaaf' && (
        <Notice icon="school-outline">
          Student tickets can’t be transferred, so they can’t be sold here.
        </Notice>
      )}
      <Text tone="secondary">Tap your section, or type it below.</Text>
      <SeatMap venue={venue} selectedId={section?.id} onSelect={pickSection} />
      {section?.rows.length > 0 && (
        <RowChoices control={control} section={section} onChosen={showRestOfForm} />
      )}
      <Row align="flex-start" wrap>
        <FormField
          control={control}
          name="sectionLabel"
          label="Section"
          {...LABEL_KEYBOARD}
          style={roomForWords}
        />
        {!generalAdmission && (
          <>
            <FormField control={control} name="row" label="Row" {...LABEL_KEYBOARD} style={roomForWords} />
            <FormField
              control={control}
              name="firstSeat"
              label="First seat"
              inputMode="numeric"
              style={roomForWords}
            />
          </>
        )}
      </Row>
      <FieldFrame label="How many tickets" hint={describeSeats(values, generalAdmission)}>
        <QuantityChips
          quantities={QUANTITIES}
          value={values.quantity}
          onChange={(count) => setValue('quantity', count)}
        />
      </FieldFrame>
      {offChart && (
        <FieldFrame
          label="Not on our map"
          hint="It will sell like any other section, without a highlight on the map."
        >
          <Chip
            role="checkbox"
            label="General admission"
            selected={values.unreserved}
            onPress={() => setValue('unreserved', !values.unreserved)}
            style={styles.toggle}
          />
        </FieldFrame>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start' },
});
