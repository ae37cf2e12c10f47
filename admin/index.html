<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Celerate admin</title>
    <link rel="icon" href="../src/assets/mark.svg" type="image/svg+xml" />
  </head>
  <body>
    <noscript>The Celerate admin needs JavaScript. Turn it on, then reload this page.</noscript>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
