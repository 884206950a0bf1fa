const HUNTING_LINKS = [
  { articleId: 'hunting-permits', label: 'Which hunting permit do I need?' },
  { articleId: 'firearms-and-dogs', label: 'Can I take a firearm or a dog?' },
];
const FISHING_LINKS = [
  { articleId: 'fishing-licences', label: 'Which fishing licence do I need?' },
];

const LINKS_BY_LAYER = {
  riverCoast: [{ articleId: 'rivers-and-coast', label: 'Can I walk along the water?' }],
};

/** Returns the Help articles that answer the questions a feature raises. */
export function listHelpLinks(layerId, { category }) {
  if (layerId !== 'huntFish') return LINKS_BY_LAYER[layerId] ?? [];
  if (category === 'fishing') return FISHING_LINKS;
  return category === 'both' ? [...FISHING_LINKS, ...HUNTING_LINKS] : HUNTING_LINKS;
}
