/** The sections of the Help tab, in order. An article's front matter names one by `id`. */
export const HELP_SECTIONS = [
  { id: 'emergency', title: 'In an emergency' },
  { id: 'start', title: 'Getting started' },
  { id: 'access', title: 'Where you can go' },
  { id: 'huntFish', title: 'Hunting and fishing' },
  { id: 'offline', title: 'Offline maps' },
  { id: 'tools', title: 'Tools' },
  { id: 'data', title: 'Data and privacy' },
  { id: 'glossary', title: 'Glossary' },
];
