export const booking = {
  refusals: {
    slot_taken: 'Slot just taken',
    rule_broken: 'That time is no longer available.',
    worker_inactive: 'That worker is no longer active.',
    service_not_assigned: 'That worker does not offer every chosen service.',
    past_midnight: 'An appointment must end by midnight.',
    service_unavailable: 'One of these services is no longer available.',
    status_final: 'This appointment is already closed.',
    invalid_transition: 'Confirm this appointment first.',
    not_started: 'This appointment has not started yet.',
    undo_unavailable: 'This can no longer be undone.',
  },
} as const;
