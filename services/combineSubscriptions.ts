import type { Unsubscribe } from './Services';

/** Returns one function that ends all of `subscriptions`, in order. */
export function combineSubscriptions(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
