import type { ShopRegion } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMinute } from '../../hooks/use-clock';
import { useLanguage } from '../../i18n/language-context';
import {
  applyCountry,
  formatZoneOffset,
  getRegionName,
  getZoneCity,
  listRegionNames,
  listZones,
} from '../../i18n/regions';
import { Icon, ListCard, ListRow, openSheet, OptionSheet, type ListRowProps, type Option } from '../ui';

interface RegionCardProps {
  value: ShopRegion;
  /** The zone and the currency can no longer change. */
  isLocked?: boolean;
  onChange: (region: ShopRegion) => void;
}

export function RegionCard({ value, isLocked = false, onChange }: RegionCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useCurrentMinute();

  function pickField(field: 'country' | 'timezone' | 'currency', options: Option<string>[]): void {
    const selectValue = (choice: string): void =>
      onChange(field === 'country' && !isLocked ? applyCountry(value, choice) : { ...value, [field]: choice });
    openSheet(
      <OptionSheet
        title={t(`settings.region.${field}`)}
        options={options}
        value={value[field]}
        onSelect={selectValue}
      />,
    );
  }

  function listNameOptions(kind: 'countries' | 'currencies'): Option<string>[] {
    return listRegionNames(kind, language).map(({ code, name }) => ({
      value: code,
      title: name,
      subtitle: kind === 'currencies' ? code : undefined,
    }));
  }

  function listZoneOptions(): Option<string>[] {
    return listZones(value.country, language).map(({ zone, countryName }) => ({
      value: zone,
      title: getZoneCity(zone),
      subtitle: `${countryName} · ${formatZoneOffset(zone, now)}`,
    }));
  }

  function getLockableProps(onPress: () => void): Pick<ListRowProps, 'trailing' | 'onPress'> {
    return isLocked ? { trailing: <Icon name="lock-closed-outline" size={18} color="textSecondary" /> } : { onPress };
  }

  return (
    <ListCard>
      <ListRow
        icon="earth-outline"
        title={t('settings.region.country')}
        subtitle={getRegionName('countries', value.country, language)}
        onPress={() => pickField('country', listNameOptions('countries'))}
      />
      <ListRow
        icon="time-outline"
        title={t('settings.region.timezone')}
        subtitle={`${getZoneCity(value.timezone)} · ${formatZoneOffset(value.timezone, now)}`}
        {...getLockableProps(() => pickField('timezone', listZoneOptions()))}
      />
      <ListRow
        icon="cash-outline"
        title={t('settings.region.currency')}
        subtitle={`${getRegionName('currencies', value.currency, language)} · ${value.currency}`}
        {...getLockableProps(() => pickField('currency', listNameOptions('currencies')))}
      />
    </ListCard>
  );
}
