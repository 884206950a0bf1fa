const SHEET_WIDTH_M = 24000;
const SHEET_HEIGHT_M = 36000;
const COLUMN_ZERO_EASTING = 988000;
const FIRST_COLUMN = 4;
const LAST_COLUMN = 46;
const MAX_EASTING = 2108000;
const MAX_NORTHING = 6234000;
const FIGURE_UNIT_M = 100;
const FIGURE_PERIOD_M = 100000;

// prettier-ignore
const ROW_CODES = [
  'AS', 'AT', 'AU', 'AV', 'AW', 'AX', 'AY', 'AZ', 'BA', 'BB', 'BC', 'BD', 'BE', 'BF',
  'BG', 'BH', 'BJ', 'BK', 'BL', 'BM', 'BN', 'BP', 'BQ', 'BR', 'BS', 'BT', 'BU', 'BV',
  'BW', 'BX', 'BY', 'BZ', 'CA', 'CB', 'CC', 'CD', 'CE', 'CF', 'CG', 'CH', 'CJ', 'CK',
];

function formatFigures(valueM) {
  return String(Math.round(valueM / FIGURE_UNIT_M)).slice(-3);
}

/** Returns the value from `minM` to `minM + extentM` that has `figures`, or `null`. */
function resolveFigures(figures, minM, extentM) {
  const differenceM = Number(figures) * FIGURE_UNIT_M - (minM % FIGURE_PERIOD_M);
  const offsetM = (differenceM + FIGURE_PERIOD_M) % FIGURE_PERIOD_M;
  return offsetM <= extentM ? minM + offsetM : null;
}

/** Formats an NZTM2000 position as "BX19 649 711", or returns `null` outside the sheet grid. */
export function formatTopo50({ easting, northing }) {
  const column = Math.floor((easting - COLUMN_ZERO_EASTING) / SHEET_WIDTH_M);
  const rowCode = ROW_CODES[Math.floor((MAX_NORTHING - northing) / SHEET_HEIGHT_M)];
  if (!rowCode || column < FIRST_COLUMN || easting > MAX_EASTING) return null;
  const sheet = `${rowCode}${String(column).padStart(2, '0')}`;
  return `${sheet} ${formatFigures(easting)} ${formatFigures(northing)}`;
}

/**
 * Returns the NZTM2000 position of a reference such as
 * `{ sheet: 'BX19', eastingFigures: '649', northingFigures: '711' }`, or `null` when the sheet does
 * not exist or the figures are not on it.
 */
export function convertFromTopo50({ sheet, eastingFigures, northingFigures }) {
  const rowIndex = ROW_CODES.indexOf(sheet.slice(0, 2).toUpperCase());
  const column = Number(sheet.slice(2));
  if (rowIndex < 0 || !(column >= FIRST_COLUMN && column <= LAST_COLUMN)) return null;
  const minEasting = COLUMN_ZERO_EASTING + column * SHEET_WIDTH_M;
  const minNorthing = MAX_NORTHING - (rowIndex + 1) * SHEET_HEIGHT_M;
  const easting = resolveFigures(eastingFigures, minEasting, SHEET_WIDTH_M);
  const northing = resolveFigures(northingFigures, minNorthing, SHEET_HEIGHT_M);
  return easting === null || northing === null ? null : { easting, northing };
}
