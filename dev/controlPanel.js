function connectControls(form, { speech, messenger, location, clipboard }) {
  const controls = form.elements;

  function applyControls() {
    speech.transcript = controls.transcript.value.trim();
    speech.errorCode = controls.speechError.value;
    location.result = controls.locationResult.value;
    messenger.setInstalled(controls.isInstalled.checked);
  }
  applyControls();
  form.oninput = applyControls;

  const { send } = messenger;
  messenger.send = async text => {
    await send(text);
    controls.lastHandoff.value = text;
    // As if the recipient had copied it, so that Paste works on Decrypt.
    clipboard.setText(text);
  };
}

/** Shows the app in a phone-sized frame beside the controls of its fakes. */
export function showControlPanel() {
  const root = document.getElementById('root');
  root.append(document.getElementById('control-panel').content);

  window.addEventListener('servicescreated', ({ detail: services }) => {
    window.fakeServices = services;
    connectControls(root.querySelector('form'), services);
  });
  // The narrow frame shows the app alone. `frame` only makes the URL differ,
  // because browsers refuse to nest a page in itself.
  root.querySelector('iframe').src =
    `${window.location.pathname}?frame&${window.location.search.slice(1)}`;
}
