export function createFakeMessengerLauncher() {
  let isInstalled = true;
  const sentTexts = [];

  return {
    sentTexts,
    setInstalled(value) {
      isInstalled = value;
    },

    isInstalled: async () => isInstalled,
    async send(text) {
      if (!isInstalled) {
        throw new Error('No installed app handles the whatsapp scheme.');
      }
      sentTexts.push(text);
    },
  };
}
