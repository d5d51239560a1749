<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        font-family: sans-serif;
      }
      #root {
        display: flex;
      }
      /* Korean breaks between words, not syllables. */
      :lang(ko) {
        word-break: keep-all;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
