<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Windrow</title>
    <link rel="stylesheet" href="/app.css" />
    <style>
      /* A page cannot set env(safe-area-inset-*), so this pads the element that measures it. */
      body > [style*='safe-area-inset'] {
        padding: 44px 0 20px !important;
      }

      [data-font-scaled] {
        font-size: var(--font-size) !important;
        line-height: var(--line-height) !important;
      }

      .camera-cutout,
      .home-indicator {
        position: fixed;
        left: 50%;
        z-index: 10000;
        border-radius: 13px;
        translate: -50%;
        pointer-events: none;
      }

      .camera-cutout {
        top: 10px;
        width: 96px;
        height: 26px;
        background: black;
      }

      .home-indicator {
        bottom: 7px;
        width: 120px;
        height: 4px;
        background: gray;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div class="camera-cutout"></div>
    <div class="home-indicator"></div>
    <script src="/dev/index.bundle?platform=web"></script>
  </body>
</html>
