export interface Figure {
  readonly label: string;
  readonly value: string;
}

export interface YarnText {
  readonly paletteIndex: number;
  readonly name: string;
  readonly threadCount: string;
  readonly length: string;
}

/** A warp plan as translated text. The screen and the printout share it, so their figures agree. */
export interface WarpPlanText {
  readonly title: string;
  readonly headings: Readonly<Record<'draft' | 'inputs' | 'results' | 'yarn' | 'assumptions', string>>;
  /** Set if the chart has columns that the warp cannot reproduce. */
  readonly warning: string | null;
  /** For the even and the odd warp end indices. */
  readonly shedLabels: readonly [string, string];
  readonly totals: readonly Figure[];
  readonly inputs: readonly Figure[];
  readonly results: readonly Figure[];
  readonly yarns: readonly YarnText[];
  readonly assumptions: readonly string[];
}
