<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Putlog preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 0;
        height: 100dvh;
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 32px;
        background: #dde3ea;
        font:
          14px system-ui,
          sans-serif;
      }
      #phone {
        display: flex;
        width: 390px;
        height: min(844px, 96dvh);
        overflow: hidden;
        border-radius: 28px;
        box-shadow: 0 12px 40px #1a1a2e33;
      }
      /* A covered screen keeps its layout, as on a phone. With `display: none`, FlashList measures
         every row as 0 high and renders the whole list. */
      #phone [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      #phone input,
      #phone textarea {
        outline: none;
      }
      #panel details {
        box-sizing: border-box;
        width: 320px;
        max-height: 96dvh;
        overflow: auto;
        padding: 16px;
        border-radius: 16px;
        background: #fff;
      }
      #panel summary {
        font-weight: 700;
        cursor: pointer;
      }
      #panel fieldset {
        display: flex;
        flex-wrap: wrap;
        gap: 6px;
        margin: 12px 0 0;
        border: 1px solid #e2e7ec;
        border-radius: 10px;
      }
      @media (max-width: 780px) {
        #phone {
          width: 100vw;
          height: 100dvh;
          border-radius: 0;
        }
        #panel {
          position: fixed;
          top: 0;
          left: 50%;
          translate: -50%;
        }
        #panel details:not([open]) {
          width: 40px;
          height: 6px;
          padding: 0;
          overflow: hidden;
          border-radius: 0 0 6px 6px;
          background: #1a1a2e22;
          color: transparent;
        }
      }
    </style>
  </head>
  <body>
    <div id="phone"></div>
    <div id="panel"></div>
    <script src="/dev/preview/index.bundle?platform=web&dev=true&lazy=false"></script>
  </body>
</html>
