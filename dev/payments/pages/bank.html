<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Bank details</title>
    <link rel="stylesheet" href="page.css" />
    <script type="module" src="page.js"></script>
  </head>
  <body>
    <main>
      <header>
        <h1>Bank details</h1>
        <p class="mode">Test mode</p>
      </header>
      <p>Your numbers go to the payment provider only. Beehive Seats never sees them.</p>
      <form data-kind="bank" novalidate>
        <div class="field">
          <label for="routing">Routing number</label>
          <input
            id="routing"
            required
            inputmode="numeric"
            autocomplete="off"
            placeholder="9 digits"
            pattern="\D*(\d\D*){9}"
            data-sample="110000000"
            data-error="Enter the 9 digits at the bottom left of a check."
            aria-describedby="routing-error"
          />
          <p id="routing-error" class="error" role="alert"></p>
        </div>
        <div class="field">
          <label for="number">Account number</label>
          <input
            id="number"
            required
            inputmode="numeric"
            autocomplete="off"
            placeholder="4 to 17 digits"
            pattern="\D*(\d\D*){4,17}"
            data-error="Enter your checking account’s number."
            aria-describedby="number-error"
          />
          <p id="number-error" class="error" role="alert"></p>
        </div>
        <p id="form-error" class="error" role="alert"></p>
        <button class="submit" disabled>Use this account</button>
      </form>
      <section>
        <h2>Test accounts</h2>
        <p>No real money moves. Tap one to fill the form.</p>
        <div id="samples"></div>
      </section>
    </main>
  </body>
</html>
