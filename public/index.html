<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F2F2F7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1C1C1E" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #fff;
      }
      #root {
        display: flex;
      }
      #companion svg {
        position: fixed;
        inset: 0;
        width: 160px;
        margin: auto;
      }
      #root:has([role='main']) + #companion {
        display: none;
      }
      /* A text field shows its focus by its own border. */
      :focus-visible:not(textarea, input:not([type='date'], [type='time'])) {
        outline: 2px solid #007aff;
        outline-offset: -2px;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #000;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="companion" aria-hidden="true"><!-- companion --></div>
  </body>
</html>
