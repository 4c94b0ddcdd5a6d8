import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { getFilingReminderId } from '../../src/features/reminders/reminderId';
import { durationMs } from '../../src/shared/theme/metrics';
import { advanceTime, fillField, pressControl } from '../support/renderApp';
import { answerWizard, openWizard } from '../support/wizardFlows';
import { getButton, listAncestorProps } from './elements';
import { openCalendar, openHome, openPaymentEditor } from './openScreen';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
const sendEvent = jest.mocked(AccessibilityInfo.sendAccessibilityEvent);

beforeEach(() => {
  announce.mockClear();
  sendEvent.mockClear();
});

describe('announcements', () => {
  it('queues a field error', async () => {
    await openWizard();
    await pressControl('Continue');
    expect(announce).toHaveBeenCalledWith('Enter the name of the drug.', { queue: true });
  });

  it('queues a toast', async () => {
    await openPaymentEditor();
    await fillField('Amount paid', '25');
    await pressControl('Save');
    expect(announce).toHaveBeenCalledWith(expect.stringMatching(/saved/i), { queue: true });
  });

  it('queues the calculated deadline', async () => {
    await openWizard();
    await answerWizard({}, { until: 'deadline' });
    expect(announce).toHaveBeenCalledWith(expect.stringContaining('May 30, 2027'), { queue: true });
  });
});

describe('overlays', () => {
  it('focuses the title', async () => {
    await openCalendar();
    await advanceTime(durationMs.short);
    expect(sendEvent.mock.calls).toMatchObject([[{ props: { children: 'Fill date' } }, 'focus']]);
  });

  it('hides the screen behind', async () => {
    await openCalendar();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it('does not hide a toast', async () => {
    const { notifier } = await openCalendar();
    act(() => notifier.pressNotification(getFilingReminderId('deleted', 7)));
    await advanceTime();
    expect(screen.getByRole('alert')).toHaveTextContent(/has been deleted/);
  });

  it('keeps a native view to receive the escape gesture', async () => {
    await openCalendar();
    const dialogProps = listAncestorProps(getButton('Close')).find(({ role }) => role === 'dialog');
    expect(dialogProps?.collapsable).toBe(false);
  });
});

describe('labels and states', () => {
  it('exposes the visible label of a chip group', async () => {
    await openHome();
    await pressControl('Prescriptions', 'tab');
    await pressControl(/^Add .*prescription/);
    expect(screen.getByText('How often')).toBeOnTheScreen();
  });

  it('says that a field is optional', async () => {
    await openPaymentEditor();
    expect(screen.getByLabelText('Note').props.accessibilityHint).toBe('Optional');
  });

  it('marks the selected calendar day', async () => {
    await openCalendar();
    expect(getButton(/January 10, 2027/)).toBeSelected();
  });

  it("gives the tabs' parent the role that the platform maps to a tab bar", async () => {
    await openHome();
    const [parentProps] = listAncestorProps(screen.getByRole('tab', { name: 'Costs' }));
    expect(parentProps.role ?? parentProps.accessibilityRole).toBe(
      Platform.select({ ios: 'tabbar', android: 'tablist' }),
    );
  });
});
