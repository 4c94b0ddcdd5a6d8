import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Platform, ScrollView, TextInput, useColorScheme, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { App } from '../../src/app/App';
import { spacing } from '../../src/shared/theme/metrics';
import { fillField, pressControl } from '../support/renderApp';
import { typeDrugName } from '../support/typeDrugName';
import { answerWizard, openWizard } from '../support/wizardFlows';
import { getButton, listAncestorProps, listAncestors } from './elements';
import { openLetterEditor, openPaymentEditor, openPlanEditor } from './openScreen';

const getInputProps = (label: string) => screen.getByLabelText(label).props;

afterEach(() => {
  jest.mocked(useColorScheme).mockReturnValue('light');
});

describe('avoidance', () => {
  // The library's mock renders KeyboardStickyView as a View, which only its `offset` identifies.
  const stickyViewProps = expect.objectContaining({ offset: { opened: 0 } });

  it('pins Save above the keyboard', async () => {
    await openPaymentEditor();
    expect(listAncestorProps(getButton('Save'))).toContainEqual(stickyViewProps);
  });

  it("pins the wizard's Continue above the keyboard", async () => {
    await openWizard();
    expect(listAncestorProps(getButton('Continue'))).toContainEqual(stickyViewProps);
  });

  it('keeps the focused field above the measured footer', async () => {
    await openPaymentEditor();
    const footer = listAncestors(getButton('Save')).find(({ props }) => props.onLayout)!;
    fireEvent(footer, 'layout', { nativeEvent: { layout: { height: 120 } } });
    const offsets = listAncestorProps(screen.getByLabelText('Note')).flatMap(
      props => props.bottomOffset ?? [],
    );
    expect(offsets).toEqual([120 + spacing.section]);
  });

  it('keeps the letter editor and its Save button in one keyboard avoiding view', async () => {
    await openLetterEditor();
    const avoidingView = listAncestors(screen.getByLabelText('Letter text')).find(
      ({ props }) => props.behavior === 'padding',
    )!;
    expect(avoidingView).toContainElement(getButton('Save version'));
  });

  it('scrolls when drug suggestions appear', async () => {
    await openWizard();
    jest
      .mocked(View.prototype.measureInWindow)
      .mockImplementation(onMeasure => onMeasure(0, 0, 0, 0));
    jest.mocked(ScrollView.prototype.scrollTo).mockClear();
    await typeDrugName('Weg');
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledTimes(1);
  });
});

// With the keyboard open, a scroll view's default is to consume the first tap and dismiss it.
describe('one tap with the keyboard open', () => {
  const listTapPolicies = (buttonName: string) =>
    listAncestors(getButton(buttonName))
      .filter(({ type }) => String(type) === 'RCTScrollView')
      .map(({ props }) => props.keyboardShouldPersistTaps);

  it('places Save outside every scroll view', async () => {
    await openPaymentEditor();
    expect(listTapPolicies('Save')).toEqual([]);
  });

  it('passes a tap to a button among the fields', async () => {
    await openPaymentEditor();
    expect(listTapPolicies('Open calendar for Fill date')).toEqual(['handled']);
  });
});

describe('field settings', () => {
  it("uses a keypad that fits each of a payment's numbers", async () => {
    await openPaymentEditor();
    expect(
      ['Amount paid', 'Days’ supply', 'Fill date'].map(label => getInputProps(label).keyboardType),
    ).toEqual([
      'decimal-pad',
      'number-pad',
      Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }),
    ]);
  });

  it('capitalizes the words of a name and the characters of an ID', async () => {
    await openPlanEditor();
    expect(getInputProps('Insurer').autoCapitalize).toBe('words');
    expect(getInputProps('Member ID').autoCapitalize).toBe('characters');
  });

  it("does not autofill the insurer's phone with the user's own", async () => {
    await openPlanEditor();
    expect(getInputProps('Member services phone').autoComplete).toBe('off');
  });

  it("offers the matching keyboard and autofill for the patient's contact details", async () => {
    await openWizard();
    await answerWizard({}, { until: 'contact' });
    expect(
      screen.getAllByLabelText(/^(Phone|Email|.*ddress)$/).map(({ props }) => props),
    ).toMatchObject([
      { keyboardType: 'phone-pad', autoComplete: 'tel' },
      { keyboardType: 'email-address', autoComplete: 'email', autoCapitalize: 'none' },
      { autoComplete: 'street-address' },
    ]);
  });

  it.each([
    ['Drug name', openWizard],
    ['Member ID', openPlanEditor],
    ['Your drug’s tier', openPlanEditor],
    ['Note', openPaymentEditor],
    ['Letter text', openLetterEditor],
  ])('does not autocorrect %s', async (label, openScreen) => {
    await openScreen();
    expect(getInputProps(label).autoCorrect).toBe(false);
  });
});

describe('return key', () => {
  it('focuses the next field', async () => {
    await openPlanEditor();
    jest.mocked(KeyboardController.setFocusTo).mockClear();
    fireEvent(screen.getByLabelText('Insurer'), 'submitEditing');
    expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
  });

  it('is Next before the last field and Done on it', async () => {
    await openWizard();
    expect(getInputProps('Drug name').returnKeyType).toBe('next');
    expect(getInputProps('Strength').returnKeyType).toBe('done');
  });

  it('inserts a line break in a multiline field', async () => {
    await openPaymentEditor();
    expect(getInputProps('Note').submitBehavior).toBeUndefined();
  });
});

it('selects prefilled text on focus, explicitly on iOS and natively on Android', async () => {
  // React Native's TextInput mock lacks this method.
  const setSelection = jest.fn();
  Object.assign(TextInput.prototype, { setSelection });
  await openPaymentEditor();
  fireEvent(screen.getByLabelText('Days’ supply'), 'focus');
  expect(getInputProps('Days’ supply').selectTextOnFocus).toBe(true);
  expect(setSelection.mock.calls).toEqual(Platform.OS === 'ios' ? [[0, '28'.length]] : []);
});

it('dismisses the keyboard on Save and add another', async () => {
  await openPaymentEditor();
  await fillField('Amount paid', '25');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await pressControl('Save and add another');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('passes the edited letter to the native input after a theme change', async () => {
  const services = await openLetterEditor();
  await fillField('Letter text', 'My own words');
  jest.mocked(useColorScheme).mockReturnValue('dark');
  screen.rerender(<App services={services} />);
  expect(getInputProps('Letter text').value).toBe('My own words');
});
