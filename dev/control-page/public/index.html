<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Simulator · Home Energy Control</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="style.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <header>
      <h1>Simulator</h1>
      <a id="app-link" target="_blank">Open the app</a>
    </header>
    <p id="error" role="alert"></p>
    <main>
      <div id="hubs"></div>
      <section aria-labelledby="mailbox-title">
        <h2 id="mailbox-title">Mailbox</h2>
        <p class="caption">Every mail that the server sends arrives here, newest first.</p>
        <div id="mails" class="card"></div>
      </section>
    </main>
  </body>
</html>
