<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sayso preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <main id="root"></main>
    <template id="control-panel">
      <div class="control-panel">
        <iframe title="Sayso"></iframe>
        <form>
          <h1>Sayso preview</h1>
          <p>
            The phone app, with stand-ins for the microphone, WhatsApp, location
            and storage. Reloading resets the data.
          </p>
          <label
            >Text to be heard
            <textarea
              name="transcript"
              rows="3"
              dir="auto"
              placeholder="A sample sentence"
            ></textarea>
          </label>
          <label
            >Speech error
            <select name="speechError">
              <option value="">none</option>
              <option>no-speech</option>
              <option>language-unavailable</option>
              <option>permission-denied</option>
              <option>recognition-failed</option>
            </select>
          </label>
          <label
            >Location result
            <select name="locationResult">
              <option>fix</option>
              <option>pending</option>
              <option>denied</option>
              <option>timeout</option>
              <option>unavailable</option>
            </select>
          </label>
          <label class="inline"
            ><input name="isInstalled" type="checkbox" checked /> WhatsApp is
            installed</label
          >
          <label
            >Last handoff
            <textarea
              name="lastHandoff"
              rows="6"
              dir="auto"
              readonly
              placeholder="Nothing yet"
            ></textarea>
          </label>
        </form>
      </div>
    </template>
    <script type="module" src="./index.js"></script>
  </body>
</html>
