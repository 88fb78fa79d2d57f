import { launchImageLibrary } from 'react-native-image-picker';

const LONGEST_SIDE = 2048;

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: LONGEST_SIDE,
  maxHeight: LONGEST_SIDE,
  quality: 0.8,
  // The server can't read HEIC. This turns it into JPEG; a PNG screenshot stays a PNG.
  assetRepresentationMode: 'compatible',
};

export const photoPicker = {
  async pick() {
    const { didCancel, errorCode, assets } = await launchImageLibrary(PICKER_OPTIONS);
    if (didCancel) return null;
    if (errorCode === 'permission')
      throw new Error('Allow Beehive Seats to use your photos in Settings, then try again.');

    const photo = assets?.[0];
    if (!photo?.uri) throw new Error("We couldn't open that photo. Try another one.");
    return { uri: photo.uri, file: { uri: photo.uri, name: photo.fileName, type: photo.type } };
  },
};
