<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="description"
      content="RBT and BCBA exam prep: lessons, questions, flashcards and mock exams."
    />
    <title>Celerate</title>
    <link rel="stylesheet" href="/styles.css" />
  </head>
  <body>
    <noscript>Celerate needs JavaScript. Turn it on, then reload this page.</noscript>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
