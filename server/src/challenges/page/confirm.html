<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Log in · Gym Station</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="confirm.css" />
    <script type="module" src="confirm.js"></script>
  </head>
  <body>
    <header class="wordmark"><span>Gym</span> Station</header>
    <main>
      <div aria-live="polite">
        <p id="gym"></p>
        <h1 id="title">Checking the code…</h1>
        <p id="detail"></p>
      </div>
      <noscript><p>This page needs JavaScript. You can log in on the tablet instead.</p></noscript>

      <form method="post" hidden>
        <label for="login">Login ID or email</label>
        <input
          id="login"
          name="login"
          autocomplete="username"
          autocapitalize="none"
          spellcheck="false"
          required
        />
        <label for="password">Password</label>
        <input
          id="password"
          name="password"
          type="password"
          autocomplete="current-password"
          aria-describedby="problem"
          required
        />
        <p id="problem" role="alert"></p>
        <button>Log in on this machine</button>
      </form>
    </main>
  </body>
</html>
