:root {
  --error: light-dark(#b42323, #ff7b7b);
  --error-tint: light-dark(#fce6e6, #301416);
}
.illustration {
  margin-top: 2vh;
}
.field {
  display: grid;
  gap: 6px;
}
.field input {
  min-width: 0;
  min-height: 50px;
  padding-inline: 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-size: 1rem;
}
.error {
  color: var(--error);
}
button.button {
  border: 0;
  font-family: inherit;
  font-size: inherit;
  cursor: pointer;
}
.button.destructive {
  background: var(--error-tint);
  color: var(--error);
}
