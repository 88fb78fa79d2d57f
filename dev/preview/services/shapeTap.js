// Given an `onPress`, react-native-svg also hands the DOM six touch handlers that React warns about.
export const shapeTap = (onTap) => ({ onPress: null, onClick: onTap });
