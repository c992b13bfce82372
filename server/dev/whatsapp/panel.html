<link rel="stylesheet" href="/dev/whatsapp/assets/panel.css" />
<script type="module" src="/dev/whatsapp/assets/panel.js"></script>

<h1>Write as a WhatsApp customer</h1>
<p class="muted">Each message reaches the real webhook, signed. Answers come back through a fake of the Cloud API.</p>

<div class="columns">
  <section class="card">
    <h2>Who you are</h2>
    <label class="field">Name <input form="composer" name="customerName" value="Camila Souza" required /></label>
    <label class="field">
      Phone, with country code
      <input form="composer" name="phone" type="tel" value="+44 7700 900461" pattern="\+?[0-9 ]{8,20}" required />
    </label>
    <h2>Send something else</h2>
    <div id="samples" class="samples"></div>
    <label class="field">A photo, recording or document <input id="file" type="file" /></label>
  </section>

  <section class="card chat">
    <h2>Alder &amp; Oak <small>Business account</small></h2>
    <div id="thread" class="thread" role="log" aria-label="Messages"></div>
    <p id="error" role="alert" hidden>Not sent. Check that the server is running and the channel is connected.</p>
    <form id="composer" class="composer field">
      <input name="text" aria-label="Message" placeholder="Try *bold* or _italic_" autocomplete="off" required />
      <button class="button">Send</button>
    </form>
  </section>
</div>
