import { buildAppeal, type DatasetOverrides } from '../../dev/scenarios/buildRows';
import { buildScenarioLetter } from '../../dev/scenarios/buildScenarioLetter';
import { fillField, pressControl, renderApp } from './renderApp';

export const draftAppeal = buildAppeal();
export const readyAppeal = { ...draftAppeal, status: 'ready' as const };
export const readyDataset = {
  appeals: [readyAppeal],
  letterVersions: [buildScenarioLetter(readyAppeal)],
};

/** Matches the first paragraph of a generated letter. */
export const OPENING_PATTERN = /^I am asking you to reconsider/;

/** Starts on Home. */
export const openAppealDetail = () => pressControl(/Step therapy/);

/** Launches the app with `draftAppeal`, unless `dataset` has its own, and opens its letter. */
export const openLetter = async (dataset?: DatasetOverrides) => {
  const services = await renderApp({ dataset: { appeals: [draftAppeal], ...dataset } });
  await openAppealDetail();
  await pressControl(/^(Build|Edit) letter$/);
  return services;
};

export const typeLetter = async (body: string) => {
  await pressControl('Edit');
  await fillField('Letter text', body);
};
