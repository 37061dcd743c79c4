function connectControls(form, { speech, messenger, location, clipboard }) {
  const controls = form.elements;

  function applyControls() {
    speech.heardText = controls.heardText.value.trim();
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
export function showWorkbench() {
  const root = document.getElementById('root');
  root.append(document.getElementById('workbench').content);

  window.addEventListener('servicescreated', ({ detail: services }) => {
    window.fakeServices = services;
    connectControls(root.querySelector('form'), services);
  });
  // In the frame's narrow window, the same URL shows the app alone.
  root.querySelector('iframe').src =
    `${window.location.pathname}?frame&${window.location.search.slice(1)}`;
}
