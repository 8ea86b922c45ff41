@font-face {
  font-family: 'Inter-Regular';
  src: url('../assets/fonts/Inter-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'Inter-Medium';
  src: url('../assets/fonts/Inter-Medium.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../assets/fonts/Inter-SemiBold.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  height: 100%;
  background: #66748c;
}

/* A phone-width column. The transform keeps dialogs, which are fixed, inside it. */
body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
}

/* On a phone a multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* On a phone a text that takes presses is told of them, and shows it. */
button[dir]:active {
  opacity: 0.5;
}
