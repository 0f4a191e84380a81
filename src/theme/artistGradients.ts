/** The colour pairs that the artist form offers. An editor can also type any other pair. */
export const ARTIST_GRADIENT_PRESETS = [
  { name: 'Violet', primaryColor: '#C9B3F7', secondaryColor: '#5B21B6' },
  { name: 'Orchid', primaryColor: '#D3C9FD', secondaryColor: '#C0398F' },
  { name: 'Peach', primaryColor: '#FFC9A8', secondaryColor: '#F0368F' },
  { name: 'Ruby', primaryColor: '#FD9BA8', secondaryColor: '#9F1239' },
  { name: 'Amber', primaryColor: '#FDD162', secondaryColor: '#B7400A' },
  { name: 'Lime', primaryColor: '#CFE884', secondaryColor: '#2F7D4F' },
  { name: 'Jade', primaryColor: '#A8E693', secondaryColor: '#0F766E' },
  { name: 'Sky', primaryColor: '#90E0F5', secondaryColor: '#5145CD' },
  { name: 'Navy', primaryColor: '#8EC5FF', secondaryColor: '#1B2A6B' },
  { name: 'Midnight', primaryColor: '#F7AFCD', secondaryColor: '#2A1520' },
] as const;
