export const MIXES = ['best', 'balanced', 'story'] as const;
export type Mix = (typeof MIXES)[number];

export const STRICTNESSES = ['conservative', 'balanced', 'aggressive'] as const;
export type Strictness = (typeof STRICTNESSES)[number];

export const SCOPES = ['all', 'sinceLast', 'fromDate'] as const;
export type Scope = (typeof SCOPES)[number];

export const CATEGORIES = ['exact', 'resaved', 'burst', 'near', 'blurry', 'eyes', 'failed'] as const;
export type Category = (typeof CATEGORIES)[number];

/** Lists that a review offers beside the categories. Nothing in them is ever proposed. */
export const EXTRAS = ['screenshots', 'videos'] as const;

export const SECTIONS = [...CATEGORIES, ...EXTRAS] as const;
export type Section = (typeof SECTIONS)[number];

export const SECTION_TITLES: Record<Section, string> = {
  exact: 'Exact copies',
  resaved: 'Re-saved copies',
  burst: 'Bursts',
  near: 'Near-duplicates',
  blurry: 'Blurry',
  eyes: 'Closed eyes',
  failed: 'Failed',
  screenshots: 'Old screenshots',
  videos: 'Largest videos',
};
