// The brand mark on a 48 × 48 grid, drawn with round strokes of width 4.
export const MARK_TALLY_PATH = 'M12 11v26M20 11v26M28 11v26M36 11v26';
export const MARK_STITCH_PATH = 'M4 33C16 33 30 15 44 15';
