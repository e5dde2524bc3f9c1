<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Gym Station</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="phone/style.css" />
    <script type="application/json" id="shared">
      "SHARED"
    </script>
    <script type="module" src="phone/main.js"></script>
  </head>
  <body>
    <header class="wordmark"><span>Gym</span> Station</header>
    <main>
      <div aria-live="polite">
        <p id="news"></p>
        <p id="gym"></p>
        <h1 id="title"></h1>
        <p id="detail"></p>
      </div>
      <noscript><p>This page needs JavaScript.</p></noscript>
      <form method="post" hidden>
        <div id="fields"></div>
        <p id="problem" role="alert"></p>
        <button id="action"></button>
      </form>
      <nav id="links"></nav>
    </main>

    <template id="field">
      <div class="field">
        <label><span></span><input spellcheck="false" required /></label>
        <button type="button" class="eye" hidden>
          <svg viewBox="0 0 24 24" aria-hidden="true">
            <path d="M2 12q4-7 10-7t10 7q-4 7-10 7T2 12Z" />
            <circle cx="12" cy="12" r="3" />
            <path class="stroke" d="M4 4l16 16" />
          </svg>
        </button>
        <small></small>
      </div>
    </template>
    <template id="tick">
      <label class="tick"><input type="checkbox" /><span></span></label>
    </template>
  </body>
</html>
