@font-face {
  font-family: Pretendard-Regular;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Regular.woff2');
}
@font-face {
  font-family: Pretendard-SemiBold;
  src: url('pretendard/dist/web/static/woff2/Pretendard-SemiBold.woff2');
}
@font-face {
  font-family: Pretendard-Bold;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Bold.woff2');
}
