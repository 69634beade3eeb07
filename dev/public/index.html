<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Lidless</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #000;
        color-scheme: dark;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its layout, and so its scroll position, as on a phone. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* A phone draws neither scroll bars nor focus rings around text fields. */
      * {
        scrollbar-width: none;
      }
      .__expo_fast_refresh {
        display: none !important;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
