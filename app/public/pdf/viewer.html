<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>PDF</title>
  </head>
  <body>
    <script src="/pdf/dist/viewer.js"></script>
  </body>
</html>
