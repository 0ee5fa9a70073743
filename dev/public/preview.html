<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Mashta preview</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        height: 100%;
        background: #d9dce1;
      }
      /* As wide as a phone. The transform keeps modals, which are fixed, within it. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* On a phone, text shrinks only when told to, and then even below its longest word. */
      div {
        min-width: 0;
        flex-shrink: 0;
      }
      /* In a browser, expo-image's fade can leave a photo unseen if it rerenders as it loads. */
      [data-expoimage] img {
        opacity: 1 !important;
      }
      input,
      textarea {
        outline: none;
      }

      /*
       * On a phone, "left" and "right" in a Text mean the start and end of the view around it.
       * The two hashes are react-native-web's class names for those values.
       */
      button {
        text-align: start;
      }
      :is([class*="fdjqy7"], [style*="text-align: left"]):not(input, textarea) {
        text-align: -webkit-match-parent !important;
        text-align: match-parent !important;
      }
      [dir="rtl"] :is([class*="1ff274t"], [style*="text-align: right"]):not(input, textarea) {
        text-align: left !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // A phone has no address bar. The address stays put, so a reload is a restart of the app.
      history.pushState = history.replaceState = history.go = () => {};
    </script>
    <script src="/dev/preview/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
