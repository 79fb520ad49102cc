html,
body {
  background: #000;
}

/* Hides what a browser draws and a phone does not. */
* {
  -webkit-tap-highlight-color: transparent;
  outline: none;
  word-break: keep-all;
}
