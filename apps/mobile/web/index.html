<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f7f6f3, #141417);
      }
      #root {
        display: flex;
      }
      /* The caret marks the focused field, and a multiline field grows with its text, as on a phone. */
      input:not([type='date'], [type='time']),
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Daily Planner Notes.</noscript>
    <main id="root"></main>
  </body>
</html>
