import { useSyncExternalStore } from 'react';
import type { Readable } from '../utils/store';

/** Renders again only when the selected part changes, so `select` must not build a new object. */
export function useStore<T>(store: Readable<T>): T;
export function useStore<T, P>(store: Readable<T>, select: (value: T) => P): P;
export function useStore<T>(store: Readable<T>, select = (value: T): unknown => value): unknown {
    return useSyncExternalStore(store.subscribe, () => select(store.get()));
}
