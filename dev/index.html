<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Headrace preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <div class="phone">
      <iframe title="Headrace app" src="./app.html" allow="geolocation"></iframe>
    </div>
    <main id="panel"></main>
    <script type="module" src="./panel/main.tsx"></script>
  </body>
</html>
