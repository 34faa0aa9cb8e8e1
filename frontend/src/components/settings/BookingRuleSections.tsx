import { confirmModeSchema } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow, ListCard, Section, SwitchRow } from '../ui';
import { ChoiceRow } from './ChoiceRow';
import type { ShopDraft } from './use-shop-draft';

const DAYS_AHEAD_PRESETS = [7, 14, 30, 60, 90, 180, 365];
const CUTOFF_HOUR_PRESETS = [0, 1, 2, 4, 12, 24, 48];
const REMINDER_HOUR_PRESETS = [1, 2, 3, 6, 12, 24, 48];

/** The presets and the stored value, which need not be one of them. */
function listChoices(presets: readonly number[], value: number | null): number[] {
  return [...new Set(value === null ? presets : [...presets, value])].sort((first, second) => first - second);
}

export function ConfirmationSection({ draft, changeDraft }: ShopDraft): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.rules.confirmation')}>
      <ListCard role="radiogroup" aria-label={t('settings.rules.confirmation')}>
        {confirmModeSchema.options.map((mode) => (
          <CheckRow
            key={mode}
            role="radio"
            icon={mode === 'auto' ? 'flash-outline' : 'hand-left-outline'}
            title={t(`settings.rules.${mode}`)}
            subtitle={t(`settings.rules.${mode}Hint`)}
            maxLineCount={0}
            value={draft.confirm_mode === mode}
            onChange={() => changeDraft({ confirm_mode: mode })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function OnlineBookingSection({ draft, changeDraft }: ShopDraft): ReactNode {
  const { t } = useTranslation();
  const daysAheadOptions = listChoices(DAYS_AHEAD_PRESETS, draft.online_booking_days_ahead).map((count) => ({
    value: count,
    title: t('settings.rules.daysAheadValue', { count }),
  }));
  const cutoffOptions = listChoices(CUTOFF_HOUR_PRESETS, draft.online_change_cutoff_hours).map((count) => ({
    value: count,
    title: count === 0 ? t('settings.rules.untilStart') : t('settings.rules.untilHoursBefore', { count }),
  }));
  return (
    <Section title={t('settings.rules.online')}>
      <ListCard>
        <SwitchRow
          icon="globe-outline"
          title={t('settings.rules.onlineEnabled')}
          subtitle={t(draft.online_booking_enabled ? 'settings.rules.onlineOnHint' : 'settings.rules.onlineOffHint')}
          value={draft.online_booking_enabled}
          onChange={(online_booking_enabled) => changeDraft({ online_booking_enabled })}
        />
        {draft.online_booking_enabled && (
          <ChoiceRow
            icon="calendar-outline"
            title={t('settings.rules.daysAhead')}
            options={daysAheadOptions}
            value={draft.online_booking_days_ahead}
            onChange={(online_booking_days_ahead) => changeDraft({ online_booking_days_ahead })}
          />
        )}
        <ChoiceRow
          icon="swap-horizontal-outline"
          title={t('settings.rules.cutoff')}
          explanation={t('settings.rules.cutoffHint')}
          options={cutoffOptions}
          value={draft.online_change_cutoff_hours}
          onChange={(online_change_cutoff_hours) => changeDraft({ online_change_cutoff_hours })}
        />
      </ListCard>
    </Section>
  );
}

export function MessagesSection({ draft, changeDraft }: ShopDraft): ReactNode {
  const { t } = useTranslation();
  const reminderOptions = listChoices(REMINDER_HOUR_PRESETS, draft.reminder_hours).map((count) => ({
    value: count,
    title: t('settings.rules.hoursBefore', { count }),
  }));
  return (
    <Section title={t('settings.rules.messages')}>
      <ListCard>
        <SwitchRow
          icon="chatbubble-ellipses-outline"
          title={t('settings.rules.notifyCustomers')}
          subtitle={t('settings.rules.notifyCustomersHint')}
          value={draft.notify_on_change}
          onChange={(notify_on_change) => changeDraft({ notify_on_change })}
        />
        <ChoiceRow<number | null>
          icon="alarm-outline"
          title={t('settings.rules.reminder')}
          options={[{ value: null, title: t('settings.rules.noReminder') }, ...reminderOptions]}
          value={draft.reminder_hours}
          onChange={(reminder_hours) => changeDraft({ reminder_hours })}
        />
        <SwitchRow
          icon="notifications-outline"
          title={t('settings.rules.notifyMembers')}
          subtitle={t('settings.rules.notifyMembersHint')}
          value={draft.notify_members}
          onChange={(notify_members) => changeDraft({ notify_members })}
        />
      </ListCard>
    </Section>
  );
}
