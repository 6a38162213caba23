<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dotling</title>
    <link rel="icon" href="/favicon.svg" />
    <link rel="stylesheet" href="/base.css" />
    <link rel="stylesheet" href="/page.css" />
    <link rel="stylesheet" href="/controls.css" />
  </head>
  <body>
    <main class="phone">
      <!-- The iframe gives the app a window of phone size, so dialogs and menus stay inside it. -->
      <iframe title="Dotling" src="/app.html"></iframe>
      <div id="system-dialog"></div>
    </main>
    <div id="panel"></div>
  </body>
</html>
