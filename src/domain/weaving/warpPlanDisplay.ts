export interface Figure {
  readonly label: string;
  readonly value: string;
}

export interface YarnDisplay {
  readonly paletteIndex: number;
  readonly name: string;
  readonly threadCount: string;
  readonly length: string;
}

/** A warp plan ready for display. The screen and the printout share it, so their figures agree. */
export interface WarpPlanDisplay {
  readonly title: string;
  readonly headings: Readonly<Record<'draft' | 'inputs' | 'results' | 'yarn' | 'assumptions', string>>;
  /** Set if the chart has columns that the warp cannot reproduce. */
  readonly warning: string | null;
  /** The displayed palette index of each warp end, in warping order. */
  readonly warpEnds: readonly number[];
  /** For the even and the odd warp end indices. */
  readonly shedLabels: readonly [string, string];
  readonly totals: readonly Figure[];
  readonly inputs: readonly Figure[];
  readonly results: readonly Figure[];
  readonly yarns: readonly YarnDisplay[];
  readonly assumptions: readonly string[];
}
