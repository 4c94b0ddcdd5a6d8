it('selects plural forms without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  const { t } = require('./translate');

  const messages = [1, 2].map(count => t('deadlines.due.late', { count }));

  Intl.PluralRules = PluralRules;
  expect(messages).toEqual(['1 day late', '2 days late']);
});

it.each(['$& $1', '{{label}}', '$t(common.appName)', '<b>A & B</b>'])(
  'interpolates the user text %j literally',
  label => {
    const { t } = require('./translate');

    expect(t('common.openCalendar', { label })).toBe(`Open calendar for ${label}`);
  },
);
