<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>World City Guide</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <main id="app"></main>
    <aside id="controls"></aside>
    <output id="notice"></output>
    <script type="module" src="/main.tsx"></script>
  </body>
</html>
