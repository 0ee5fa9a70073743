/** The app's look. The colours have the names and values of those in its theme.ts. */
export const STYLESHEET = `
:root {
  --primary: #1B7D2C;
  --primaryTint: #E7F6EC;
  --primaryWash: #F3FBF5;
  --sand: #F6E7C8;
  --page: #F7F8FA;
  --card: #FFFFFF;
  --border: #E6E8EC;
  --text: #111827;
  --secondary: #5F6368;
  --star: #F5C518;
  --overPhoto: rgba(17, 24, 39, 0.72);
  color-scheme: only light;
  background: var(--page);
}

* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  display: flex; flex-direction: column; max-width: 640px; min-height: 100dvh; margin: auto;
  background: var(--card); color: var(--text); overflow-wrap: anywhere;
  font: 0.9375rem/1.6 "IBM Plex Sans Arabic", system-ui, sans-serif;
}
main { flex: 1; }
article { display: grid; gap: 16px; padding: 16px; }
section { display: grid; gap: 6px; }
h1 { font-size: 1.375rem; }
h2 { font-size: 1.0625rem; }
ul { list-style: none; }
a { color: var(--primary); text-decoration: none; }
a:active { opacity: 0.7; }
svg {
  flex: none; width: 20px; height: 20px; fill: none;
  stroke: var(--primary); stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round;
}

header { display: flex; justify-content: space-between; padding: 4px 16px; border-bottom: 1px solid var(--border); }
footer { display: flex; flex-wrap: wrap; justify-content: center; column-gap: 24px; font-size: 0.8125rem; }
header a, footer a { display: flex; align-items: center; min-height: 44px; }
header a { font-weight: 600; }
footer a { color: var(--secondary); text-decoration: underline; }
.brand { display: flex; align-items: center; gap: 6px; min-height: 44px; font-size: 1.25rem; font-weight: 700; }

.row { display: flex; align-items: center; gap: 8px; }
.spread { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; column-gap: 8px; }
.quiet { color: var(--secondary); }
.caption { color: var(--secondary); font-size: 0.8125rem; }
.icon-tile { display: grid; flex: none; place-items: center; width: 38px; height: 38px; border-radius: 12px; background: var(--primaryTint); }
.button {
  display: flex; align-items: center; justify-content: center; min-height: 52px; padding: 4px;
  border: 1px solid var(--primary); border-radius: 16px; background: var(--card); font-weight: 700;
}
.filled { background: var(--primary); color: var(--card); }
.filled svg { stroke: var(--card); }

.photos { display: flex; gap: 4px; overflow-x: auto; scroll-snap-type: x mandatory; }
.photos figure { position: relative; flex: 1 0 90%; scroll-snap-align: center; background: var(--sand); }
.photos img { display: block; width: 100%; aspect-ratio: 10 / 7; object-fit: cover; }
.photos figcaption { position: absolute; inset-inline-end: 12px; bottom: 12px; background: var(--overPhoto); color: var(--card); }
.tag, figcaption { padding: 0 8px; border-radius: 8px; font-size: 0.75rem; font-weight: 600; }
.tag, .chips li { background: var(--primaryTint); color: var(--primary); }

.facts { display: flex; flex-wrap: wrap; column-gap: 12px; }
.facts b { color: var(--text); }
.star { color: var(--star); }
.tiles, .chips { display: flex; flex-wrap: wrap; gap: 8px; }
.tiles p { flex-grow: 1; padding: 8px 10px; border-radius: 12px; background: var(--primaryWash); }
.wide { width: 100%; }
.price { color: var(--primary); font-size: 1.125rem; }
.place { border: 1px solid var(--border); border-radius: 16px; }
.place .row { padding: 8px 12px; }
.place .row + .row { border-top: 1px solid var(--border); }
.chips li { padding: 6px 13px; border-radius: 20px; font-size: 0.8125rem; font-weight: 600; }
.description { white-space: pre-line; }
.invitation { gap: 12px; padding: 16px; border-radius: 16px; background: var(--primaryWash); text-align: center; }

.contact {
  position: sticky; bottom: 0; display: flex; gap: 8px; padding: 12px 16px;
  border-block: 1px solid var(--border); background: var(--card);
}
.contact .button { flex: 1; flex-direction: column; font-size: 0.8125rem; font-weight: 600; }

.empty { justify-items: center; gap: 8px; padding: 64px 24px; text-align: center; }
.empty .icon-tile { width: 72px; height: 72px; }
.empty .button { margin-top: 16px; padding-inline: 32px; }
.empty svg { width: 36px; height: 36px; }
`;
