import { buildAppeal, buildPrescription } from '../../dev/scenarios/buildRows';
import { pressControl, renderApp } from '../support/renderApp';

export const appeal = buildAppeal();

export const openHome = () =>
  renderApp({ dataset: { prescriptions: [buildPrescription()], appeals: [appeal] } });

export const openPaymentEditor = async () => {
  const services = await openHome();
  await pressControl('Log payment');
  return services;
};

export const openCalendar = async () => {
  const services = await openPaymentEditor();
  await pressControl('Open calendar for Fill date');
  return services;
};

export const openPlanEditor = async () => {
  await openHome();
  await pressControl('Settings');
  await pressControl(/^Insurance plans/);
  await pressControl(/^Add .*plan/);
};

export const openLetterEditor = async () => {
  const services = await openHome();
  await pressControl(/Step therapy/);
  await pressControl('Build letter');
  await pressControl('Edit');
  return services;
};
