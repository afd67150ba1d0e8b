<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        --inset-top: 47px;
        --inset-bottom: 34px;
        color-scheme: light dark;
        height: 100%;
        margin: 0 auto;
        overflow: hidden;
        background: light-dark(#e4e4e7, #000000);
      }
      @media (max-height: 700px) {
        html {
          --inset-top: 20px;
          --inset-bottom: 0px;
        }
      }
      @media (min-width: 500px) {
        html {
          width: 390px;
        }
      }
      body {
        height: 100%;
        margin: 0;
        overflow: clip;
        background: light-dark(#ffffff, #131316);
        /* Makes the body the containing block of fixed-position elements. */
        contain: paint;
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* SafeAreaProvider reads the insets from an element with this style. */
      [style*="safe-area-inset-top"] {
        padding-top: var(--inset-top) !important;
        padding-bottom: var(--inset-bottom) !important;
      }
      /*
       * A covered page keeps its layout, as on a phone. Without one, its list
       * measures every row as empty and therefore renders all of them.
       */
      #root [style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      .system-bar {
        position: fixed;
        z-index: 10000;
        left: 0;
        width: 100%;
        fill: light-dark(#1a1a1e, #fafafa);
        font:
          600 16px system-ui,
          sans-serif;
        pointer-events: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <svg
      class="system-bar"
      style="top: 0; height: var(--inset-top)"
      aria-hidden="true"
    >
      <text x="32" y="50%" dy="6">9:41</text>
      <svg x="100%" y="50%" overflow="visible">
        <path
          d="M-82 2h3v4h-3zm5-2h3v6h-3zm5-3h3v9h-3zm5-3h3v12h-3zM-30-2h2v4h-2z"
        />
        <rect x="-54" y="-6" width="23" height="12" rx="3.5" />
      </svg>
    </svg>
    <svg
      class="system-bar"
      style="bottom: 0; height: var(--inset-bottom)"
      aria-hidden="true"
    >
      <rect x="33%" y="21" width="34%" height="5" rx="2.5" />
    </svg>
  </body>
</html>
