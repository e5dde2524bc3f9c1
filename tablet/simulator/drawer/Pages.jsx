import { useState } from 'react';

/** Shows one of `pages`, given by name, under a row of buttons that choose between them. */
export function Pages({ pages, first }) {
  const [shown, setShown] = useState(first);
  return (
    <section className="drawer-section" aria-label={shown}>
      <div className="page-choices">
        {Object.keys(pages).map((name) => (
          <button key={name} aria-pressed={name === shown} onClick={() => setShown(name)}>
            {name}
          </button>
        ))}
      </div>
      {pages[shown]}
    </section>
  );
}
