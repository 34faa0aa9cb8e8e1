import { LIMITS, toDate, type TeamSlot } from '@chairday/domain';
import type { VNode } from 'preact';
import type { GuestForm } from '../guest-form';
import { createSelectionUrl, type Selection } from '../selection';
import type { SlotFlow } from '../slot-flow';
import { CallButton, Page, Section, TitleBar } from './Layout';
import { usePortal } from './page-context';
import { SlotLabel, VisitCard } from './VisitCard';

export interface ConfirmForm {
  /** Random for each shown form, and the same when it is submitted twice. */
  submissionId: string | null;
  /** Null when the link already identifies the customer. */
  guestForm: GuestForm | null;
  submitLabel: string;
}

interface ConfirmPageProps {
  flow: SlotFlow;
  selection: Selection & { start: number };
  /** Null when the chosen time is no longer free. */
  slot: TeamSlot | null;
  nearestSlots: TeamSlot[];
  isRefused: boolean;
}

function GuestFields({ guestForm: { name, phone } }: { guestForm: GuestForm }): VNode {
  const { messages } = usePortal();
  return (
    <Section title={messages.yourDetails}>
      <div class="field">
        <label class="secondary" for="name">
          {messages.name}
        </label>
        <input
          id="name"
          name="name"
          value={name.text}
          required
          maxLength={LIMITS.nameLength}
          autocomplete="name"
          autocapitalize="words"
          aria-invalid={name.hasError}
          aria-describedby="name-message"
        />
        <small id="name-message">{name.hasError && messages.nameError}</small>
      </div>
      <div class="field">
        <label class="secondary" for="phone">
          {messages.phone}
        </label>
        <input
          id="phone"
          name="phone"
          type="tel"
          value={phone.text}
          required
          autocomplete="tel"
          aria-invalid={phone.hasError}
          aria-describedby="phone-message"
        />
        <small id="phone-message">{phone.hasError ? messages.phoneError : messages.phoneHint}</small>
      </div>
    </Section>
  );
}

function NearestSlots({ slots }: { slots: TeamSlot[] }): VNode {
  return (
    <fieldset>
      <legend class="row">{usePortal().messages.nearestTimes}</legend>
      <div class="tiles wide">
        {slots.map(({ start }) => (
          <label key={start} class="tile">
            <input type="radio" name="start" value={start} required />
            <SlotLabel start={start} />
          </label>
        ))}
      </div>
    </fieldset>
  );
}

export function ConfirmPage({ flow, selection, slot, nearestSlots, isRefused }: ConfirmPageProps): VNode {
  const { shop, messages } = usePortal();
  const { submissionId, guestForm, submitLabel } = flow.form;
  const timesUrl = createSelectionUrl(flow.path, {
    ...selection,
    date: toDate(selection.start, shop.timezone),
    start: null,
  });
  // With "anyone", the worker is assigned on submit, so none is promised here.
  const worker = flow.search.workers.find(({ id }) => id === flow.search.workerId);

  return (
    <Page title={flow.title}>
      <TitleBar title={flow.title} backPath={timesUrl} />
      {(slot === null || isRefused) && (
        <p class="notice danger" role="alert">
          {isRefused ? messages.errors.refused.message : messages.slotTaken}
        </p>
      )}
      <VisitCard services={flow.search.services} start={slot?.start ?? null} workerName={worker?.name} />
      <form method="post" action={createSelectionUrl(flow.path, selection)}>
        {submissionId !== null && <input type="hidden" name="submission" value={submissionId} />}
        {slot === null && nearestSlots.length > 0 && <NearestSlots slots={nearestSlots} />}
        {guestForm && <GuestFields guestForm={guestForm} />}
        {nearestSlots.length > 0 && <button class="button primary">{submitLabel}</button>}
        {slot === null && (
          <a class="button" href={timesUrl}>
            {messages.otherTimes}
          </a>
        )}
        {isRefused && <CallButton />}
      </form>
    </Page>
  );
}
