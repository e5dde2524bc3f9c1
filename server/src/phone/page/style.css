:root {
  --page: #f7f7f7;
  --card: #fff;
  --field: #f8f8f8;
  --outline: #858c9b;
  --ink: #263148;
  --muted: #596275;
  --coral: #ff5757;
  --coral-lettering: #f54b4b;
  --danger: #c22e2e;
  --success: #176b2c;
  --success-ground: #e5f6e9;
  --link: #0b5cb8;
  --radius: 12px;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 28rem;
  margin: auto;
  padding: 2rem 1rem;
  background: var(--page);
  color: var(--ink);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

.wordmark {
  font-size: 1.75rem;
  font-weight: 800;
  text-align: center;
}

.wordmark span {
  color: var(--coral-lettering);
}

.wordmark::after {
  display: block;
  width: 3rem;
  height: 4px;
  margin: 0.25rem auto 1.75rem;
  border-radius: 2px;
  background: var(--coral);
  content: '';
}

main {
  padding: 1.5rem;
  border-radius: var(--radius);
  background: var(--card);
  box-shadow: 0 2px 12px #26314814;
}

h1 {
  margin-block: 0.25rem;
  font-size: 1.5rem;
  line-height: 1.2;
  text-wrap: balance;
}

h1.done {
  color: var(--success);
}

#news:not(:empty) {
  padding: 0.75rem 1rem;
  border-radius: var(--radius);
  margin-bottom: 1rem;
  background: var(--success-ground);
  color: var(--success);
}

#gym,
#detail {
  color: var(--muted);
}

#gym,
label {
  font-weight: 600;
}

label {
  display: block;
  margin-top: 1rem;
}

input,
button {
  width: 100%;
  min-height: 3.25rem;
  padding: 0 1rem;
  border-radius: var(--radius);
  font: inherit;
}

input {
  border: 1px solid var(--outline);
  background: var(--field);
  color: inherit;
}

label > input {
  margin-top: 0.375rem;
  font-weight: 400;
}

input[aria-invalid='true'] {
  border-color: var(--danger);
}

small:not(:empty) {
  margin-top: 0.25rem;
  color: var(--muted);
  font-size: 0.875rem;
}

.code {
  font-family: ui-monospace, monospace;
  text-transform: uppercase;
}

.tick {
  display: flex;
  min-height: 2.75rem;
  align-items: center;
  margin-block: 0.75rem 0;
  font-weight: 400;
  gap: 0.75rem;
}

.tick input {
  width: 1.5rem;
  min-height: 1.5rem;
  flex: none;
  margin: 0;
  accent-color: var(--ink);
}

#problem:not(:empty) {
  margin-top: 0.375rem;
  color: var(--danger);
}

/* White on coral has enough contrast only as large bold text. */
button {
  border: 0;
  background: var(--coral);
  color: var(--card);
  font-size: 1.2rem;
  font-weight: 700;
}

#action {
  margin-top: 1rem;
}

.field {
  display: grid;
}

.field label,
.eye {
  grid-area: 1 / 1;
}

.field input[name='password'] {
  padding-right: 3.25rem;
}

.eye {
  width: 3.25rem;
  padding: 0.875rem;
  background: none;
  color: var(--link);
  place-self: end;
}

.eye svg {
  display: block;
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-width: 1.75;
}

.eye:not(.shown) .stroke {
  display: none;
}

nav button {
  min-height: 2.75rem;
  margin-top: 0.5rem;
  background: none;
  color: var(--link);
  font-size: 1rem;
  font-weight: 600;
}

button:active,
button:disabled {
  opacity: 0.7;
}

:focus-visible {
  outline: 2px solid var(--ink);
  outline-offset: 2px;
}
