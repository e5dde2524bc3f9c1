:where(.drawer) :is(button, input) {
  margin: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
}

.drawer :is(button:enabled, .fault:is(label), .fault input) {
  cursor: pointer;
}

.drawer :focus-visible {
  outline: 2px solid var(--color-onDark);
  outline-offset: -2px;
}

.drawer-section button {
  display: flex;
  align-items: center;
  gap: 8px;
  width: 100%;
  padding: 6px 10px;
  border-radius: var(--radius-small);
  background: var(--raised);
}

.drawer-section button:where(:enabled):hover,
.drawer-section button[aria-pressed='true'] {
  background: var(--color-blueDeep);
}

.drawer-section button:disabled {
  background: none;
  color: var(--quiet);
}

.drawer em {
  display: block;
  padding: 4px 8px;
  border-radius: var(--radius-small);
  background: var(--color-coralTint);
  color: var(--color-coralDeep);
  font-size: 13px;
  font-style: normal;
  overflow-wrap: anywhere;
}

.page-choices {
  display: flex;
  margin: -4px 0 10px;
}

.drawer .page-choices button:enabled {
  justify-content: center;
  border-bottom: 2px solid var(--raised);
  border-radius: 0;
  background: none;
  color: var(--quiet);
}

.drawer .page-choices button:enabled[aria-pressed='true'] {
  border-color: var(--color-coral);
  color: var(--color-onDark);
}

.people {
  display: grid;
  gap: 4px;
  margin: 0;
  padding: 0;
  list-style: none;
}

.people span {
  flex: 1;
}

.people small {
  display: block;
}

.people code {
  color: var(--quiet);
  font-size: 12px;
}

.people em {
  margin-top: 4px;
}

.fault,
.facts div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 36px;
}

.fault [role='switch'] {
  appearance: none;
  width: 42px;
  height: 24px;
  border-radius: var(--radius-pill);
  background: radial-gradient(circle, var(--color-onDark) 8.5px, transparent 9.5px) left / 24px
    no-repeat var(--raised);
  transition: background 120ms;
}

.fault [role='switch']:checked {
  background-color: var(--color-green);
  background-position: right;
}

.segments {
  display: flex;
  border-radius: var(--radius-small);
  background: var(--raised);
}

.segments label {
  position: relative;
  padding: 5px 12px;
  border-radius: inherit;
  text-transform: capitalize;
}

.segments input {
  appearance: none;
  position: absolute;
  inset: 0;
  border-radius: inherit;
}

.segments label:has(:checked) {
  background: var(--color-blueDeep);
}

.facts {
  margin: 0;
}

.facts div {
  min-height: 26px;
}

.facts dt {
  color: var(--quiet);
}

.facts dd {
  margin: 0;
  user-select: all;
}
