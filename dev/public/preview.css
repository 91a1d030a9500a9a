:root {
  --background: light-dark(#d9ddd3, #080b09);
  --surface: light-dark(#fff, #1a211c);
  --surface-variant: light-dark(#eceee8, #242d27);
  --text: light-dark(#141a16, #f1f4f0);
  --secondary-text: light-dark(#4a544d, #a5b0a7);
  --primary: light-dark(#1f5b3a, #7acb96);
  --on-primary: light-dark(#fff, #0b2415);

  color-scheme: light dark;
  font:
    15px/1.4 system-ui,
    sans-serif;
}

body {
  display: flex;
  flex-wrap: wrap;
  gap: 24px 48px;
  align-items: center;
  justify-content: center;
  min-height: 100vh;
  margin: 0;
  color: var(--text);
  background: var(--background);
}

iframe {
  width: 390px;
  height: clamp(568px, 100vh - 48px, 844px);
  border: 9px solid #242d27;
  border-radius: 48px;
  background: #17452c;
  box-shadow: 0 24px 60px #0004;
}

form {
  display: grid;
  gap: 12px;
  width: 320px;
}

h1,
p {
  margin: 0 0 4px;
}

p,
legend {
  color: var(--secondary-text);
}

fieldset {
  display: grid;
  gap: 10px;
  min-width: 0;
  margin: 0;
  padding: 14px 16px 16px;
  border: 0;
  border-radius: 16px;
  background: var(--surface);
}

legend {
  float: left;
  padding: 0;
  font-size: 13px;
  font-weight: 600;
}

.row {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 6px;
  font-size: 13px;
}

a,
button,
.option,
[type='number'] {
  box-sizing: border-box;
  width: 100%;
  padding: 12px 10px;
  border: 0;
  border-radius: 12px;
  color: inherit;
  background: var(--surface-variant);
  font: inherit;
  font-weight: 600;
}

a,
button,
.option {
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

a,
button:active,
.option:has(:checked) {
  color: var(--on-primary);
  background: var(--primary);
}

.option {
  position: relative;
  padding-inline: 0;

  &:has(:focus-visible) {
    outline: auto;
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    opacity: 0;
    cursor: inherit;
  }
}

.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  font-weight: 600;
  cursor: pointer;

  input {
    width: 48px;
    height: 28px;
    margin: 0;
    border-radius: 14px;
    background: radial-gradient(circle, var(--surface) 10px, transparent 11px) left / 28px no-repeat gray;
    appearance: none;
    cursor: inherit;
    transition: background 0.15s;
  }

  input:checked {
    background-color: #f5b301;
    background-position: right;
  }
}
