@font-face {
  font-family: Outfit-Regular;
  src: url('../../mobile/assets/fonts/Outfit-Regular.ttf');
}

@font-face {
  font-family: Outfit-Medium;
  src: url('../../mobile/assets/fonts/Outfit-Medium.ttf');
}

@font-face {
  font-family: Outfit-SemiBold;
  src: url('../../mobile/assets/fonts/Outfit-SemiBold.ttf');
}

@font-face {
  font-family: Outfit-Bold;
  src: url('../../mobile/assets/fonts/Outfit-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  color-scheme: light dark;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll bars take no room. */
* {
  scrollbar-width: none;
}

/* A launch screen, while the app's code is compiled on a first visit. */
#root:empty {
  background: url('./favicon.svg') center / 72px no-repeat;
}
