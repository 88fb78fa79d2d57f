import * as z from 'zod';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { useToast } from '../../../components/ToastProvider';
import { useIsOffline } from '../../../store/useIsOffline';
import { useSubmitForm } from '../../../utils/useSubmitForm';
import { useGetConfigQuery } from '../../catalog/catalogApi';
import { PayoutBill } from '../../orders/components/PayoutBill';
import { askingPrice, priceText } from '../askingPrice';
import { centsIn, typedPrice } from '../sellForms';
import { useChangeListingMutation } from '../sellingApi';
import { Comparables } from './Comparables';
import { PriceCard } from './PriceCard';

const schema = z.object({ price: typedPrice });

export function EditPriceSheet({ listing, onClose }) {
  const toast = useToast();
  const offline = useIsOffline();
  const [changeListing] = useChangeListingMutation();
  const { control, watch, submit, busy, failure } = useSubmitForm({
    schema,
    defaultValues: { price: priceText(listing.pricePerTicketCents) },
    async onSubmit({ price }) {
      await changeListing({ id: listing.id, pricePerTicketCents: price }).unwrap();
      toast('Price saved');
      onClose();
    },
  });
  const { price, note } = askingPrice(
    centsIn(watch('price')),
    listing.quantityAvailable,
    useGetConfigQuery().data,
  );

  return (
    <Sheet
      visible
      title="Edit price"
      onClose={onClose}
      footer={<Button title="Save price" busy={busy} disabled={offline} onPress={submit} />}
    >
      {failure && <Notice tone="danger">{failure}</Notice>}
      <PriceCard control={control}>
        <Comparables
          gameId={listing.gameId}
          sectionId={listing.sectionId}
          priceCents={price.pricePerTicketCents}
        />
      </PriceCard>
      <PayoutBill price={price} note={note} />
    </Sheet>
  );
}
