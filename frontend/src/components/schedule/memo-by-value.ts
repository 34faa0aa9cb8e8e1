import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type FunctionComponent, type NamedExoticComponent } from 'react';

/** Skips a render while the props are deeply equal. A reloaded or re-sorted day has new objects with equal values. */
export function memoByValue<Props extends object>(component: FunctionComponent<Props>): NamedExoticComponent<Props> {
  return memo(component, (previous, next) => replaceEqualDeep(previous, next) === previous);
}
