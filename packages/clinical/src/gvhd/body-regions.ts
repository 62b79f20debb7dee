/** The adult rule of nines. */
export const BODY_REGIONS = [
  { id: 'head', label: 'Head', bsaPct: 9 },
  { id: 'leftArm', label: 'Left arm', bsaPct: 9 },
  { id: 'rightArm', label: 'Right arm', bsaPct: 9 },
  { id: 'trunkFront', label: 'Front of trunk', bsaPct: 18 },
  { id: 'back', label: 'Back', bsaPct: 18 },
  { id: 'leftLeg', label: 'Left leg', bsaPct: 18 },
  { id: 'rightLeg', label: 'Right leg', bsaPct: 18 },
  { id: 'genitals', label: 'Genitals', bsaPct: 1 },
] as const;

export type RashExtent = 'none' | 'half' | 'whole';
export type RashExtentByRegion = Partial<Record<(typeof BODY_REGIONS)[number]['id'], RashExtent>>;

const FRACTION_BY_EXTENT: Record<RashExtent, number> = { none: 0, half: 0.5, whole: 1 };

/** Returns the percentage of body surface with rash: the exact sum, and that sum rounded up for the field. */
export function sumRashArea(extents: RashExtentByRegion): { exactBsaPct: number; skinBsaPct: number } {
  const exactBsaPct = BODY_REGIONS.reduce(
    (total, { id, bsaPct }) => total + bsaPct * FRACTION_BY_EXTENT[extents[id] ?? 'none'],
    0,
  );
  return { exactBsaPct, skinBsaPct: Math.ceil(exactBsaPct) };
}
