export async function openSetting(app, titleKey) {
  await app.openTab('settings.title');
  await app.tapRow(titleKey);
}
