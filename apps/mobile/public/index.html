<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--color-background);
      }
      #root {
        display: flex;
      }
      /* The splash screen, until the scripts have loaded. */
      #root:empty::before {
        content: '';
        width: 80px;
        height: 80px;
        margin: auto;
        border-radius: 20px;
        background: url('/icons/icon-192.png') center / cover;
      }
      body :focus-visible {
        outline: 2px solid var(--color-ink);
        outline-offset: 2px;
      }
      /* A text input shows focus on the border of its frame. */
      body :is(input, textarea):focus-visible {
        outline: none;
      }
      /* The minifier turns the placeholder colour into a colour for the whole empty input. */
      body :is(input, textarea):placeholder-shown {
        color: var(--color-ink);
      }
    </style>
  </head>
  <body>
    <noscript>Activez JavaScript pour continuer. Enable JavaScript to continue.</noscript>
    <div id="root"></div>
  </body>
</html>
