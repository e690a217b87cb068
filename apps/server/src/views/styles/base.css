@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('/assets/inter-latin-ext-wght-normal.woff2') format('woff2');
  unicode-range: U+100-2FF, U+1E00-1EFF;
}
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('/assets/inter-latin-wght-normal.woff2') format('woff2');
  unicode-range: U+0-FF, U+131, U+152-153, U+2000-206F, U+20AC;
}

:root {
  --background: #ebf0ee;
  --header: #f2f6f4;
  --surface: #ffffff;
  --surface-inset: #f6f8f7;
  --border: #bac9c2;
  --border-input: #788e84;
  --foreground: #192922;
  --foreground-secondary: #465a50;
  --primary: #12634d;
  --primary-tint: #deeee6;
  --error: #b8232e;
  --background-stripe: #e1ebe6;
  --pitch: #12634d;
  --pitch-stripe: #176a54;
  --pitch-accent: #b4ecd7;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #121619;
    --header: #151b1e;
    --surface: #1b2226;
    --surface-inset: #171d20;
    --border: #303a3f;
    --border-input: #66767c;
    --foreground: #e9eeec;
    --foreground-secondary: #a9b7b4;
    --primary: #63c6a4;
    --primary-tint: #20342e;
    --error: #f87171;
    --background-stripe: #151e1f;
    --pitch: #0e4536;
    --pitch-stripe: #114d3d;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  --content-width: 42rem;
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--foreground);
  font-family: Inter, system-ui, sans-serif;
  font-size: 0.9375rem;
  line-height: 1.5;
  overflow-wrap: anywhere;
}
body > * {
  width: 100%;
  max-width: var(--content-width);
  margin: 0 auto;
  padding: 16px;
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  padding-top: 0;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.25;
}
h2 {
  font-size: 1rem;
  font-weight: 600;
}
ul {
  padding-left: 20px;
}
a {
  color: var(--primary);
}
a:active,
button:active {
  opacity: 0.7;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}

.page-header,
.brand {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.45em;
}
.brand {
  font-size: 1.375rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}
.brand-mark svg {
  display: block;
  width: 1.2em;
  height: 1.2em;
  color: var(--primary);
}
.page-footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding-top: 0;
}
.page-footer a {
  padding: 13px 8px;
  color: var(--foreground-secondary);
  font-size: 0.75rem;
}

.pitch-backdrop {
  --content-width: 27rem;
  background: repeating-linear-gradient(
    var(--background) 0 76px,
    var(--background-stripe) 76px 152px
  );
}
.pitch-backdrop .page-header {
  flex-direction: column-reverse;
  gap: 16px;
}
.pitch-backdrop .page-header .segments {
  align-self: flex-end;
}
.pitch-backdrop .brand {
  min-height: 76px;
  font-size: 2.375rem;
}

.card,
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  background: var(--surface);
}
.secondary {
  color: var(--foreground-secondary);
}
.striped-header {
  background: var(--pitch)
    repeating-linear-gradient(90deg, var(--pitch) 0 12.5%, var(--pitch-stripe) 12.5% 25%);
  color: white;
}
