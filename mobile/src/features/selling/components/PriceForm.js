import { gameTitle } from '@beehive-seats/core/games';
import { formatMoney } from '@beehive-seats/core/money';
import { canSell } from '@beehive-seats/core/seats';
import { formatSeats } from '@beehive-seats/core/wording';
import { ActionBar } from '../../../components/ActionBar';
import { FieldFrame } from '../../../components/FieldFrame';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Segmented } from '../../../components/Segmented';
import { useIsOffline } from '../../../store/useIsOffline';
import { useGetConfigQuery } from '../../catalog/catalogApi';
import { PayoutBill } from '../../orders/components/PayoutBill';
import { useVenue } from '../../seatMap/useVenue';
import { askingPrice } from '../askingPrice';
import { centsIn, perksIn, priceForm, sectionNamed } from '../sellForms';
import { useDraftForm } from '../useDraftForm';
import { usePublish } from '../usePublish';
import { Comparables } from './Comparables';
import { PerkFields } from './PerkFields';
import { PriceCard } from './PriceCard';
import { Steps } from './Steps';

const SPLIT_LABELS = { any: 'Any number', pairs: 'In pairs', all: 'All together' };
const NO_PERKS = { hasParking: false, hasClubCash: false, hasOther: false, clubCash: '', perkNote: '' };

export function PriceForm({ game, tickets }) {
  const { sectionLabel, row, seats, quantity } = tickets;
  const offline = useIsOffline();
  const publish = usePublish();
  const section = sectionNamed(useVenue(game), sectionLabel);
  const fits = (splitRule) => canSell({ splitRule, quantityAvailable: quantity }, quantity);
  // A draft may say pairs from before the seller went back and made the number odd.
  const splitRuleOf = ({ splitRule }) => (fits(splitRule) ? splitRule : 'all');

  const { control, watch, setValue, submit, busy, failure } = useDraftForm('price', {
    schema: priceForm,
    defaultValues: { price: '', splitRule: 'any', ...NO_PERKS },
    onSubmit: (terms) =>
      publish({
        gameId: game.id,
        sectionLabel,
        ...(row ? { row, seats } : { quantity }),
        pricePerTicketCents: terms.price,
        splitRule: splitRuleOf(terms),
        perks: perksIn(terms),
      }),
  });
  const values = watch();
  const { price, note } = askingPrice(centsIn(values.price), quantity, useGetConfigQuery().data);

  const footer = (
    <>
      {failure && <Notice tone="danger">{failure}</Notice>}
      <ActionBar
        caption={offline ? 'Reconnect to publish' : 'You receive'}
        amount={formatMoney(price.sellerAmountCents)}
        title="Publish"
        busy={busy}
        disabled={offline}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen title="Sell tickets" subtitle={`${gameTitle(game)}\n${formatSeats(tickets)}`} footer={footer}>
      <Steps current="Price" />
      <PriceCard control={control}>
        <Comparables gameId={game.id} sectionId={section?.id} priceCents={price.pricePerTicketCents} />
      </PriceCard>
      {quantity > 1 && (
        <FieldFrame label="Sell them">
          <Segmented
            label="Sell them"
            options={Object.entries(SPLIT_LABELS).map(([value, label]) => ({
              value,
              label,
              disabled: !fits(value),
            }))}
            value={splitRuleOf(values)}
            onChange={(splitRule) => setValue('splitRule', splitRule)}
          />
        </FieldFrame>
      )}
      <PerkFields control={control} canSplit={quantity > 1 && splitRuleOf(values) !== 'all'} />
      <PayoutBill price={price} note={note} />
    </Screen>
  );
}
