import designs from './coverDesigns.json';

export type CoverPalette = (typeof designs.palettes)[number];
/** Shapes in a 200 by 300 view box. A `strokeWidth` of 0 means filled. */
export type CoverMotif = (typeof designs.motifs)[number];

export const coverPalettes: readonly CoverPalette[] = designs.palettes;
export const coverMotifs: readonly CoverMotif[] = designs.motifs;
export const coverSpineColors = { shadow: '#000000', highlight: '#FFFFFF' };
