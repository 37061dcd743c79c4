export async function pasteAndDecrypt(app, text) {
  await app.configureFake('clipboard', { text });
  await app.openTab('decrypt.title');
  await app.tapButton('decrypt.paste');
  await app.tapButton('decrypt.action');
}
