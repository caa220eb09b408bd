<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- resizes-content keeps a form's footer above Android's keyboard. -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
        touch-action: manipulation;
        background: #f7f9fb;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #051125;
        }
      }
      #root {
        display: flex;
      }
      /* A focused field scrolls into view with its label and its error. */
      input,
      textarea {
        scroll-margin-block: 48px;
      }
    </style>
  </head>
  <body>
    <noscript>Barbershop needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
