<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Windrow preview</title>
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <iframe title="Windrow on a phone" src="/phone.html"></iframe>
    <form>
      <header>
        <h1>Windrow preview</h1>
        <p>Network, GPS and text size are simulated. The terminal shows the dev logins.</p>
      </header>
      <fieldset>
        <legend>Network</legend>
        <label class="switch">Airplane mode <input type="checkbox" role="switch" name="isAirplaneMode" /></label>
      </fieldset>
      <fieldset>
        <legend>Location permission</legend>
        <div class="row">
          <label class="option"><input type="radio" name="locationPermission" value="granted" />Allowed</label>
          <label class="option"><input type="radio" name="locationPermission" value="undetermined" />Not asked</label>
          <label class="option"><input type="radio" name="locationPermission" value="denied" />Denied</label>
        </div>
      </fieldset>
      <fieldset>
        <legend>Position</legend>
        <label class="switch"
          >Location service <input type="checkbox" role="switch" name="isLocationServiceEnabled"
        /></label>
        <label class="switch">GPS signal <input type="checkbox" role="switch" name="hasGpsSignal" /></label>
        <div class="row">
          <label>Latitude <input type="number" name="lat" min="-90" max="90" step="any" required /></label>
          <label>Longitude <input type="number" name="lng" min="-180" max="180" step="any" required /></label>
        </div>
        <div class="row">
          <button type="button" aria-label="Walk west" data-axis="lng" data-sign="-1">←</button>
          <button type="button" aria-label="Walk north" data-axis="lat" data-sign="1">↑</button>
          <button type="button" aria-label="Walk south" data-axis="lat" data-sign="-1">↓</button>
          <button type="button" aria-label="Walk east" data-axis="lng" data-sign="1">→</button>
        </div>
      </fieldset>
      <fieldset>
        <legend>Text size</legend>
        <div class="row">
          <label class="option"><input type="radio" name="fontScale" value="1" />100 %</label>
          <label class="option"><input type="radio" name="fontScale" value="1.5" />150 %</label>
          <label class="option"><input type="radio" name="fontScale" value="2" />200 %</label>
        </div>
      </fieldset>
      <a href="/office.html" target="_blank">Open the office client</a>
    </form>
    <script src="/dev/previewControls.bundle?platform=web"></script>
  </body>
</html>
