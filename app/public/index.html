<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="preload" href="/fonts/Roboto-Regular.ttf" as="font" crossorigin />
    <link rel="preload" href="/fonts/Roboto-Bold.ttf" as="font" crossorigin />
    <link rel="stylesheet" href="/page.css" />
  </head>
  <body>
    <noscript>Turn on JavaScript to use this app.</noscript>
    <div id="root"></div>
  </body>
</html>
