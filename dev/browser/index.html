<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- The address bar holds route params, which no request may carry. -->
    <meta name="referrer" content="origin" />
    <link rel="icon" href="data:," />
    <title>Pugmark</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/main.tsx"></script>
  </body>
</html>
