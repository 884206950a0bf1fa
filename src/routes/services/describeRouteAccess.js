import { formatLength } from '../../format/formatQuantity';

const FINDING_MESSAGES = {
  none: 'has no mapped public access',
  unknown: 'is unknown: no access data on this phone',
  nearEdge: 'is near the edge of public access',
};

/** Returns whether a stretch total is long enough to show; shorter ones round to "0 m". */
export function isReportableLength(lengthM) {
  return lengthM >= 0.5;
}

/**
 * Summarises the `lengthByStatus` of an access check as `{ tone, icon, findings }`, where each
 * finding is `{ lengthText, message }`. The tone is `success` only when all of it has access.
 */
export function describeRouteAccess(lengthByStatus) {
  const hasStatus = (status) => isReportableLength(lengthByStatus[status]);
  const listFindings = (statuses) =>
    statuses.filter(hasStatus).map((status) => ({
      lengthText: formatLength(lengthByStatus[status]),
      message: FINDING_MESSAGES[status],
    }));

  const findings = listFindings(['none', 'unknown']);
  if (hasStatus('none')) return { tone: 'warning', icon: 'warning-outline', findings };
  if (hasStatus('unknown')) return { tone: 'neutral', icon: 'help-circle-outline', findings };
  // Every exit from access land has a near-edge stretch, so it is a finding only on its own.
  if (hasStatus('nearEdge')) {
    return { tone: 'neutral', icon: 'alert-circle-outline', findings: listFindings(['nearEdge']) };
  }
  if (!hasStatus('access')) {
    const finding = { lengthText: null, message: 'This route is too short to check' };
    return { tone: 'neutral', icon: 'help-circle-outline', findings: [finding] };
  }
  const finding = { lengthText: null, message: 'All of it is on mapped public access' };
  return { tone: 'success', icon: 'checkmark-circle-outline', findings: [finding] };
}
