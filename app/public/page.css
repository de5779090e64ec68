/* What only a browser needs. Phones get the same fonts through app.config.js. */

@font-face {
  font-family: Roboto;
  font-weight: 400;
  font-display: swap;
  src: url(/fonts/Roboto-Regular.ttf);
}
@font-face {
  font-family: Roboto;
  font-weight: 500;
  font-display: swap;
  src: url(/fonts/Roboto-Medium.ttf);
}
@font-face {
  font-family: Roboto;
  font-weight: 700;
  font-display: swap;
  src: url(/fonts/Roboto-Bold.ttf);
}

html,
body,
#root {
  height: 100%;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}
