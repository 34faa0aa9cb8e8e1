import {
  getProductsTotal,
  getSaleTotal,
  isRefusal,
  paymentMethodSchema,
  type Appointment,
  type Sale,
} from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createId } from '../../api/create-id';
import { useSaveSaleMutation } from '../../api/sales';
import { useFormatter } from '../../hooks/use-formatter';
import { SPACING } from '../../theme';
import { DisplayAmount } from '../stats/DisplayAmount';
import {
  Button,
  Column,
  playHaptic,
  Row,
  Section,
  SegmentedControl,
  Sheet,
  showToast,
  Text,
  useCloseSheet,
} from '../ui';
import { NextVisitOffer } from './NextVisitOffer';
import { createSaleDraft, getFullPrice, type SaleDraft } from './sale-draft';
import { SaleHistory } from './SaleHistory';
import { SaleLines } from './SaleLines';
import { SellerPicker } from './SellerPicker';
import { TipPicker } from './TipPicker';
import { VoidSaleButton } from './VoidSaleButton';

function PaymentTotal({ billMinor, tipMinor }: { billMinor: number; tipMinor: number }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <Column accessible aria-live="polite">
      <DisplayAmount value={formatMoney(billMinor + tipMinor)} isCentered />
      <Text variant="secondary" color="textSecondary" isCentered>
        {tipMinor === 0
          ? t('sales.total')
          : t('sales.billPlusTip', { bill: formatMoney(billMinor), tip: formatMoney(tipMinor) })}
      </Text>
    </Column>
  );
}

interface PaymentFormProps {
  title: string;
  appointment: Appointment | null;
  /** The sale to correct, or null to record one. */
  sale: Sale | null;
  /** Called when a save is refused because the sale `saleId` is already stored with other values. */
  onConflict: (saleId: string) => void;
}

export function PaymentForm({ title, appointment, sale, onConflict }: PaymentFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const close = useCloseSheet();
  const [saleId] = useState(() => sale?.id ?? createId());
  const [changeId, setChangeId] = useState(createId);
  const [draft, setDraft] = useState(createSaleDraft(sale));
  const saveSale = useSaveSaleMutation((saved) => {
    close();
    playHaptic('success');
    showToast({ message: t('sales.saved', { amount: formatMoney(getSaleTotal(saved)) }) });
  });

  const isDirty = JSON.stringify(draft) !== JSON.stringify(createSaleDraft(sale));
  const hasLines = appointment !== null || draft.products.length > 0;
  const billMinor = getFullPrice(appointment) - draft.discount_minor + getProductsTotal(draft);
  const methods = paymentMethodSchema.options.map((value) => ({ value, label: t(`sales.methods.${value}`) }));

  function changeDraft(fields: Partial<SaleDraft>): void {
    setDraft((current) => ({ ...current, ...fields }));
    // The server answers a repeated change id with the stored result, which would drop these fields.
    setChangeId(createId());
  }

  function reportConflict(error: Error): void {
    const storedSaleId = isRefusal(error, 'already_paid', 'outdated_copy') ? error.details.sale_id : null;
    if (typeof storedSaleId === 'string') onConflict(storedSaleId);
  }

  function submitDraft(): void {
    const ids = { change_id: changeId, sale_id: saleId, appointment_id: appointment?.id ?? null };
    saveSale.mutate({ ...draft, ...ids, expected_version: sale?.version ?? null }, { onError: reportConflict });
  }

  const footer = (
    <Row align="stretch">
      {sale && <VoidSaleButton sale={sale} style={styles.button} />}
      <Button
        label={t(sale ? 'sales.saveCorrection' : 'sales.save')}
        isLoading={saveSale.isPending}
        isDisabled={!hasLines || (sale !== null && !isDirty)}
        requiresConnection
        style={styles.button}
        onPress={submitDraft}
      />
    </Row>
  );

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={isDirty}
      toolbar={<PaymentTotal billMinor={billMinor} tipMinor={draft.tip_minor} />}
      footer={footer}
    >
      <SaleLines appointment={appointment} draft={draft} isDirty={isDirty} onChange={changeDraft} />
      {appointment ? (
        <TipPicker
          billMinor={getFullPrice(appointment)}
          tipMinor={draft.tip_minor}
          onChange={(tip_minor) => changeDraft({ tip_minor })}
        />
      ) : (
        <SellerPicker workerId={draft.worker_id} onChange={(worker_id) => changeDraft({ worker_id })} />
      )}
      <Section title={t('sales.paidBy')}>
        <SegmentedControl
          label={t('sales.paidBy')}
          options={methods}
          value={draft.method}
          onChange={(method) => changeDraft({ method })}
        />
      </Section>
      {sale === null && appointment && <NextVisitOffer appointment={appointment} />}
      {sale && <SaleHistory sale={sale} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, paddingHorizontal: SPACING.sm } });
