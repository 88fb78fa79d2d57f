@font-face {
  font-family: Outfit;
  src: url('regular.ttf');
}

@font-face {
  font-family: Outfit;
  font-weight: bold;
  src: url('bold.ttf');
}

:root {
  color-scheme: light dark;
  --page: #fff;
  --card: #fff;
  --inset: #f5f7fa;
  --text: #111;
  --secondary: #5f6368;
  --border: #e5e7eb;
  --focus: #7a5f00;
  --warning: #9a5000;
  --danger: #b3261e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #000;
    --card: #161616;
    --inset: #222;
    --text: #fff;
    --secondary: #a0aab5;
    --border: #ffffff26;
    --focus: #fc0;
    --warning: #ffa733;
    --danger: #ff7b72;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    15px/1.4 Outfit,
    sans-serif;
}

main {
  overflow-wrap: break-word;
  max-width: 480px;
  margin: auto;
  padding: 16px 16px 24px;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  margin-bottom: 4px;
}

h1 {
  font-size: 22px;
}

p {
  color: var(--secondary);
  font-size: 14px;
}

h2,
label {
  color: var(--secondary);
  font-size: 12px;
  font-weight: bold;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

.mode {
  padding: 3px 10px;
  border: 1px solid color-mix(in srgb, currentColor 30%, transparent);
  border-radius: 20px;
  background: color-mix(in srgb, currentColor 10%, transparent);
  color: var(--warning);
  font-size: 12px;
  font-weight: bold;
}

form {
  display: flex;
  flex-wrap: wrap;
  gap: 16px 12px;
  margin: 20px 0 28px;
}

form > * {
  width: 100%;
}

/* Two short fields share a line only while both labels fit on it. */
.half {
  flex-grow: 1;
  width: 40%;
  min-width: min-content;
}

.half label {
  white-space: nowrap;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

input,
button {
  width: 100%;
  min-height: 50px;
  border: 0;
  color: inherit;
  font: inherit;
}

input {
  padding: 10px 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--inset);
  font-size: 16px;
}

input::placeholder {
  color: var(--secondary);
}

input[aria-invalid='true'] {
  --focus: var(--danger);
  border-color: var(--danger);
}

:focus-visible {
  outline: 2px solid var(--focus);
  outline-offset: -2px;
}

.error {
  color: var(--danger);
  font-size: 13px;
}

.error:empty,
section:has(#samples:empty) {
  display: none;
}

button {
  cursor: pointer;
  transition: transform 0.1s;
}

button:active {
  transform: scale(0.96);
}

.submit {
  padding: 10px 16px;
  border-radius: 16px;
  outline-offset: 2px;
  background: #fc0;
  color: #000;
  font-size: 17px;
  font-weight: bold;
}

.submit:disabled {
  opacity: 0.6;
}

#samples {
  margin-top: 8px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.sample {
  display: grid;
  padding: 8px 14px;
  background: none;
  text-align: left;
}

.sample + .sample {
  border-top: 1px solid var(--border);
}

.sample span {
  color: var(--secondary);
  font-size: 13px;
}
