<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Chairday inbox</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="inbox.css" />
    <script type="module" src="inbox.js"></script>
  </head>
  <body>
    <header>
      <h1>Inbox</h1>
      <p>Everything that Chairday sends from this machine arrives here, and goes no further.</p>
      <form id="filter" aria-label="Channel">
        <label><input type="radio" name="channel" value="" checked />All</label>
        <label><input type="radio" name="channel" value="email" />E-mail</label>
        <label><input type="radio" name="channel" value="sms" />SMS</label>
        <label><input type="radio" name="channel" value="push" />Push</label>
      </form>
    </header>
    <main>
      <p id="offline" role="alert" hidden>The inbox is not running. Start it with <code>npm run dev</code>.</p>
      <p id="empty" hidden>No messages yet. Ask for a sign-in code or book an appointment in the app.</p>
      <div id="messages" aria-live="polite"></div>
    </main>
    <template id="message-template">
      <article>
        <div class="meta"><span class="channel"></span><span class="to"></span><time></time></div>
        <h2 dir="auto"></h2>
        <button class="code" type="button"><strong></strong><span>Copy code</span></button>
        <p class="text" dir="auto"></p>
        <p class="attachments"></p>
        <details>
          <summary>Show as HTML</summary>
          <iframe sandbox="" title="E-mail as HTML"></iframe>
        </details>
      </article>
    </template>
  </body>
</html>
