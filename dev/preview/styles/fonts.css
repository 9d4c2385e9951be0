/* Named by file, as on a phone. Tajawal also stands in for a phone's own Arabic fallback. */
@font-face {
  font-family: Montserrat-Bold;
  src: url('../../../src/assets/fonts/Montserrat-Bold.ttf');
}
@font-face {
  font-family: Montserrat-Bold;
  src: url('../../../src/assets/fonts/Tajawal-Bold.ttf');
  unicode-range: U+0600-06FF;
}
@font-face {
  font-family: Roboto-Regular;
  src: url('../../../src/assets/fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: Roboto-Regular;
  src: url('../../../src/assets/fonts/Tajawal-Regular.ttf');
  unicode-range: U+0600-06FF;
}
@font-face {
  font-family: Roboto-Medium;
  src: url('../../../src/assets/fonts/Roboto-Medium.ttf');
}
@font-face {
  font-family: Roboto-Medium;
  src: url('../../../src/assets/fonts/Tajawal-Medium.ttf');
  unicode-range: U+0600-06FF;
}
@font-face {
  font-family: Roboto-Bold;
  src: url('../../../src/assets/fonts/Roboto-Bold.ttf');
}
@font-face {
  font-family: Roboto-Bold;
  src: url('../../../src/assets/fonts/Tajawal-Bold.ttf');
  unicode-range: U+0600-06FF;
}
@font-face {
  font-family: Tajawal-Regular;
  src: url('../../../src/assets/fonts/Tajawal-Regular.ttf');
}
@font-face {
  font-family: Tajawal-Medium;
  src: url('../../../src/assets/fonts/Tajawal-Medium.ttf');
}
@font-face {
  font-family: Tajawal-Bold;
  src: url('../../../src/assets/fonts/Tajawal-Bold.ttf');
}
