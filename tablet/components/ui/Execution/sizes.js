// Tighter than other screens, so that all of a rest fits a 768 dp tablet between its system bars.
export const GAP_DP = 12;

/** The cue and the next set take turns in one place, and nothing under them may move. */
export const bandHeight = ({ isCompact }) => ({ minHeight: isCompact ? 80 : 92 });
