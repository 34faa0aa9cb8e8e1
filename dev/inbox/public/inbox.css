@font-face {
  font-family: Outfit;
  font-weight: 400;
  src: url('/fonts/400Regular/Outfit_400Regular.ttf');
}
@font-face {
  font-family: Outfit;
  font-weight: 600;
  src: url('/fonts/600SemiBold/Outfit_600SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#f7f6f2, #0b0e14);
  --surface: light-dark(#ffffff, #161a22);
  --text-primary: light-dark(#0b0e14, #f3f2ee);
  --text-secondary: light-dark(#59636f, #a4acb8);
  --divider: light-dark(#e6e8ec, #2a313d);
  --accent: light-dark(#0a5c51, #4cc7b4);
  --accent-muted: light-dark(#ddefeb, #12332f);
}

body {
  max-width: 640px;
  margin: 0 auto;
  padding: 40px 20px;
  background: var(--background);
  color: var(--text-primary);
  font:
    15px/22px Outfit,
    system-ui,
    sans-serif;
}
h1 {
  margin: 0;
  font-size: 32px;
  font-weight: 600;
  line-height: 40px;
}
h2 {
  margin: 12px 0 0;
  font-size: 18px;
  font-weight: 600;
}
p {
  margin: 8px 0 0;
  color: var(--text-secondary);
}
a,
summary {
  color: var(--accent);
  cursor: pointer;
}
h2:empty,
p:empty {
  display: none;
}

form {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 20px 0;
}
label {
  padding: 10px 18px;
  border: 1px solid var(--divider);
  border-radius: 22px;
  background: var(--surface);
  cursor: pointer;
}
label:has(:checked) {
  background: var(--text-primary);
  color: var(--background);
}
label:has(:focus-visible) {
  outline: 2px solid var(--accent);
}
input {
  position: absolute;
  opacity: 0;
}

article,
main > p {
  margin-bottom: 12px;
  padding: 20px;
  border-radius: 16px;
  background: var(--surface);
  overflow-wrap: anywhere;
}
.meta {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--text-secondary);
  font-size: 13px;
}
.channel {
  flex: none;
  padding: 2px 10px;
  border-radius: 13px;
  background: var(--accent-muted);
  color: var(--accent);
  font-weight: 600;
}
time {
  flex: none;
  margin-inline-start: auto;
}
.text {
  color: var(--text-primary);
  white-space: pre-wrap;
}
.code {
  display: flex;
  align-items: center;
  gap: 20px;
  margin: 12px 0;
  padding: 12px 20px;
  border: 0;
  border-radius: 14px;
  background: var(--accent-muted);
  color: var(--accent);
  font: inherit;
  cursor: pointer;
}
.code strong {
  font-size: 28px;
  line-height: 32px;
  letter-spacing: 4px;
  user-select: all;
}
details {
  margin-top: 12px;
}
iframe {
  width: 100%;
  height: 420px;
  margin-top: 12px;
  border: 0;
  border-radius: 14px;
  background: #ffffff;
}
