<link rel="stylesheet" href="/dev/email/assets/panel.css" />
<script type="module" src="/dev/email/assets/panel.js"></script>

<h1>Write as an email customer</h1>
<p class="muted">Each mail reaches the real inbound code as MIME. Answers come back over SMTP to a local server.</p>

<div class="columns">
  <form id="composer" class="card">
    <h2 id="composer-title">New email</h2>
    <label class="field">Name <input name="customerName" value="Nora Ellis" /></label>
    <label class="field">Your address <input name="address" type="email" value="nora@ellis.example" required /></label>
    <label class="field">Cc <input name="cc" type="email" multiple /></label>
    <label class="field">Subject <input name="subject" /></label>
    <label class="field">Message <textarea name="text" rows="7" required></textarea></label>
    <label class="field">Attachments <input name="files" type="file" multiple /></label>
    <label><input name="isAutomatic" type="checkbox" /> Send as an automatic reply</label>
    <p id="error" role="alert" hidden>Not sent. Check that the server is running and the channel is connected.</p>
    <button class="button">Send</button>
  </form>

  <section class="card">
    <h2>Your mailbox</h2>
    <div id="mailbox" role="log" aria-label="Your mailbox"></div>
  </section>
</div>

<template id="email-template">
  <article class="email">
    <strong></strong>
    <p class="muted"></p>
    <p class="text"></p>
    <button class="button secondary">Reply</button>
  </article>
</template>
