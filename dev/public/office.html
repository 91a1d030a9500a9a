<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Windrow office</title>
    <link rel="stylesheet" href="/app.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/office.bundle?platform=web"></script>
  </body>
</html>
