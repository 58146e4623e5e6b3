/* The app's fonts and colours, as in src/theme. */
@font-face {
  font-family: Geist;
  src: url('fonts/Geist-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: Geist;
  font-weight: 600;
  src: url('fonts/Geist-SemiBold.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'Geist Mono';
  font-weight: 500;
  src: url('fonts/GeistMono-Medium.ttf');
  font-display: swap;
}
@font-face {
  font-family: Newsreader;
  font-weight: 600;
  src: url('fonts/Newsreader-SemiBold.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'Space Grotesk';
  font-weight: 600;
  src: url('fonts/SpaceGrotesk-SemiBold.ttf');
  font-display: swap;
}

:root {
  --display: 'Space Grotesk', system-ui, sans-serif;
  --mono: 'Geist Mono', ui-monospace, monospace;
  --background: #f6f6f9;
  --surface: #ffffff;
  --surface-raised: #ebebf0;
  --border: #dcdce1;
  --text: #121216;
  --text-muted: #55555f;
  --accent: #b93f0b;
  --accent-tint: #fcebe1;
  --on-accent: #ffffff;
  --success: #17703f;
  --success-tint: #e2f4e9;
  --warning: #855600;
  --warning-tint: #fbf0d6;
  --info: #17629f;
  --info-tint: #e1effa;
  --shadow: #12121624;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #09090b;
    --surface: #131318;
    --surface-raised: #1e1e25;
    --border: #27272e;
    --text: #f2f2f2;
    --text-muted: #a1a1aa;
    --accent: #ff8a4c;
    --accent-tint: #2e1b12;
    --on-accent: #1c0a00;
    --success: #5bc98a;
    --success-tint: #12261b;
    --warning: #f2b84b;
    --warning-tint: #2b2210;
    --info: #6db6ee;
    --info-tint: #12222e;
    --shadow: #00000080;
  }
}
