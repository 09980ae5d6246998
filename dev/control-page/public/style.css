:root {
  color-scheme: light dark;
  --card: light-dark(#ffffff, #1c1c1c);
  --hairline: light-dark(#e3e3e3, #303030);
  --secondary: light-dark(#5f5f5f, #ababab);
  color: light-dark(#141414, #f4f4f4);
  background: light-dark(#fafafa, #111111);
  accent-color: currentColor;
  font:
    15px/1.4 system-ui,
    sans-serif;
}

body {
  max-width: 1440px;
  margin: 0 auto;
  padding: 16px 24px;
}
header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
}
main {
  display: flex;
  flex-wrap: wrap;
  gap: 0 32px;
}
#hubs {
  flex: 2 1 800px;
}
main > section {
  flex: 1 1 320px;
}
h1 {
  margin: 0;
  font-size: 28px;
}
h2 {
  margin: 24px 0 0;
  font-size: 18px;
}
a {
  color: inherit;
}
#error {
  color: light-dark(#c22a1d, #ff8a7d);
}
#error:empty {
  display: none;
}

.caption {
  margin: 0;
  color: var(--secondary);
  font-size: 13px;
  font-variant-numeric: tabular-nums;
}
.card {
  margin-top: 12px;
  border: 1px solid var(--hairline);
  border-radius: 12px;
  background: var(--card);
}
.card > * {
  padding: 12px 16px;
}
.card > * + * {
  border-top: 1px solid var(--hairline);
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
}
.row > div {
  flex: 1 1 200px;
}
.mail-text {
  margin: 8px 0 0;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

label {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  font-size: 13px;
}
button,
select,
input[type='number'] {
  padding: 6px 10px;
  border: 1px solid var(--hairline);
  border-radius: 8px;
  background: light-dark(#f0f0f0, #2a2a2a);
  font: inherit;
}
input[type='number'] {
  width: 60px;
}
