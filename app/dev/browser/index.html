<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="referrer" content="origin" />
    <title>Learning Feed</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/page.css" />
  </head>
  <body>
    <main id="app">
      <!-- The browser opens the card's typefaces for this while it waits for the script. -->
      <p class="typefaces">
        Aa <b>Aa</b> <span>Aa <b>Aa</b></span>
      </p>
    </main>
    <script type="module" src="/main.tsx"></script>
  </body>
</html>
