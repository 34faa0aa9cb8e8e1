import { listWeekdays } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsRegionLockedQuery, useUpdateRegionMutation } from '../../api/shop';
import { SaveFooter } from '../../components/form/SaveFooter';
import { ChoiceRow } from '../../components/settings/ChoiceRow';
import { LANGUAGE_OPTIONS } from '../../components/settings/LanguageSheet';
import { RegionCard } from '../../components/settings/RegionCard';
import { useShopDraft } from '../../components/settings/use-shop-draft';
import { ListCard, ListSkeleton, QueryContent, Screen, Section, Text } from '../../components/ui';
import { useFormatter } from '../../hooks/use-formatter';

const MONDAY = 1;

export function RegionSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const isLockedQuery = useIsRegionLockedQuery();
  const { draft, changeDraft, save } = useShopDraft(useUpdateRegionMutation());
  const { country, timezone, currency, week_start } = draft;

  return (
    <Screen title={t('settings.region.title')} footer={<SaveFooter save={save} />}>
      <Section title={t('settings.region.display')}>
        <ListCard>
          <ChoiceRow
            icon="language-outline"
            title={t('settings.region.language')}
            explanation={t('settings.region.languageHint')}
            options={LANGUAGE_OPTIONS}
            value={draft.language}
            onChange={(language) => changeDraft({ language })}
          />
          <ChoiceRow
            icon="calendar-outline"
            title={t('settings.region.weekStart')}
            options={listWeekdays(MONDAY).map((weekday) => ({
              value: weekday,
              title: formatWeekday(weekday, 'weekday'),
            }))}
            value={week_start}
            onChange={(weekday) => changeDraft({ week_start: weekday })}
          />
        </ListCard>
      </Section>
      <Section title={t('settings.region.location')}>
        <QueryContent query={isLockedQuery} skeleton={<ListSkeleton rowCount={3} />}>
          {(isLocked) => (
            <>
              <RegionCard
                value={{ country, timezone, currency, week_start }}
                isLocked={isLocked}
                onChange={changeDraft}
              />
              <Text variant="secondary" color="textSecondary">
                {t(isLocked ? 'settings.region.lockedHint' : 'settings.region.unlockedHint')}
              </Text>
            </>
          )}
        </QueryContent>
      </Section>
    </Screen>
  );
}
