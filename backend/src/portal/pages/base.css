:root {
  color-scheme: light dark;
  --background: #f7f6f2;
  --surface: #fff;
  --muted: #f0ede7;
  --text: #0b0e14;
  --secondary: #59636f;
  --divider: #e6e8ec;
  --border: #868d98;
  --accent: #0a5c51;
  --accent-muted: #ddefeb;
  --warning: #8f4e0e;
  --warning-muted: #faebd3;
  --danger: #b3261e;
  --danger-muted: #f8e3e0;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b0e14;
    --surface: #161a22;
    --muted: #212733;
    --text: #f3f2ee;
    --secondary: #a4acb8;
    --divider: #2a313d;
    --border: #707987;
    --accent: #4cc7b4;
    --accent-muted: #12332f;
    --warning: #f0b667;
    --warning-muted: #3a2a12;
    --danger: #f2938b;
    --danger-muted: #3d1b19;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.4 Outfit,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
:lang(ar) body {
  font-family: Tajawal, system-ui, sans-serif;
}
main {
  display: grid;
  gap: 20px;
  max-width: 560px;
  margin-inline: auto;
  padding: 20px 20px 40px;
}
section,
form,
.stack {
  display: grid;
  gap: 10px;
}
h1 {
  font-size: 1.5rem;
  font-weight: 600;
  line-height: 1.25;
}
h2,
legend,
.label {
  color: var(--secondary);
  font-size: 0.72rem;
  font-weight: 600;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}
:lang(ar) :is(h2, legend, .label) {
  font-size: 0.85rem;
  letter-spacing: 0;
}
h3,
small,
.secondary {
  color: var(--secondary);
  font-size: 0.875rem;
  font-weight: 400;
}
b {
  font-weight: 600;
}
b,
small {
  display: block;
}
a {
  color: inherit;
  text-decoration: none;
}
ul,
fieldset,
legend {
  padding: 0;
  border: 0;
  list-style: none;
}
svg {
  flex: none;
}
:lang(ar) .directional {
  transform: scaleX(-1);
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
:is(a, button, summary):active {
  opacity: 0.7;
}
