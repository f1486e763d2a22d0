import type { NewsItem } from '../../api/news';
import { joinLabels } from '../../format/joinLabels';
import { getCalendarDate, getDeviceZone } from '../../format/times';
import { useServerClock } from '../../store/serverClock';
import { formatDayLabel } from '../chat/chatTimeline';

/** `Yesterday · Valley Service`. */
export function useByline({ publishedAt, organizationName }: NewsItem): string {
  const day = useServerClock(now => {
    const zone = getDeviceZone();
    return formatDayLabel(getCalendarDate(publishedAt, zone), getCalendarDate(now, zone));
  });
  return joinLabels(day, organizationName);
}
