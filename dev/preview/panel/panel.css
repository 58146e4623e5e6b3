:root {
  color-scheme: light dark;
  font:
    14px/1.45 'Geist-Regular',
    sans-serif;
  background: light-dark(#dcdce1, #000);
}
body {
  margin: 0;
}
#root {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  padding: 24px;
}
.phone {
  width: 390px;
  height: min(844px, 100vh - 64px);
  border: 8px solid #27272e;
  border-radius: 30px;
}
aside {
  display: grid;
  gap: 12px;
  width: 360px;
  max-height: calc(100vh - 48px);
  overflow-y: auto;
}
section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 16px;
  border-radius: 18px;
  background: light-dark(#fff, #131318);
}
section h2,
section p {
  width: 100%;
  margin: 0;
  overflow-wrap: anywhere;
}
section h2 {
  font: 11px 'GeistMono-Medium';
  letter-spacing: 1.3px;
  text-transform: uppercase;
}
button,
input,
select,
textarea {
  padding: 7px 12px;
  border: 1px solid light-dark(#dcdce1, #34343e);
  border-radius: 10px;
  font: inherit;
  background: light-dark(#f6f6f9, #1e1e25);
}
button {
  cursor: pointer;
}
@media (max-width: 440px) {
  #root {
    padding: 0;
  }
  .phone {
    width: 100vw;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }
}
