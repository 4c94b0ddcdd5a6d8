export type DeadlineRoutes = {
  Deadlines: undefined;
  FollowUpEditor: { followUpId?: string; appealId?: string; title?: string } | undefined;
};
