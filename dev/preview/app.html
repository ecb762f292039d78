<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- After a network error, the Firestore SDK requests an image from Google. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="img-src 'self' data: blob:" />
    <link rel="icon" href="data:," />
    <title>Rollsheet</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./appEntry.tsx"></script>
  </body>
</html>
