<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Otterlane</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: clip;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        background: #26323b;
        text-rendering: geometricPrecision;
      }
      #root {
        display: flex;
        width: 100%;
        height: 100%;
        overflow: clip;
      }
      #root * {
        scrollbar-width: none;
      }
      #mailbox-link {
        display: none;
      }
      @media (min-width: 600px) {
        #root {
          width: 390px;
          max-height: 844px;
          border-radius: 24px;
        }
        #mailbox-link {
          display: block;
          position: fixed;
          top: 16px;
          right: 20px;
          color: white;
          font-family: sans-serif;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <a id="mailbox-link" href="/mailbox" target="mailbox">Mailbox</a>
    <script type="module" src="/main.js"></script>
  </body>
</html>
