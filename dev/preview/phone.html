<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Pacemark</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
        outline: none;
        -webkit-font-smoothing: antialiased;
      }
      svg {
        flex-shrink: 0;
      }
      /* react-native-web ignores thumbColor while a switch is on. */
      div:has(> input[role='switch']) > div:nth-child(2) {
        background-color: white !important;
      }
      /* A covered screen keeps its layout, as on a phone. Otherwise its list rows would measure
         zero, and the list would mount all of them and lose its scroll position. */
      #root div[aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./phone.tsx"></script>
  </body>
</html>
