// The subtitles of the Shop tab's rows. Each is a general description until its data has loaded.
import { addDays, isOffered, listOpenWeekdayRuns, SOCIAL_NETWORKS } from '@chairday/domain';
import { useTranslation } from 'react-i18next';
import { useUpcomingAbsencesQuery } from '../../api/absences';
import { useProductsQuery, useServicesQuery } from '../../api/catalog';
import { useMembersQuery } from '../../api/members';
import { useStoriesQuery } from '../../api/stories';
import { useClosuresQuery } from '../../api/time-blocks';
import { useWorkersQuery } from '../../api/workers';
import { useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { useShop } from '../../hooks/use-shop';
import { joinDetails } from '../../i18n/join-details';

function useAbsenceSummary(date: string, day: 'Today' | 'Tomorrow'): string | false {
  const { t } = useTranslation();
  const absences =
    useUpcomingAbsencesQuery().data?.filter(({ start_date, end_date }) => start_date <= date && date <= end_date) ?? [];
  const workers = useWorkersQuery().data ?? [];
  const absentWorkers = workers.filter(
    ({ id, active }) => active && absences.some(({ worker_id }) => worker_id === id),
  );
  const [first] = absentWorkers;
  if (first === undefined) return false;
  return absentWorkers.length === 1
    ? t(`settings.tab.away${day}`, { name: first.name })
    : t(`settings.tab.severalAway${day}`, { total: absentWorkers.length });
}

export function useTeamSummary(): string {
  const { t } = useTranslation();
  const today = useToday();
  const count = useWorkersQuery().data?.filter((worker) => worker.active).length ?? 0;
  const awayToday = useAbsenceSummary(today, 'Today');
  const awayTomorrow = useAbsenceSummary(addDays(today, 1), 'Tomorrow');
  return count === 0
    ? t('settings.tab.teamHint')
    : joinDetails(t('settings.tab.workers', { count }), awayToday || awayTomorrow);
}

export function useCatalogSummary(): string {
  const { t } = useTranslation();
  const serviceCount = useServicesQuery().data?.filter(isOffered).length ?? 0;
  const productCount = useProductsQuery().data?.filter(isOffered).length ?? 0;
  const summary = joinDetails(
    serviceCount > 0 && t('settings.tab.services', { count: serviceCount }),
    productCount > 0 && t('settings.tab.products', { count: productCount }),
  );
  return summary || t('settings.tab.catalogHint');
}

export function useHoursSummary(): string {
  const { t } = useTranslation();
  const { formatWeekday, formatList } = useFormatter();
  const { opening_hours, week_start } = useShop();
  const count = useClosuresQuery().data?.length ?? 0;
  const runs = listOpenWeekdayRuns(opening_hours, week_start).map(({ first, last }) =>
    [...new Set([first, last])].map((weekday) => formatWeekday(weekday, 'weekdayShort')).join(' – '),
  );
  const isOpenDaily = new Set(opening_hours.map((range) => range.weekday)).size === 7;
  const days = isOpenDaily ? t('settings.tab.everyDay') : formatList(runs);
  return joinDetails(days || t('settings.tab.noHours'), count > 0 && t('settings.tab.closures', { count }));
}

export function useStoriesSummary(): string {
  const { t } = useTranslation();
  const stories = useStoriesQuery().data ?? [];
  const photoCount = stories.filter((story) => story.kind === 'photo').length;
  const videoCount = stories.length - photoCount;
  const summary = joinDetails(
    photoCount > 0 && t('settings.tab.photos', { count: photoCount }),
    videoCount > 0 && t('settings.tab.videos', { count: videoCount }),
  );
  return summary || t('settings.tab.storiesHint');
}

export function useProfileSummary(): string {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const shop = useShop();
  const filledFields = [
    shop.banner_url !== null && t('settings.profile.banner'),
    shop.address !== '' && t('settings.profile.address'),
    ...SOCIAL_NETWORKS.map((network) => shop.social[network] !== null && t(`settings.profile.${network}`)),
  ].filter((field) => field !== false);
  return formatList(filledFields) || t('settings.tab.profileHint');
}

/** For the owner only. */
export function useMembersSummary(): string {
  const { t } = useTranslation();
  const count = useMembersQuery().data?.filter((member) => member.role === 'manager').length ?? 0;
  return count === 0
    ? t('settings.tab.membersHint')
    : joinDetails(t('settings.tab.oneOwner'), t('settings.tab.managers', { count }));
}
