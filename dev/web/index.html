<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Furrowline</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <main id="app"></main>
    <div id="dev-panel"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
