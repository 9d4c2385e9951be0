<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nabda</title>
    <link rel="icon" href="./icon.svg" />
    <link rel="stylesheet" href="./styles/fonts.css" />
    <link rel="stylesheet" href="./styles/phone.css" />
    <link rel="stylesheet" href="./styles/panel.css" />
  </head>
  <body>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
