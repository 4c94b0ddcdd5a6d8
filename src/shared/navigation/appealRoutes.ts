export type AppealRoutes = {
  AppealDetail: { appealId: string };
  MarkSubmitted: { appealId: string };
};
