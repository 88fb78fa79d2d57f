import { readFile } from 'node:fs/promises';

const PHOTO = new URL('season-account.png', import.meta.url);

export async function askToVerify(seller, { game, sectionLabel, row }) {
  const form = new FormData();
  form.append('photo', new Blob([await readFile(PHOTO)], { type: 'image/png' }));
  const { id: photoId } = await seller.ok.post('/api/photos', form);
  return seller.ok.post('/api/me/verifications', { teamId: game.teamId, sectionLabel, row, photoId });
}

/** Gives the Season verified badge to every listing that the seller has in this one's row. */
export async function verify(staff, seller, listing) {
  const { id } = await askToVerify(seller, listing);
  await staff.ok.post(`/api/staff/verifications/${id}/approve`);
}
