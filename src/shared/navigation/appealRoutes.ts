export type AppealRoutes = {
  AppealDetail: { appealId: string };
  /** Records the sending of the current level, or corrects it if it is already recorded. */
  MarkSubmitted: { appealId: string };
  MarkApproved: { appealId: string };
  MarkDenied: { appealId: string };
  /** Escalates a denied appeal, or corrects an escalation that has not been sent. */
  Escalate: { appealId: string };
  DenialEditor: { appealId: string };
  CallLogEditor: { appealId: string; callLogId?: string };
};
