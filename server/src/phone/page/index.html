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

    <template id="login">
      <label>
        <span data-text="phone.field.login"></span>
        <input
          name="id"
          autocomplete="username"
          autocapitalize="none"
          spellcheck="false"
          required
        />
      </label>
    </template>
    <template id="password">
      <label>
        <span data-text="phone.field.password"></span>
        <input name="password" type="password" autocomplete="current-password" required />
      </label>
    </template>
    <template id="newLogin">
      <label>
        <span data-text="phone.field.newLogin"></span>
        <input
          name="loginId"
          autocomplete="username"
          autocapitalize="none"
          spellcheck="false"
          required
        />
      </label>
    </template>
    <template id="newPassword">
      <label>
        <span data-text="phone.field.newPassword"></span>
        <input
          name="password"
          type="password"
          autocomplete="new-password"
          aria-describedby="rule"
          required
        />
      </label>
      <small id="rule" data-text="phone.field.passwordRule"></small>
    </template>
    <template id="joinCode">
      <label>
        <span data-text="phone.field.joinCode"></span>
        <input
          name="code"
          class="code"
          autocomplete="off"
          autocapitalize="characters"
          spellcheck="false"
          required
        />
      </label>
    </template>
    <template id="resetCode">
      <label>
        <span data-text="phone.field.resetCode"></span>
        <input
          name="code"
          class="code"
          autocomplete="off"
          autocapitalize="characters"
          spellcheck="false"
          required
        />
      </label>
    </template>
    <template id="stay">
      <label class="tick">
        <input name="stay" type="checkbox" />
        <span data-text="phone.field.stay"></span>
      </label>
    </template>
  </body>
</html>
