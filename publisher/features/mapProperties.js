import { compile } from 'html-to-text';

import { capitalize } from '../../src/format/capitalize';

const MARKUP_PATTERN = /<[a-z/!]|&#?\w+;/i;
const NULL_TEXT_PATTERN = /^(null|<null>|none|undefined|nan|n\/a|\[\])?$/i;
const TEMPLATE_FIELD_PATTERN = /\{([^}]+)\}/g;

const convertHtmlToText = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    ...['img', 'script', 'style'].map((selector) => ({ selector, format: 'skip' })),
    ...['h1', 'h2', 'h3', 'h4'].map((selector) => ({ selector, format: 'paragraph' })),
  ],
});

const convertToSentenceCase = (text) => capitalize(text.toLowerCase());

const CASE_CONVERTERS = {
  // Only words in capitals change, so that "McNally" keeps its spelling.
  title: (text) =>
    text.replace(/[\p{L}'’]+/gu, (word) =>
      word === word.toUpperCase() ? convertToSentenceCase(word) : word,
    ),
  lower: (text) => text.toLowerCase(),
  sentence: convertToSentenceCase,
};

/** Returns `value` as plain text without HTML, or `undefined` when it stands for "no value". */
function cleanValue(value) {
  if (typeof value !== 'string') return value ?? undefined;
  const plainText = MARKUP_PATTERN.test(value) ? convertHtmlToText(value) : value;
  const text = plainText
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .normalize('NFC');
  return NULL_TEXT_PATTERN.test(text) ? undefined : text;
}

function cleanList(values) {
  const cleanedValues = values.map(cleanValue).filter((value) => value !== undefined);
  return cleanedValues.length > 0 ? [...new Set(cleanedValues)] : undefined;
}

const matchesPattern = (value, pattern) => String(value).search(pattern) !== -1;

/** Returns whether every field of `condition` matches its pattern. An empty field is `""`. */
export function matchesCondition(row, condition) {
  return Object.entries(condition).every(([field, pattern]) =>
    matchesPattern(cleanValue(row[field]) ?? '', pattern),
  );
}

function fillTemplate(row, template) {
  let isComplete = true;
  const text = template.replace(TEMPLATE_FIELD_PATTERN, (placeholder, field) => {
    const value = cleanValue(row[field]);
    isComplete &&= value !== undefined;
    return value;
  });
  return isComplete ? text : undefined;
}

function readRuleInput(row, rule) {
  if (rule.template) return fillTemplate(row, rule.template);
  const value = cleanValue(rule.from ? row[rule.from] : rule.value);
  if (typeof value !== 'string') return value;
  if (rule.extract) return value.match(rule.extract) ?? undefined;
  return rule.split ? value.split(rule.split) : value;
}

function transformValue(input, rule) {
  const value = cleanValue(input);
  if (value === undefined || (rule.omit && matchesPattern(value, rule.omit))) return undefined;
  if (rule.map) return Object.hasOwn(rule.map, value) ? rule.map[value] : undefined;
  if (typeof value !== 'string') return value;
  return rule.replace.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    rule.case ? CASE_CONVERTERS[rule.case](value) : value,
  );
}

/** Returns the value of the first of `rules` that yields one. */
function evaluateRules(row, rules) {
  for (const rule of rules) {
    if (rule.when && !matchesCondition(row, rule.when)) continue;
    const input = readRuleInput(row, rule);
    const value = Array.isArray(input)
      ? cleanList(input.map((item) => transformValue(item, rule)))
      : cleanValue(transformValue(input, rule));
    if (value !== undefined) return value;
  }
  return undefined;
}

function mapPhotos(row, photoMappings) {
  const creditByUrl = new Map();
  for (const { list, url: urlRules, credit: creditRules = [] } of photoMappings) {
    for (const photoRow of list ? [row[list] ?? []].flat() : [row]) {
      const url = evaluateRules(photoRow, urlRules);
      if (url) creditByUrl.set(url, evaluateRules(photoRow, creditRules) ?? '');
    }
  }
  if (creditByUrl.size === 0) return {};
  return { photoUrls: [...creditByUrl.keys()], photoCredits: [...creditByUrl.values()] };
}

/** Cleans a value of an unmapped source. Lists keep their indexes, which pair photos and credits. */
function copyValue(value) {
  if (!Array.isArray(value)) return cleanValue(value);
  return value.length > 0 ? value.map((item) => cleanValue(item) ?? '') : undefined;
}

/** Maps a source row to feature properties. Without `source.fields`, every field keeps its name. */
export function mapProperties(row, source) {
  const entries = source.fields
    ? Object.entries(source.fields).map(([name, rules]) => [name, evaluateRules(row, rules)])
    : Object.entries(row).map(([name, value]) => [name, copyValue(value)]);
  return {
    ...Object.fromEntries(entries.filter(([, value]) => value !== undefined)),
    ...mapPhotos(row, source.photos),
  };
}

/** Lists the source fields that `rules` read. */
export function listRuleFields(rules) {
  return rules.flatMap(({ from, template = '', when = {} }) => [
    ...(from ? [from] : []),
    ...Array.from(template.matchAll(TEMPLATE_FIELD_PATTERN), ([, field]) => field),
    ...Object.keys(when),
  ]);
}
