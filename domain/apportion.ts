import { sort, sum } from 'd3-array';

/**
 * Divides the integer `total` into integers that are proportional to `weights` and sum to `total`,
 * by the largest remainder method. Every part is 0 when every weight is 0.
 */
export function apportionInteger(total: number, weights: number[]): number[] {
  const weightSum = sum(weights);
  if (weightSum === 0) return weights.map(() => 0);

  const quotas = weights.map((weight) => {
    const quota = (total * weight) / weightSum;
    return { integerPart: Math.floor(quota), remainder: quota % 1 };
  });
  const unassignedCount = total - sum(quotas, ({ integerPart }) => integerPart);
  const roundedUpQuotas = sort(quotas, ({ remainder }) => -remainder).slice(0, unassignedCount);
  return quotas.map((quota) => quota.integerPart + (roundedUpQuotas.includes(quota) ? 1 : 0));
}
