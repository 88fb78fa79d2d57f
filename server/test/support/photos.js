import sharp from 'sharp';

export const blankImage = (width = 40, height = 20, background = 'gold') =>
  sharp({ create: { width, height, channels: 4, background } });

export function photoForm(bytes, field = 'photo') {
  const form = new FormData();
  form.append(field, new Blob([bytes], { type: 'image/jpg' }), 'screenshot.jpg');
  return form;
}

/** Uploads a small photo as `user`, and gives `{id, url}`. */
export const uploadPhoto = async (user) =>
  user.ok.post('/api/photos', photoForm(await blankImage().png().toBuffer()));
