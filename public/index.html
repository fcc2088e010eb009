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
  </body>
</html>
