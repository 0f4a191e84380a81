<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fanchant</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }

      body {
        overflow: hidden;
      }

      #root {
        display: flex;
      }

      /* A covered screen keeps its layout, as on a phone. With display: none, FlashList measures
         each row as 0 px high, and loads and renders every page. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* Inputs and switches as a phone draws them: no focus ring, and a white thumb. */
      input,
      textarea {
        outline: none;
      }
      div:has(+ input[role='switch']) {
        background-color: white !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
