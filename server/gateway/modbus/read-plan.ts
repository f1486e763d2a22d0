import type { DeviceConfig } from '../config/config-schema.js';
import type { AddressRange } from '../config/points.js';

/** Merges neighbouring ranges into requests. A value is never split, so it cannot be read torn. */
export function mergeRanges(
  ranges: AddressRange[],
  { maxReadGap, maxReadCount }: Pick<DeviceConfig, 'maxReadGap' | 'maxReadCount'>,
): AddressRange[] {
  const blocks: AddressRange[] = [];
  const sortedRanges = ranges.toSorted(
    (first, second) => first.table.localeCompare(second.table) || first.address - second.address,
  );
  for (const { table, address, count } of sortedRanges) {
    const block = blocks.at(-1);
    const mergedCount = block ? Math.max(block.count, address + count - block.address) : 0;
    const isNear = block?.table === table && address <= block.address + block.count + maxReadGap;
    if (isNear && mergedCount <= maxReadCount) block.count = mergedCount;
    else blocks.push({ table, address, count });
  }
  return blocks;
}

export function containsRange(block: AddressRange, range: AddressRange): boolean {
  return (
    block.table === range.table &&
    block.address <= range.address &&
    range.address + range.count <= block.address + block.count
  );
}
