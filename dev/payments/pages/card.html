<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Card details</title>
    <link rel="stylesheet" href="page.css" />
    <script type="module" src="page.js"></script>
  </head>
  <body>
    <main>
      <header>
        <h1>Card details</h1>
        <p class="mode">Test mode</p>
      </header>
      <p>Your number goes to the payment provider only. Beehive Seats never sees it.</p>
      <form data-kind="card" novalidate>
        <div class="field">
          <label for="number">Card number</label>
          <input
            id="number"
            required
            inputmode="numeric"
            autocomplete="off"
            placeholder="16 digits"
            pattern="\D*(\d\D*){16}"
            data-error="Enter the 16 digits on your card."
            aria-describedby="number-error"
          />
          <p id="number-error" class="error" role="alert"></p>
        </div>
        <div class="field half">
          <label for="expiry">Expires</label>
          <input
            id="expiry"
            required
            inputmode="numeric"
            autocomplete="off"
            placeholder="MM / YY"
            pattern="\s*(0?[1-9]|1[0-2])\D*(20)?\d\d\s*"
            data-sample="12 / 40"
            data-error="Enter the month and year."
            aria-describedby="expiry-error"
          />
          <p id="expiry-error" class="error" role="alert"></p>
        </div>
        <div class="field half">
          <label for="code">Security code</label>
          <input
            id="code"
            required
            inputmode="numeric"
            autocomplete="off"
            placeholder="CVC"
            pattern="\s*\d{3,4}\s*"
            data-sample="123"
            data-error="Enter its 3 or 4 digits."
            aria-describedby="code-error"
          />
          <p id="code-error" class="error" role="alert"></p>
        </div>
        <p id="form-error" class="error" role="alert"></p>
        <button class="submit" disabled>Use this card</button>
      </form>
      <section>
        <h2>Test cards</h2>
        <p>No real money moves. Tap one to fill the form.</p>
        <div id="samples"></div>
      </section>
    </main>
  </body>
</html>
