import type { Style } from './entities';

export type ValuesByStyle = Record<Style, number>;

export function createValuesByStyle(getValue: (style: Style) => number): ValuesByStyle {
  return {
    free: getValue('free'),
    back: getValue('back'),
    breast: getValue('breast'),
    fly: getValue('fly'),
    mixed: getValue('mixed'),
  };
}

/** Without a JIT compiler, these named properties are faster than a loop over the styles. */
export function sumValuesByStyle<Item>(
  items: Item[],
  getValues: (item: Item) => ValuesByStyle,
  getFactor: (item: Item) => number = () => 1,
): ValuesByStyle {
  let [free, back, breast, fly, mixed] = [0, 0, 0, 0, 0];
  for (const item of items) {
    const values = getValues(item);
    const factor = getFactor(item);
    free += values.free * factor;
    back += values.back * factor;
    breast += values.breast * factor;
    fly += values.fly * factor;
    mixed += values.mixed * factor;
  }
  return { free, back, breast, fly, mixed };
}
