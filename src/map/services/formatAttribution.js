const SHORT_NAMES = {
  'Department of Conservation': 'DOC',
  'Herenga ā Nuku Aotearoa': 'Herenga ā Nuku',
};

/** Joins `credits` into one line that names each body once: "© LINZ, DOC, Herenga ā Nuku". */
export function formatAttribution(credits) {
  const names = credits
    .flatMap((credit) => credit.replace(/<[^>]*>/g, '').split(/[,;©]/))
    .map((name) => SHORT_NAMES[name.trim()] ?? name.trim())
    .filter(Boolean);
  return `© ${[...new Set(names)].join(', ')}`;
}
