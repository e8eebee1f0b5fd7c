<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="referrer" content="no-referrer" />
    <meta name="google" content="notranslate" />
    <meta name="theme-color" content="#0d0d1a" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html, body, #root { height: 100%; }
      body { overflow: hidden; background: #0d0d1a; }
      #root { display: flex; }
      /* A space left hanging at each line's end would be laid out and painted apart, for every key. */
      textarea { field-sizing: content; scroll-margin-bottom: 64px; white-space: break-spaces; }
      input:focus, textarea:focus { outline: 2px solid #00B894; outline-offset: -2px; }
      [role='dialog']:focus { outline: none; }
      @media (prefers-reduced-motion: reduce) { * { animation: none !important; } }
    </style>
  </head>
  <body>
    <noscript>Diary Card needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
