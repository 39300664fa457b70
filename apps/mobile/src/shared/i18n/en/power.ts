export const power = {
  percent: '{{percent}}%',
  level: 'Battery {{percent}}%',
  charging: 'Battery {{percent}}%, charging',
  saving: 'Saving battery · syncing in batches',
  nextBatch: 'Saving battery · next batch at {{time}}',
  nearlyFlat: 'Battery nearly flat · swap it now',
  flatAt: 'Battery will be flat by about {{time}}',
} as const;
