@import 'theme.css';
@import 'covers.css';

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  padding: 0 20px 40px;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem / 1.4 Geist,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
.brand {
  max-width: 480px;
  margin-inline: auto;
}
main,
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
ul {
  padding: 0;
  list-style: none;
}
a {
  color: var(--accent);
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 3px;
}
h1,
.brand,
.number {
  font-family: var(--display);
  font-weight: 600;
  letter-spacing: -0.02em;
}
h1 {
  font-size: 2rem;
  line-height: 1.15;
}
.number {
  margin-inline-end: 4px;
  font-size: 1.375rem;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding-block: 20px;
  font-size: 1.125rem;
}
.caption {
  color: var(--text-muted);
  font: 500 0.6875rem / 1.4 var(--mono);
  letter-spacing: 0.12em;
  text-transform: uppercase;
}
.muted {
  color: var(--text-muted);
}
.small {
  font-size: 0.8125rem;
}
.hero {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding-block: 16px 8px;
  text-align: center;
}
.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.row > .cover {
  flex: none;
  width: 44px;
  box-shadow: none;
}
.spread {
  flex-wrap: wrap;
  justify-content: space-between;
}
.picture {
  width: 100%;
  border-radius: 22px;
  box-shadow: 0 10px 30px var(--shadow);
}

.badge {
  padding: 3px 10px;
  border-radius: 999px;
  background: var(--surface-raised);
  color: var(--text-muted);
  font-size: 0.8125rem;
}
.badge.accent {
  background: var(--accent-tint);
  color: var(--accent);
}
.badge.success {
  background: var(--success-tint);
  color: var(--success);
}
.badge.warning {
  background: var(--warning-tint);
  color: var(--warning);
}
.badge.info {
  background: var(--info-tint);
  color: var(--info);
}

progress {
  display: block;
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--surface-raised);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  border-radius: 3px;
  background: var(--accent);
}
progress::-moz-progress-bar {
  border-radius: 3px;
  background: var(--accent);
}

.prompt {
  display: flex;
  flex-direction: column;
  gap: 14px;
  margin-top: 8px;
  text-align: center;
}
.stores {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.stores > * {
  flex: 1 1 150px;
}
.button {
  display: grid;
  place-items: center;
  min-height: 50px;
  padding: 8px 16px;
  border-radius: 28px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
  text-decoration: none;
}
.button.secondary {
  background: var(--surface-raised);
  color: var(--text);
}
.button:active {
  opacity: 0.65;
}

.illustration {
  width: 180px;
  margin-block: 12vh 16px;
  stroke-linejoin: round;
}
.illustration .side {
  fill: var(--surface-raised);
}
.illustration .front {
  fill: var(--accent-tint);
  stroke: var(--accent);
  stroke-width: 1.5;
}
.illustration .symbol {
  fill: none;
  stroke: var(--accent);
  stroke-width: 2.2;
}
.centered {
  text-align: center;
}
h1.compact {
  font-size: 1.125rem;
}
