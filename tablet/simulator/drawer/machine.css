.machine {
  display: grid;
  grid-template-columns: 98px 1fr;
  gap: 10px;
}

.machine-plan {
  display: flex;
  grid-column: 1 / -1;
  gap: 4px;
  white-space: nowrap;
}

.machine-sets {
  display: grid;
  gap: 4px;
}

.machine-sets button {
  padding-block: 3px;
}

.machine-numbers {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: repeat(3, 1fr);
  align-items: start;
  gap: 6px;
}

.stack-reading {
  margin-bottom: 6px;
  font:
    22px/24px var(--font-bold),
    sans-serif;
  font-variant-numeric: tabular-nums;
  text-align: center;
}

/* Two guide rods between a top beam and a base. */
.stack-frame {
  --rod: linear-gradient(var(--color-onDarkLine), var(--color-onDarkLine));
  position: relative;
  height: 212px;
  border-block: 5px solid var(--color-ocean);
  background:
    var(--rod) 26% / 3px 100% no-repeat,
    var(--rod) 74% / 3px 100% no-repeat;
}

.stack-load {
  position: absolute;
  inset: auto 4px 2px;
  display: grid;
  gap: 2px;
  cursor: grab;
  touch-action: none;
  user-select: none;
}

.stack-load:active {
  cursor: grabbing;
}

.stack-handle {
  padding: 4px;
  border-radius: var(--radius-small) var(--radius-small) 3px 3px;
  background: var(--color-coralDeep);
  text-align: center;
}

.stack-plate {
  height: 6px;
  border-radius: 2px;
  background: var(--quiet);
}

.number-field {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: baseline;
  padding: 5px 8px;
  border-radius: var(--radius-small);
  background: var(--color-night);
}

.number-field:focus-within {
  outline: 2px solid var(--color-onDark);
}

.number-field :is(span, em) {
  grid-column: 1 / -1;
}

.number-field span {
  color: var(--quiet);
  font-size: 13px;
}

.number-field input,
.number-field input:focus-visible {
  width: 100%;
  padding: 0;
  outline: 0;
  font-size: 18px;
}
