<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <title>Alder &amp; Oak · Furniture made to order</title>
    <link rel="icon" href="/dev/shop/assets/armchair.svg" />
    <link rel="stylesheet" href="/dev/shop/assets/shop.css" />
  </head>
  <body>
    <header>
      <span class="wordmark">Alder &amp; Oak</span>
      <nav><a href="#collection">Collection</a> <a href="#workshop">Workshop</a></nav>
    </header>
    <main>
      <section class="hero">
        <div>
          <p class="overline">Made in Bristol since 1998</p>
          <h1>Furniture for the next hundred years.</h1>
          <p>Tables, chairs and cabinets in solid oak, ash and walnut, made to your measurements.</p>
          <a class="button" href="#collection">See the collection</a>
        </div>
        <img src="/dev/shop/assets/dining-room.svg" alt="An oak dining table with two chairs under a pendant lamp" />
      </section>
      <section id="collection">
        <h2>The collection</h2>
        <div class="columns">
          <article>
            <img src="/dev/shop/assets/armchair.svg" alt="" />
            <h3>Marlow armchair</h3>
            <p>Oak and moss wool · £890</p>
          </article>
          <article>
            <img src="/dev/shop/assets/sideboard.svg" alt="" />
            <h3>Clifton sideboard</h3>
            <p>Oiled walnut · £1,680</p>
          </article>
          <article>
            <img src="/dev/shop/assets/desk.svg" alt="" />
            <h3>Fenwick desk</h3>
            <p>Natural oak · £1,040</p>
          </article>
        </div>
      </section>
      <section id="workshop">
        <h2>From our workshop</h2>
        <div class="columns">
          <article>
            <h3>Made to measure</h3>
            <p>Any piece, to the centimetre, in about six weeks.</p>
          </article>
          <article>
            <h3>Delivered by us</h3>
            <p>We carry it in, assemble it and take the packaging away.</p>
          </article>
          <article>
            <h3>Guaranteed for 25 years</h3>
            <p>If a joint ever loosens, we come and mend it.</p>
          </article>
        </div>
      </section>
    </main>
    <footer>Alder &amp; Oak is a sample shop. What you write in the chat arrives in the Kontor inbox.</footer>
    <script src="/widget.js" data-widget-key="{{widgetKey}}" async></script>
  </body>
</html>
