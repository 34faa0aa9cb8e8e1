.bar,
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.bar h1 {
  font-size: 1.15rem;
}
.grow {
  flex: 1;
}
.card {
  padding-inline: 16px;
  border-radius: 16px;
  background: var(--surface);
}
.card > * + *,
.card ul > li {
  border-top: 1px solid var(--divider);
}
.row {
  min-height: 56px;
  padding-block: 11px;
}
.padded {
  padding-block: 16px;
}
.price {
  flex: none;
  color: var(--accent);
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}
.circle {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--muted);
}
.row .circle {
  width: 36px;
  height: 36px;
}
.row a.circle {
  width: 44px;
  height: 44px;
  margin-inline-end: -10px;
  background: none;
  color: var(--secondary);
}
.accent {
  background: var(--accent-muted);
  color: var(--accent);
}
.warning {
  background: var(--warning-muted);
  color: var(--warning);
}
.danger {
  background: var(--danger-muted);
  color: var(--danger);
}
.notice {
  padding: 12px 16px;
  border-radius: 14px;
  font-weight: 600;
}
.pill {
  flex: none;
  padding: 7px 14px;
  border-radius: 99px;
  font-size: 0.875rem;
  font-weight: 600;
}
.button {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 54px;
  padding: 8px 20px;
  border: 0;
  border-radius: 99px;
  background: var(--muted);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-align: center;
  cursor: pointer;
}
.button.danger {
  color: var(--danger);
}
.button.primary,
.chip[aria-current],
.day[aria-current],
.tile:has(:checked) {
  border-color: var(--text);
  background: var(--text);
  color: var(--background);
}
.scroller {
  display: flex;
  gap: 8px;
  margin: -4px -20px;
  padding: 4px 20px;
  overflow-x: auto;
  scrollbar-width: none;
}
.scroller > *,
.chip {
  flex: none;
}
.chip,
.tile {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 44px;
  padding-inline: 16px;
  border: 1px solid var(--divider);
  border-radius: 99px;
  background: var(--surface);
  font-size: 0.94rem;
}
.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(78px, 1fr));
  gap: 8px;
}
.tiles.wide {
  grid-template-columns: 1fr 1fr;
}
.tile {
  position: relative;
  flex-direction: column;
  gap: 0;
  padding: 6px 2px;
  border-radius: 14px;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  text-align: center;
}
.tile small {
  color: inherit;
}
.tile input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: 14px;
  appearance: none;
}
.days {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  gap: 2px;
}
.day {
  padding-block: 8px;
  border-radius: 14px;
  font-size: 1.125rem;
  text-align: center;
  overflow-wrap: normal;
}
.day small {
  color: inherit;
  font-size: 0.75rem;
}
span.day {
  color: var(--secondary);
  text-decoration: line-through;
}
summary {
  color: var(--accent);
  font-weight: 600;
  list-style: none;
  cursor: pointer;
}
summary::-webkit-details-marker {
  display: none;
}
.field {
  display: grid;
  gap: 4px;
  margin-block: 6px;
}
.field input {
  min-height: 44px;
  padding: 0;
  border: 0;
  border-bottom: 1px solid var(--border);
  border-radius: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 1.06rem;
}
.field input:focus {
  border-color: var(--accent);
  outline: 0;
  box-shadow: 0 1px 0 var(--accent);
}
.field input[aria-invalid='true'] {
  border-color: var(--danger);
}
.field input[aria-invalid='true'] + small {
  color: var(--danger);
}
:lang(ar) .field input {
  text-align: right;
}
.outcome {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding-block: 24px 4px;
  text-align: center;
}
.outcome .circle {
  width: 72px;
  height: 72px;
  margin-bottom: 8px;
}
.centered {
  text-align: center;
}
fieldset + section {
  margin-top: 10px;
}
legend.row {
  min-height: 0;
  padding-block: 0 10px;
}
