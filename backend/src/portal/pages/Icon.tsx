import type { VNode } from 'preact';

/** Stroke paths on a 24 by 24 canvas. */
const PATHS = {
  back: 'M15 5l-7 7 7 7',
  forward: 'M9 5l7 7-7 7',
  check: 'M5 12.5l5 5L19 7',
  close: 'M6 6l12 12M18 6L6 18',
  plus: 'M12 5v14M5 12h14',
  clock: 'M12 3a9 9 0 1 0 .01 0zM12 7v5l3.5 2',
  calendar: 'M6 5h12a2 2 0 0 1 2 2v11a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM4 10h16M8 3v4M16 3v4',
  scissors: 'M6 4a3 3 0 1 0 .01 0zM6 14a3 3 0 1 0 .01 0zM8.5 8.7L21 18M8.5 15.3L21 6',
  pin: 'M12 21c-4-4-7-7.5-7-11a7 7 0 0 1 14 0c0 3.5-3 7-7 11zM12 7.5a2.5 2.5 0 1 0 .01 0z',
  phone: 'M5 4h4l1.5 4.5L8 10a12 12 0 0 0 6 6l1.5-2.5L20 15v4a1 1 0 0 1-1 1A16 16 0 0 1 4 5a1 1 0 0 1 1-1z',
  alert: 'M12 6v8M12 18v.1',
};

export type IconName = keyof typeof PATHS;
export type Tone = 'accent' | 'warning' | 'danger';

export function Icon({ name, size = 18 }: { name: IconName; size?: number }): VNode {
  const isDirectional = name === 'back' || name === 'forward';
  return (
    <svg
      aria-hidden="true"
      width={size}
      height={size}
      viewBox="0 0 24 24"
      class={isDirectional ? 'directional' : undefined}
    >
      <path
        d={PATHS[name]}
        fill="none"
        stroke="currentColor"
        stroke-width="1.8"
        stroke-linecap="round"
        stroke-linejoin="round"
      />
    </svg>
  );
}

export function IconCircle({ name, tone = 'accent', size }: { name: IconName; tone?: Tone; size?: number }): VNode {
  return (
    <span class={`circle ${tone}`}>
      <Icon name={name} size={size} />
    </span>
  );
}
