import {
  buildAppeal,
  buildLetterVersion,
  buildStatusChange,
} from '../../../dev/scenarios/buildRows';
import type { TestServices } from '../../../test/support/createTestServices';
import { createTestStore } from '../../../test/support/createTestStore';
import { readRecords } from '../database/readDatabase';
import { renderLetterHtml } from './letterHtml';
import { exportCaseSummary, shareLetterVersion, sharePrescriberRequest } from './shareThunks';

const appeal = buildAppeal({ status: 'ready', denialReasonText: 'Try <b>other</b> drugs' });
const appealId = appeal.id;
const version = buildLetterVersion({ appealId, body: 'First text' });

const createStore = () =>
  createTestStore({
    dataset: {
      appeals: [appeal],
      letterVersions: [version, buildLetterVersion({ appealId, version: 2, body: 'Second text' })],
      statusChanges: [buildStatusChange({ appealId, from: 'draft', to: 'ready' })],
      callLogs: [
        {
          id: 'call',
          appealId,
          callDate: '2027-01-04',
          contactName: 'Denise',
          referenceNo: 'C-88213',
          summary: 'The fax arrived.',
          createdAt: appeal.createdAt,
        },
      ],
    },
  });

const listDocuments = ({ fileStorage }: TestServices) =>
  [...fileStorage.files.keys()].filter(path => path.startsWith('/documents/'));

describe('shareLetterVersion', () => {
  it('shares a PDF from the cache directory, with no health data in its name', async () => {
    const { store, services } = await createStore();

    await store.dispatch(shareLetterVersion(version.id));

    expect(services.shareSheet.sharedFiles).toEqual([
      {
        path: '/cache/letter-v1.pdf',
        mimeType: 'application/pdf',
        content: renderLetterHtml('First text'),
      },
    ]);
  });

  it('records a relative pdfPath', async () => {
    const { store } = await createStore();

    await store.dispatch(shareLetterVersion(version.id));

    expect(store.getState().records.letterVersions[0].pdfPath).toBe(`letter-${version.id}.pdf`);
  });

  it('does not render again while the PDF exists', async () => {
    const { store, services } = await createStore();
    await store.dispatch(shareLetterVersion(version.id));
    const renderPdf = jest.spyOn(services.pdfRenderer, 'renderPdf');

    await store.dispatch(shareLetterVersion(version.id));

    expect(renderPdf).not.toHaveBeenCalled();
  });

  // https://github.com/itinance/react-native-fs/issues/528
  it('renders a missing PDF from the stored body, without adding a version', async () => {
    const { store, services } = await createStore();
    await store.dispatch(shareLetterVersion(version.id));
    services.fileStorage.files.clear();

    await store.dispatch(shareLetterVersion(version.id));

    expect(services.shareSheet.sharedFiles[1].content).toBe(renderLetterHtml('First text'));
    expect(store.getState().records.letterVersions).toHaveLength(2);
  });

  describe.each([
    ['database', 'query'],
    ['pdfRenderer', 'renderPdf'],
    ['fileStorage', 'moveToDocuments'],
    ['database', 'executeBatch'],
    ['fileStorage', 'copyDocumentToCache'],
    ['shareSheet', 'shareFile'],
  ] as const)('when %s.%s fails', (serviceName, methodName) => {
    const shareWithFailure = async () => {
      const { store, services } = await createStore();
      jest.spyOn(services[serviceName], methodName).mockRejectedValueOnce(new Error('injected'));
      await expect(store.dispatch(shareLetterVersion(version.id))).rejects.toThrow('injected');
      return { store, services };
    };

    it('leaves SQLite, the store and the documents consistent', async () => {
      const { store, services } = await shareWithFailure();

      const { records } = store.getState();
      const { pdfPath } = records.letterVersions[0];
      expect(await readRecords(services.database)).toEqual(records);
      expect(listDocuments(services)).toEqual(pdfPath ? [`/documents/${pdfPath}`] : []);
    });

    it('succeeds on retry', async () => {
      const { store, services } = await shareWithFailure();

      await store.dispatch(shareLetterVersion(version.id));

      expect(services.shareSheet.sharedFiles).toHaveLength(1);
    });
  });
});

describe('sharePrescriberRequest', () => {
  it('shares the message as text', async () => {
    const { store, services } = await createStore();

    await store.dispatch(sharePrescriberRequest(appealId));

    expect(services.shareSheet.sharedTexts).toEqual([
      expect.stringContaining('letter of medical necessity'),
    ]);
  });
});

describe('exportCaseSummary', () => {
  it.each([
    ['the denial facts', /Harbor Health.*Dec 1, 2026.*PA-40417.*Step therapy/s],
    ['the filing deadline', /Filing deadline.*May 30, 2027/s],
    ['the status changes', /Draft started.*Ready to send/s],
    ['the calls', /Jan 4, 2027.*Denise.*C-88213.*The fax arrived\./s],
    ['every letter, newest first', /Second text.*First text/s],
    ['user text as escaped text', /Try &lt;b&gt;other&lt;\/b&gt; drugs/],
  ])('includes %s', async (_description, expectedPattern) => {
    const { store, services } = await createStore();

    await store.dispatch(exportCaseSummary(appealId));

    expect(services.shareSheet.sharedFiles[0].content).toMatch(expectedPattern);
  });

  it('omits the filing deadline of a submitted appeal', async () => {
    const { store, services } = await createTestStore({
      dataset: { appeals: [{ ...appeal, status: 'submitted', submittedAt: '2027-01-04' }] },
    });

    await store.dispatch(exportCaseSummary(appealId));

    expect(services.shareSheet.sharedFiles[0].content).not.toContain('Filing deadline');
  });

  it('stores the PDF only in the cache directory', async () => {
    const { store, services } = await createStore();

    await store.dispatch(exportCaseSummary(appealId));

    expect([...services.fileStorage.files.keys()]).toEqual(['/cache/case-summary.pdf']);
  });

  it.each([
    ['pdfRenderer', 'renderPdf'],
    ['fileStorage', 'moveToCache'],
    ['shareSheet', 'shareFile'],
  ] as const)('rejects when %s.%s fails', async (serviceName, methodName) => {
    const { store, services } = await createStore();
    jest.spyOn(services[serviceName], methodName).mockRejectedValueOnce(new Error('injected'));

    await expect(store.dispatch(exportCaseSummary(appealId))).rejects.toThrow('injected');
  });
});
