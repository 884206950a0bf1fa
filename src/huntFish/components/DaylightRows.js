import { useEffect, useState } from 'react';

import FieldRow from '../../ui/FieldRow';
import { listDaylightRows } from '../services/sunTimes';

// A pop-up can stay open overnight, and must then move on to the new day.
const REFRESH_INTERVAL_MS = 60000;

export default function DaylightRows({ coordinates, hasPermitHours }) {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const phoneOffsetMin = -new Date(nowMs).getTimezoneOffset();
  return listDaylightRows(coordinates, { nowMs, phoneOffsetMin, hasPermitHours }).map((row) => (
    <FieldRow key={row.label} {...row} />
  ));
}
