import { screen } from '@testing-library/react-native';
import { inspect } from 'node:util';
import { BarChart } from 'react-native-gifted-charts';
import { buildPayment, buildPrescription } from '../../../dev/scenarios/buildRows';
import { advanceTime, pressControl, renderApp } from '../../../test/support/renderApp';
import { MAX_AMOUNT_CENTS } from '../../shared/money';
import { PROGRESS_DELAY_MS } from '../../shared/theme/metrics';

const prescription = buildPrescription();

const openCosts = async (...fills: [fillDate: string, amountCents: number][]) => {
  const payments = fills.map(([fillDate, amountCents]) =>
    buildPayment({ prescriptionId: prescription.id, fillDate, amountCents }),
  );
  const services = await renderApp({ dataset: { prescriptions: [prescription], payments } });
  await pressControl('Costs', 'tab');
  return services;
};

const getBarValues = (): number[] =>
  screen.UNSAFE_getByType(BarChart).props.data.map(({ value }) => value);

/** The styles and SVG paths of every rendered element, as text. */
const inspectGeometry = (): string =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string')
    .map(({ props }) => inspect([props.style, props.d], { depth: 6 }))
    .join();

it.each(['By month', 'By prescription'])('shows the empty state under %s', async view => {
  await openCosts();

  await pressControl(view, 'tab');

  expect(screen.getByText('No payments yet')).toBeOnTheScreen();
});

describe('before the first visit', () => {
  const launchWithPayment = () =>
    renderApp({
      dataset: {
        prescriptions: [prescription],
        payments: [buildPayment({ prescriptionId: prescription.id })],
      },
    });

  it('has mounted the tab', async () => {
    await launchWithPayment();

    expect(screen.getByText('12 months', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('has not mounted the chart', async () => {
    await launchWithPayment();

    expect(screen.UNSAFE_queryByType(BarChart)).toBeNull();
  });
});

describe('By month', () => {
  it('adds the payments of one month in cents', async () => {
    await openCosts(['2027-01-02', 8060], ['2027-01-03', 1999]);

    expect(screen.getByRole('button', { name: 'January' })).toHaveTextContent(
      /2 payments\$100\.59/,
    );
  });

  it('shows the month of a tapped bar', async () => {
    await openCosts(['2026-06-02', 9000], ['2027-01-03', 1999]);

    await pressControl('June 2026, $90.00', 'radio');

    expect(screen.getByText('June 2026')).toBeOnTheScreen();
  });

  it('describes the chart for screen readers', async () => {
    await openCosts(['2026-06-02', 9000], ['2027-01-03', 1000]);

    expect(screen.getByLabelText(/\$100\.00 in all.*June 2026, at \$90\.00/)).toBeOnTheScreen();
  });

  it('draws a one-cent month taller than an empty one beside a month of MAX_AMOUNT_CENTS', async () => {
    await openCosts(['2026-12-01', 1], ['2027-01-03', MAX_AMOUNT_CENTS]);

    const [emptyMonthValue, oneCentValue] = getBarValues().slice(-3);

    expect(oneCentValue).toBeGreaterThan(emptyMonthValue);
  });

  it('opens a month that is older than the chart', async () => {
    await openCosts(['2021-05-04', 2500]);

    await pressControl('May');

    expect(screen.getByLabelText('May 4, 2021')).toBeOnTheScreen();
  });
});

describe('when the only payment is 0.00', () => {
  beforeEach(() => openCosts(['2027-01-10', 0]));

  it('lists it under its month', () => {
    expect(screen.getByRole('button', { name: 'January' })).toHaveTextContent(/1 payment\$0\.00/);
  });

  it('gives the bar chart a positive axis maximum', () => {
    expect(screen.UNSAFE_getByType(BarChart).props.maxValue).toBeGreaterThan(0);
  });

  it.each(['By month', 'By prescription'])('renders no NaN under %s', async view => {
    await pressControl(view, 'tab');

    expect(inspectGeometry()).not.toContain('NaN');
  });
});

describe('By prescription', () => {
  beforeEach(async () => {
    await openCosts(['2026-12-05', 44_900], ['2027-01-02', 49_900]);
    await pressControl('By prescription', 'tab');
  });

  it('totals the chosen year', async () => {
    await pressControl('2026', 'radio');

    expect(screen.getByRole('button', { name: 'Zepbound' })).toHaveTextContent(/\$449\.00/);
  });

  it('reports a price increase on the prescription’s screen', async () => {
    await pressControl(/Zepbound/);

    expect(screen.getByText(/\$499\.00 for 28 days.*was \$449\.00/)).toBeOnTheScreen();
  });
});

it('opens By prescription on the newest year that has a payment', async () => {
  await openCosts(['2025-03-01', 2500], ['2026-12-05', 44_900]);

  await pressControl('By prescription', 'tab');

  expect(screen.getByText('Paid in 2026')).toBeOnTheScreen();
});

it('shows the year of a run-out date in an earlier year', async () => {
  await openCosts(['2026-07-29', 2500]);
  await pressControl('By prescription', 'tab');

  await pressControl(/Zepbound/);

  expect(screen.getByText('Aug 26, 2026')).toBeOnTheScreen();
});

describe('statement', () => {
  const openStatementSheet = async () => {
    const services = await openCosts(['2026-12-05', 44_900]);
    await pressControl('Export');
    return services;
  };

  it.each([
    [/^PDF/, '/cache/statement-2026.pdf', 'application/pdf'],
    [/^Spreadsheet/, '/cache/statement-2026.csv', 'text/csv'],
  ])('shares %s as %s', async (buttonName, path, mimeType) => {
    const { shareSheet } = await openStatementSheet();

    await pressControl(buttonName);

    expect(shareSheet.sharedFiles).toEqual([
      { path, mimeType, content: expect.stringContaining('449.00') },
    ]);
  });

  it('shows progress while a slow PDF renders', async () => {
    const { pdfRenderer } = await openStatementSheet();
    jest.spyOn(pdfRenderer, 'renderPdf').mockReturnValue(new Promise(() => undefined));

    await pressControl(/^PDF/);
    await advanceTime(PROGRESS_DELAY_MS);

    expect(screen.getByText('Preparing your statement')).toBeOnTheScreen();
  });

  it.each([
    ['pdfRenderer', 'renderPdf'],
    ['fileStorage', 'moveToCache'],
    ['shareSheet', 'shareFile'],
  ])('reports a failure of %s.%s', async (serviceName, methodName) => {
    const services = await openStatementSheet();
    jest.spyOn(services[serviceName], methodName).mockRejectedValue(new Error('EIO'));

    await pressControl(/^PDF/);

    expect(screen.getByText(/could not be exported/)).toBeOnTheScreen();
  });
});
