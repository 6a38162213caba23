@font-face {
  font-family: "Geist-Regular";
  src: url("/Geist-Regular.ttf");
}
@font-face {
  font-family: "Geist-Medium";
  src: url("/Geist-Medium.ttf");
}
@font-face {
  font-family: "Doto-Black";
  src: url("/Doto-Black.ttf");
}
@font-face {
  font-family: "MaterialDesignIcons";
  src: url("/MaterialDesignIcons.ttf");
}

:root {
  color-scheme: light dark;
  --background: light-dark(#f5f2ed, #100f0e);
  --surface: light-dark(#ffffff, #1c1a18);
  --surface-variant: light-dark(#e9e4dc, #292623);
  --on-surface: light-dark(#1c1a17, #f3efe9);
  --on-surface-variant: light-dark(#625c54, #b0a99f);
  --outline: light-dark(#7d766d, #857e75);
  --outline-variant: light-dark(#d9d3c9, #3a3631);
  --primary: light-dark(#b3410a, #ff8a4c);
  --on-primary: light-dark(#ffffff, #2e1100);
  --primary-container: light-dark(#ffdfcd, #4a2410);
  --on-primary-container: light-dark(#3a1500, #ffdbc8);
}

body {
  margin: 0;
  background: var(--background);
  color: var(--on-surface);
  font:
    14px/20px "Geist-Regular",
    sans-serif;
}
