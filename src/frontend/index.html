<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>무사록</title>
    <meta
      name="description"
      content="아침 TBM을 녹음하면 회의록이 됩니다. QR로 서명을 받고, 엑셀로 내보내고, 교육시간까지 합산합니다."
    />
    <link rel="icon" type="image/svg+xml" href="./assets/mark.svg" />
    <link rel="apple-touch-icon" href="./assets/touch-icon.png" />
  </head>
  <body>
    <noscript>JavaScript를 켜 주세요. <span lang="en">Please turn on JavaScript.</span></noscript>
    <div id="root"></div>
    <script type="module" src="./src/main.tsx"></script>
  </body>
</html>
