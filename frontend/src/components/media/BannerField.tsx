import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme';
import { PhotoField, type PhotoFieldProps } from './PhotoField';
import { ShopBanner } from './ShopBanner';

export function BannerField(field: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const preview = (
    <View style={styles.frame}>
      <ShopBanner bannerUrl={field.value} height={140} />
    </View>
  );
  return (
    <PhotoField {...field} preview={preview} addLabel={t('media.banner.add')} changeLabel={t('media.banner.change')} />
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: RADIUS.card, overflow: 'hidden' } });
