export const readPreviewOptions = () => {
  const parameters = new URLSearchParams(location.search);
  return {
    scenario: parameters.get('scenario'),
    /** Seeds the `large` and `stress` scenarios. */
    seed: Number(parameters.get('seed') ?? 1),
    now: parameters.get('now'),
    isPermissionDenied: parameters.get('notifications') === 'denied',
    fontScale: Number(parameters.get('fontScale') ?? 1),
    hasInsets: parameters.has('insets'),
    /** `failing` rejects the first query; `stalled` never answers it. */
    databaseFault: parameters.get('database'),
  };
};

export type PreviewOptions = ReturnType<typeof readPreviewOptions>;

/** A scenario loads once, so that a reload keeps what was entered since. */
export const removeScenarioParameter = (): void => {
  const url = new URL(location.href);
  url.searchParams.delete('scenario');
  history.replaceState(null, '', url);
};
