import type { Service } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShop } from '../../hooks/use-shop';
import { FormTextField } from '../form/FormTextField';
import { MultiSelectSection } from '../form/MultiSelectSection';
import { WeeklyHoursEditor } from '../hours/WeeklyHoursEditor';
import { WorkerPhotoField } from '../media/WorkerPhotoField';
import { Card, Column, Notice, Row, Section } from '../ui';
import type { WorkerFormControl } from './worker-form';

interface WorkerFieldsProps {
  control: WorkerFormControl;
}

export function IdentityFields({ control }: WorkerFieldsProps): ReactNode {
  const { t } = useTranslation();
  const name = useWatch({ control, name: 'name' });
  const { field: photo } = useController({ control, name: 'photo_url' });
  return (
    <>
      <WorkerPhotoField name={name} value={photo.value} onChange={photo.onChange} />
      <FormTextField control={control} name="name" kind="name" label={t('team.form.name')} returnKeyType="done" />
      <FormTextField control={control} name="phone" kind="phone" label={t('team.form.phone')} />
    </>
  );
}

export function HoursFields({ control }: WorkerFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { week_start } = useShop();
  const { field, fieldState } = useController({ control, name: 'working_hours' });
  return (
    <Section title={t('team.form.hours')}>
      <WeeklyHoursEditor
        value={field.value}
        onChange={field.onChange}
        weekStart={week_start}
        emptyDayLabel={t('hours.week.dayOff')}
        error={fieldState.error?.message}
      />
    </Section>
  );
}

export function ServiceFields({ control, services }: WorkerFieldsProps & { services: Service[] }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'service_ids' });
  if (services.length === 0) {
    return (
      <Section title={t('team.form.services')}>
        <Notice tone="neutral" message={t('team.form.noServices')} />
      </Section>
    );
  }
  return (
    <MultiSelectSection
      title={t('team.form.services')}
      options={services}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export function LimitFields({ control }: WorkerFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('team.form.limits')}>
      <Card>
        <Column gap="lg">
          <FormTextField
            control={control}
            name="max_per_day"
            kind="integer"
            label={t('team.form.maxPerDay')}
            hint={t('team.form.maxPerDayHint')}
          />
          <FormTextField
            control={control}
            name="min_notice_min"
            kind="integer"
            label={t('team.form.minNotice')}
            hint={t('team.form.minNoticeHint')}
            suffix={t('team.form.minutes')}
            selectTextOnFocus
          />
        </Column>
      </Card>
    </Section>
  );
}

export function CommissionFields({ control }: WorkerFieldsProps): ReactNode {
  const { t } = useTranslation();
  const fields = [
    { name: 'service_commission_percent', label: t('team.form.serviceCommission') },
    { name: 'product_commission_percent', label: t('team.form.productCommission') },
  ] as const;
  return (
    <Section title={t('team.form.commission')}>
      <Card>
        <Row gap="xl" align="flex-start">
          {fields.map((field) => (
            <Column key={field.name} isFlexible>
              <FormTextField control={control} {...field} kind="decimal" suffix="%" selectTextOnFocus />
            </Column>
          ))}
        </Row>
      </Card>
    </Section>
  );
}
