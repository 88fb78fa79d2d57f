import { uploadPhoto } from './photos.js';

/** Two seats at $50, bought for `game` or a new one. The other options go to `newSeller`. */
export async function aSale(server, { game, ...account } = {}) {
  const [seller, buyer] = [await server.newSeller(account), await server.newBuyer()];
  const listing = await server.list(seller, game ?? (await server.newGame()));
  return { seller, buyer, order: await server.buy(buyer, listing) };
}

export async function aCompletedSale(server, options) {
  const sale = await aSale(server, options);
  await server.act(sale.buyer, sale.order, 'receive');
  return sale;
}

export async function anAnsweredReport(server, { note = 'Sent on Friday.', ...options } = {}) {
  const { seller, buyer, order } = await aSale(server, options);
  const photo = await uploadPhoto(seller);
  await server.act(seller, order, 'mark-sent');
  await server.act(buyer, order, 'report');
  await server.act(seller, order, 'answer-report', { note, photoId: photo.id });
  return { seller, buyer, order, photo };
}

/** Asks to verify Jazz seats in section 7, row 12. */
export const aVerification = async (user) =>
  user.ok.post('/api/me/verifications', {
    teamId: 'utah-jazz',
    sectionLabel: '7',
    row: '12',
    photoId: (await uploadPhoto(user)).id,
  });
