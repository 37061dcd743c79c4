const SAMPLE_DATA = {
  phrases: [
    { title: 'Order ready', body: 'Hi **, your order ** is ready' },
    { title: 'Running late', body: 'Sorry, I will be about ** minutes late' },
    { title: 'Home safe', body: 'I just got home. Talk tomorrow!' },
  ],
  rules: [
    { spoken: 'banana', replacement: 'meeting at 5' },
    { spoken: 'my address', replacement: '14 Harbour Road, flat 2' },
    {
      spoken: 'thumbs up',
      replacement: '👍',
      wholeWord: false,
      enabled: false,
    },
  ],
  keys: [
    { label: 'Family', passphrase: 'correct horse' },
    { label: 'Shop', passphrase: 'battery staple' },
  ],
  settings: { locationEnabled: true, recentLocales: ['pt-BR'] },
};

function createLargeData() {
  return {
    ...SAMPLE_DATA,
    phrases: Array.from({ length: 2000 }, (_, index) => {
      const { title, body } =
        SAMPLE_DATA.phrases[index % SAMPLE_DATA.phrases.length];
      return { title: `${title} ${index + 1}`, body };
    }),
    rules: Array.from({ length: 500 }, (_, index) => ({
      spoken: `item ${index + 1}`,
      replacement: `SKU-${1001 + index}`,
    })),
  };
}

export const DATASETS = {
  sample: () => SAMPLE_DATA,
  empty: () => ({}),
  large: createLargeData,
};
