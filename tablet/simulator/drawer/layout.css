.demo {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
}

.demo-tablet {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
  overflow: clip;
  background: var(--color-page);
}

.drawer {
  --panel: color-mix(in srgb, var(--color-onDark) 7%, var(--color-night));
  --raised: color-mix(in srgb, var(--color-onDark) 16%, var(--color-night));
  --quiet: color-mix(in srgb, var(--color-onDark) 76%, var(--color-night));
  display: flex;
  flex-direction: column;
  background: var(--color-night);
  color: var(--color-onDark);
  color-scheme: dark;
  font:
    15px/20px var(--font-semiBold),
    sans-serif;
}

.drawer,
.drawer * {
  box-sizing: border-box;
}

.drawer-toggle {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 12px 20px;
  font:
    18px/20px var(--font-bold),
    sans-serif;
}

.drawer-chevron {
  display: flex;
}

.drawer-body:not([hidden]) {
  display: grid;
  gap: 8px;
  padding: 0 8px 8px;
  min-height: 0;
  overflow: auto;
  scrollbar-width: thin;
}

.drawer-section {
  padding: 12px;
  border-radius: var(--radius-card);
  background: var(--panel);
}

.drawer-section p {
  margin: 0 0 10px;
}

.drawer-section p,
.drawer small {
  color: var(--quiet);
  font:
    13px/17px var(--font-medium),
    sans-serif;
}

@media (orientation: landscape) {
  .drawer-body:not([hidden]) {
    grid-template-columns: 100%;
    width: 304px;
  }

  .drawer[data-open='false'] .drawer-toggle {
    flex: 1;
    flex-direction: row-reverse;
    justify-content: flex-end;
    padding: 12px;
    writing-mode: vertical-rl;
  }

  .drawer[data-open='false'] .drawer-chevron {
    rotate: 180deg;
  }
}

@media (orientation: portrait) {
  .demo {
    flex-direction: column;
  }

  .drawer {
    max-height: 45%;
  }

  .drawer-body:not([hidden]) {
    grid-template-columns: repeat(auto-fit, minmax(288px, 1fr));
    height: 364px;
  }

  .drawer-chevron {
    rotate: 90deg;
  }

  .drawer[data-open='false'] .drawer-chevron {
    rotate: -90deg;
  }
}
