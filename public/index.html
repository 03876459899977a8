<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta
      name="description"
      content="A journal in which every line gets the time it was written." />
    <meta name="theme-color" content="#FFFFFF" />
    <title>Minuted</title>
    <script src="/startup.js"></script>
    <link rel="icon" href="/icons/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/apple_touch_icon.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="stylesheet" href="/shell.css" />
    <link rel="stylesheet" href="/generated/fonts/fonts.css" />
  </head>
  <body>
    <noscript
      >Minuted needs JavaScript. Turn it on and reload this page.</noscript
    >
    <div id="root"></div>
  </body>
</html>
