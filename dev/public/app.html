<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Dotling</title>
    <link rel="stylesheet" href="/base.css" />
    <style>
      #app {
        display: flex;
        height: 100vh;
        overflow: hidden;
        user-select: none;
      }
      #app > p {
        margin: auto;
        color: var(--on-surface-variant);
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="app"><p>Building Dotling…</p></div>
    <script src="/app.js"></script>
  </body>
</html>
