<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Field Reporting preview</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        height: 100%;
        background: #556;
      }
      /* The transform makes the body contain modals, which have a fixed position. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        flex-direction: column;
        height: 100%;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
