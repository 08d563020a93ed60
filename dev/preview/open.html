<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Back to Musarok</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <p>The link has gone to the app. Close this tab to return to the preview.</p>
    <script type="module" src="./open.ts"></script>
  </body>
</html>
