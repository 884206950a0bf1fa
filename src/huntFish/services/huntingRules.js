import { HATCH_STYLES } from '../../markers/markerStyles';

const NOT_PERMISSION_TEXT = 'Public access is not permission to hunt or fish.';

export const POINT_NOTICE = {
  tone: 'warning',
  icon: 'document-text-outline',
  title: 'Check permits and licences.',
  message: NOT_PERMISSION_TEXT,
};

/**
 * DOC's statuses, from the most restrictive to the least. `label` leads the area's own notice;
 * `rule` stands alone, beside the access status.
 */
export const HUNTING_STATUSES = {
  prohibited: {
    label: 'No hunting',
    rule: 'No hunting',
    legendLabel: 'Hunting prohibited',
    hatchId: 'hatch-prohibited',
    color: HATCH_STYLES['hatch-prohibited'].color,
    tone: 'danger',
    noticeText: 'DOC prohibits hunting in this area.',
  },
  restricted: {
    label: 'Restricted',
    rule: 'Hunting restricted',
    legendLabel: 'Hunting restricted',
    hatchId: 'hatch-restricted',
    color: HATCH_STYLES['hatch-restricted'].color,
    tone: 'warning',
    noticeText: 'The standard DOC permit covers open areas only. Ask DOC before you hunt here.',
  },
  permitted: {
    label: 'Permit needed',
    rule: 'Hunting permit needed',
    legendLabel: 'Hunting area, permit needed',
    hatchId: 'hatch-permitted',
    color: HATCH_STYLES['hatch-permitted'].color,
    tone: 'warning',
    noticeText: `Hunting here needs a DOC permit. ${NOT_PERMISSION_TEXT}`,
  },
};

export const HUNTING_STATUS_IDS = Object.keys(HUNTING_STATUSES);

export const BLOCK_TYPES = {
  ordinary: { label: 'Ordinary block' },
  roar: {
    label: 'Roar block',
    warning: 'Different rules may apply during the roar. Check with DOC before you go.',
  },
  ballotedRoar: {
    label: 'Balloted roar block',
    warning: 'A standard permit may not be enough here. Check the ballot and its dates with DOC.',
  },
  rha: {
    label: 'Recreational Hunting Area',
    warning: 'It may have its own conditions. Check with DOC before you go.',
  },
};

/** Returns the status id of an area. A missing or unknown status never reads as permitted. */
export function getHuntingStatusId({ huntingStatus }) {
  return HUNTING_STATUS_IDS.includes(huntingStatus) ? huntingStatus : 'restricted';
}

/** The map expression that is equivalent to `getHuntingStatusId`. */
export const HUNTING_STATUS_EXPRESSION = [
  'match',
  ['to-string', ['get', 'huntingStatus']],
  ...HUNTING_STATUS_IDS.flatMap((statusId) => [statusId, statusId]),
  getHuntingStatusId({}),
];

export function getHuntingStatus(properties) {
  return HUNTING_STATUSES[getHuntingStatusId(properties)];
}

export function isHuntingArea(layerId, { category }) {
  return layerId === 'huntFish' && category === 'huntingArea';
}

/** Returns the area's block type when it calls for a warning. A prohibition overrides it. */
export function getSpecialBlockType(properties) {
  const blockType = BLOCK_TYPES[properties.blockType];
  return blockType?.warning && properties.huntingStatus !== 'prohibited' ? blockType : null;
}

/** Returns the notices of a hunting area's pop-up, the most important first. */
export function listAreaNotices(properties) {
  const status = getHuntingStatus(properties);
  const blockType = getSpecialBlockType(properties);
  return [
    {
      tone: status.tone,
      icon: status.tone === 'danger' ? 'ban-outline' : 'document-text-outline',
      title: `${status.label}.`,
      message: status.noticeText,
    },
    blockType && {
      tone: 'warning',
      icon: 'calendar-outline',
      title: `${blockType.label}.`,
      message: blockType.warning,
    },
    {
      tone: 'neutral',
      message: 'Closures and pesticide operations are not shown. Check with DOC before you go.',
    },
  ].filter(Boolean);
}
