<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#F5F6FA" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#121212" />
    <title>Spades Score</title>
    <link rel="icon" href="../assets/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-180.png" />
    <link rel="preload" as="font" crossorigin href="./generated/Inter-Regular-latin.woff2" />
    <link rel="preload" as="font" crossorigin href="./generated/Inter-Bold-latin.woff2" />
    <link rel="preload" as="font" crossorigin href="./generated/Ionicons.woff2" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <main id="root">
      <!-- These have the fonts set up while the script compiles, so the first screen is drawn once. -->
      <span style="font-family: Inter-Regular">&nbsp;</span>
      <span style="font-family: Inter-Bold">&nbsp;</span>
      <span style="font-family: Ionicons">&nbsp;</span>
    </main>
    <dialog id="other-tab-at-work">
      Another tab is changing your games. This one carries on when it has finished.
    </dialog>
    <script type="module" src="./main.js"></script>
  </body>
</html>
