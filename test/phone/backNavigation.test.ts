import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { getFilingReminderId } from '../../src/features/reminders/reminderId';
import { advanceTime, fillField, pressControl } from '../support/renderApp';
import { confirmDeleteAll } from '../support/settingsFlows';
import { answerWizard, openWizard } from '../support/wizardFlows';
import { getButton, getHeading, getNativeScreen } from './elements';
import { appeal, openCalendar, openHome, openPaymentEditor } from './openScreen';

const DISCARD_TITLE = 'Discard your changes?';

const pressAndroidBack = async () => {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
};

/** Like react-native-screens, cancels the swipe on a route that sets `preventNativeDismiss`. */
const swipeBack = async () => {
  const nativeScreen = getNativeScreen(getButton('Back'));
  const { preventNativeDismiss, onNativeDismissCancelled, onDismissed } = nativeScreen.props;
  const onSwipe = preventNativeDismiss ? onNativeDismissCancelled : onDismissed;
  act(() => onSwipe({ nativeEvent: { dismissCount: 1 } }));
  await advanceTime();
};

const performVoiceOverEscape = async () => {
  fireEvent(screen.UNSAFE_getAllByProps({ role: 'dialog' })[0], 'accessibilityEscape');
  await advanceTime();
};

const goBack = Platform.OS === 'android' ? pressAndroidBack : swipeBack;
const dismissOverlay = Platform.OS === 'android' ? pressAndroidBack : performVoiceOverEscape;

const openDiscardDialog = async () => {
  const services = await openPaymentEditor();
  await fillField('Amount paid', '25');
  await goBack();
  return services;
};

describe('system back navigation', () => {
  it('leaves an unchanged form', async () => {
    await openPaymentEditor();
    await goBack();
    expect(getHeading('Next deadlines')).toBeOnTheScreen();
  });

  it('asks before leaving a changed form', async () => {
    await openDiscardDialog();
    expect(getHeading(DISCARD_TITLE)).toBeOnTheScreen();
  });

  it('leaves the form once discarding is confirmed', async () => {
    await openDiscardDialog();
    await pressControl('Discard');
    expect(getHeading('Next deadlines')).toBeOnTheScreen();
  });

  it('returns to the previous wizard question with its answer', async () => {
    await openWizard();
    await answerWizard({}, { until: 'member' });
    await goBack();
    expect(screen.getByLabelText('Insurer')).toHaveDisplayValue('Harbor Health');
  });
});

describe('system dismissal of an overlay', () => {
  it('cancels a dialog and keeps the typed text', async () => {
    await openDiscardDialog();
    await dismissOverlay();
    expect(screen.getByLabelText('Amount paid')).toHaveDisplayValue('25');
  });

  it('closes a sheet and keeps its screen', async () => {
    await openCalendar();
    await dismissOverlay();
    expect(getButton('Save')).toBeOnTheScreen();
  });
});

// iOS has no Back button, and the overlay blocks the swipe like any other touch.
if (Platform.OS === 'android') {
  it("ignores Android's Back while all data is being deleted", async () => {
    const { notifier } = await openHome();
    await pressControl('Settings');
    notifier.cancelAll = () => new Promise(() => undefined);
    await confirmDeleteAll();
    await pressAndroidBack();
    expect(
      screen.getByText('Delete everything', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
}

it.each([
  ['dialog', openDiscardDialog],
  ['sheet', openCalendar],
])('closes an open %s when a reminder is tapped', async (_overlayName, openOverlay) => {
  const { notifier } = await openOverlay();
  act(() => notifier.pressNotification(getFilingReminderId(appeal.id, 7)));
  await advanceTime();
  expect(getButton('Build letter')).toBeOnTheScreen();
});
