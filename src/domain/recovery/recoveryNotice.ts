/** A recovery that the user is told about. Each `type` has a message that interpolates the other fields. */
export type RecoveryNotice =
  | { type: 'indexRolledBack' }
  | { type: 'indexRebuilt' }
  | { type: 'trackingRolledBack' }
  | { type: 'trackingLost' }
  | { type: 'chartsAdopted'; count: number }
  | { type: 'chartsSkipped'; count: number }
  | { type: 'chartRolledBack'; name: string }
  | { type: 'positionsUnverified'; name: string };
