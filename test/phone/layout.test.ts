import { screen } from '@testing-library/react-native';
import { StatusBar, useColorScheme } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { size, spacing } from '../../src/shared/theme/metrics';
import { pressControl } from '../support/renderApp';
import { getButton, getHeading, listAncestorProps, listAncestorStyles } from './elements';
import { openCalendar, openHome, openLetterEditor, openPaymentEditor } from './openScreen';

const INSETS = { top: 59, bottom: 34, left: 7, right: 9 };

beforeEach(() => {
  jest.replaceProperty(initialWindowMetrics!, 'insets', INSETS);
  jest.mocked(useColorScheme).mockReturnValue('light');
});

describe('safe areas', () => {
  const topAndSidePadding = expect.objectContaining({
    paddingTop: INSETS.top,
    paddingLeft: INSETS.left,
    paddingRight: INSETS.right,
  });

  it("insets Home's header", async () => {
    await openHome();
    expect(listAncestorStyles(getButton('Settings'))).toContainEqual(topAndSidePadding);
  });

  it('insets the header of a stack route', async () => {
    await openPaymentEditor();
    expect(listAncestorStyles(getButton('Back'))).toContainEqual(topAndSidePadding);
  });

  it('keeps the tabs above the bottom inset', async () => {
    await openHome();
    expect(listAncestorStyles(screen.getByRole('tab', { name: 'Costs' }))).toContainEqual(
      expect.objectContaining({ paddingBottom: INSETS.bottom }),
    );
  });

  it('keeps Save above the bottom inset', async () => {
    await openPaymentEditor();
    expect(listAncestorStyles(getButton('Save'))).toContainEqual(
      expect.objectContaining({ paddingBottom: INSETS.bottom + spacing.md }),
    );
  });

  it("keeps a sheet's content above the bottom inset", async () => {
    await openCalendar();
    const contentStyles = listAncestorProps(getButton('Next month')).flatMap(
      props => props.contentContainerStyle ?? [],
    );
    expect(contentStyles).toContainEqual({ paddingBottom: INSETS.bottom + spacing.lg });
  });

  it('subtracts the covered bottom inset from the keyboard offset of the letter', async () => {
    await openLetterEditor();
    const offsets = listAncestorProps(getButton('Save version')).flatMap(
      props => props.keyboardVerticalOffset ?? [],
    );
    expect(offsets).toEqual([INSETS.top - INSETS.bottom]);
  });
});

describe('status bar', () => {
  const listBarStyles = () => screen.UNSAFE_getAllByType(StatusBar).map(bar => bar.props.barStyle);

  it("is light over Home's gradient", async () => {
    await openHome();
    expect(listBarStyles()).toEqual(['light-content']);
  });

  it('is dark on a light screen that covers Home', async () => {
    await openPaymentEditor();
    expect(listBarStyles()).toEqual(['dark-content']);
  });

  it('is light again on returning to the Home tab', async () => {
    await openHome();
    await pressControl('Appeals', 'tab');
    await pressControl('Home', 'tab');
    expect(listBarStyles()).toEqual(['light-content']);
  });

  it('is light in the dark theme', async () => {
    jest.mocked(useColorScheme).mockReturnValue('dark');
    await openPaymentEditor();
    expect(listBarStyles()).toEqual(['light-content']);
  });
});

describe('tablets', () => {
  const centeredColumn = expect.objectContaining({
    maxWidth: size.maxContentWidth,
    alignSelf: 'center',
  });

  it("limits the width of Home's content", async () => {
    await openHome();
    expect(listAncestorStyles(getHeading('Next deadlines'))).toContainEqual(centeredColumn);
  });

  it('limits the width of a form', async () => {
    await openPaymentEditor();
    expect(listAncestorStyles(getButton('Save'))).toContainEqual(centeredColumn);
  });

  it('limits the width of a sheet', async () => {
    await openCalendar();
    expect(listAncestorStyles(getButton('Close'))).toContainEqual(centeredColumn);
  });
});
